import type { ActivityKind } from '@meguricho/domain/community/activity';
import type { ListedActivity } from '@meguricho/domain/community/listedActivity';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../../components/ui/Avatar';
import { Icon, type IconName } from '../../../components/ui/Icon';
import { IconTile } from '../../../components/ui/IconTile';
import { type ColorName, RADIUS } from '../../../constants/theme';
import { useTheme } from '../../../hooks/useTheme';

const SIZE = 44;

const KIND_MARKS: Record<ActivityKind, { icon: IconName; background: ColorName }> = {
  like: { icon: 'heart', background: 'seal' },
  follow: { icon: 'person-add', background: 'temple' },
  spotRequestApproved: { icon: 'checkmark', background: 'castle' },
  spotRequestRejected: { icon: 'close', background: 'textSecondary' },
};

/** The actor's avatar, or a pin for a spot request, with a mark for the kind of activity. */
export function ActivityIcon({ activity: { actor, kind } }: { activity: ListedActivity }) {
  const { colors } = useTheme();
  const { icon, background } = KIND_MARKS[kind];

  return (
    <View>
      {actor ? (
        <Avatar displayName={actor.displayName} avatarUrl={actor.avatarUrl} size={SIZE} />
      ) : (
        <IconTile size={SIZE}>
          <Icon name="location-outline" size={24} color="accentText" />
        </IconTile>
      )}
      <View style={[styles.mark, { backgroundColor: colors[background], borderColor: colors.surface }]}>
        <Icon name={icon} size={11} color="surface" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    right: -5,
    bottom: -5,
    width: 23,
    height: 23,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    borderWidth: 2,
  },
});
