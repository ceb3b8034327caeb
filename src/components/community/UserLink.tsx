import { getRank } from '@meguricho/domain/progress/rank';
import type { User } from '@meguricho/domain/users/user';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';
import { useOpenCommunityScreen } from '../../hooks/community/useOpenCommunityScreen';
import { DetailLine } from '../DetailLine';
import { Avatar } from '../ui/Avatar';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface UserLinkProps {
  user: User;
  /** One line with a small avatar, without the rank. */
  isCompact?: boolean;
}

/** A user's avatar and name, which open their profile. */
export function UserLink({ user, isCompact = false }: UserLinkProps) {
  const { t } = useTranslation();
  const { openProfile } = useOpenCommunityScreen();

  return (
    <Touchable
      aria-label={t('community.openProfile', { name: user.displayName })}
      onPress={() => openProfile(user)}
      style={[styles.link, isCompact && styles.compact]}
    >
      <Avatar displayName={user.displayName} avatarUrl={user.avatarUrl} size={isCompact ? 28 : 44} />
      <View style={styles.text}>
        <Text variant={isCompact ? 'captionStrong' : 'bodyStrong'} numberOfLines={isCompact ? 1 : 2}>
          {user.displayName}
        </Text>
        {!isCompact && (
          <DetailLine
            details={[
              t(`common.rank.${getRank(user.spotCount).code}`),
              t('common.placeCount', { count: user.spotCount }),
            ]}
          />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE,
  },
  compact: { gap: SPACING.sm },
  text: { flexShrink: 1 },
});
