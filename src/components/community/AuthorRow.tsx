import { StyleSheet } from 'react-native';

import { RADIUS } from '../../constants/theme';
import { useUser } from '../../hooks/useUser';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { UserLink } from './UserLink';

export function AuthorRow({ userId }: { userId: string }) {
  const { user, status } = useUser(userId);

  if (status === 'loading') {
    return (
      <Skeleton style={styles.skeleton}>
        <SkeletonBlock width={44} height={44} radius={RADIUS.full} />
        <SkeletonBlock width={120} />
      </Skeleton>
    );
  }
  return user && <UserLink user={user} />;
}

const styles = StyleSheet.create({ skeleton: { flexDirection: 'row', alignItems: 'center' } });
