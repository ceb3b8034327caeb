import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';
import { useLike, type LikeableVisit } from '../../hooks/community/useLike';
import { useFormat } from '../../hooks/useFormat';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** The heart and count of a visit whose like fields are already loaded. */
export function LikeToggle({ visit }: { visit: LikeableVisit }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { isLiked, likeCount, toggleLike } = useLike(visit);
  const scale = useSharedValue(1);
  const heartStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function handlePress() {
    if (!isLiked)
      scale.set(withSequence(withTiming(1.3, { duration: 110 }), withTiming(1, { duration: 160 })));
    toggleLike();
  }

  return (
    <Touchable
      aria-label={t(isLiked ? 'community.like.unlike' : 'community.like.like', { count: likeCount })}
      onPress={handlePress}
      style={styles.button}
    >
      <Animated.View style={heartStyle}>
        <Icon
          name={isLiked ? 'heart' : 'heart-outline'}
          size={24}
          color={isLiked ? 'seal' : 'textSecondary'}
        />
      </Animated.View>
      <Text variant="captionStrong" color="textSecondary">
        {format.formatNumber(likeCount)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 6,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: SPACING.md,
  },
});
