import type { User } from '@meguricho/domain/users/user';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { UserLink } from '../../../components/community/UserLink';
import { SPACING } from '../../../constants/theme';
import { useHasLargeText } from '../../../hooks/useHasLargeText';

/** A user in a list, with a button as its child. With large text, the button moves to its own line. */
export function UserRow({ user, children }: { user: User; children: ReactNode }) {
  const hasLargeText = useHasLargeText();
  return (
    <View style={[styles.container, !hasLargeText && styles.row]}>
      <View style={!hasLargeText && styles.user}>
        <UserLink user={user} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  user: { flex: 1 },
});
