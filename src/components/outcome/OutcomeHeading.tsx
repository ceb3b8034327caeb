import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { SPACING } from '../../constants/theme';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { joinDetails } from '../../i18n/createFormatter';
import { Seal } from '../art/Seal';
import { Paragraph } from '../ui/Paragraph';
import { Text } from '../ui/Text';

const SEAL_SIZE = 88;
/** The sheet slides in first. */
const STAMP_DELAY_MS = 220;
const STAMP_TIMING = { duration: 240, easing: Easing.in(Easing.cubic) };

function playStampHaptic() {
  void impactAsync(ImpactFeedbackStyle.Heavy);
}

interface OutcomeHeadingProps {
  inscription: string;
  title: string;
  details: readonly string[];
}

/** A seal that stamps down above the title. Reanimated skips the movement when the user reduces motion. */
export function OutcomeHeading({ inscription, title, details }: OutcomeHeadingProps) {
  const subtitle = useHasLargeText() ? details.join('\n') : joinDetails(...details);
  const stampProgress = useSharedValue(0);
  const sealStyle = useAnimatedStyle(() => ({
    opacity: stampProgress.get(),
    transform: [
      { scale: interpolate(stampProgress.get(), [0, 1], [2.2, 1]) },
      { rotate: `${interpolate(stampProgress.get(), [0, 1], [-18, -5])}deg` },
    ],
  }));

  useEffect(() => {
    const stamp = withTiming(1, STAMP_TIMING, (isFinished) => {
      if (isFinished) scheduleOnRN(playStampHaptic);
    });
    stampProgress.set(withDelay(STAMP_DELAY_MS, stamp));
  }, [stampProgress]);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${subtitle}`);
  }, [title, subtitle]);

  return (
    <View style={styles.heading}>
      <Animated.View style={sealStyle}>
        <Seal inscription={inscription} size={SEAL_SIZE} />
      </Animated.View>
      <Paragraph role="heading" variant="title">
        {title}
      </Paragraph>
      <Text variant="caption" color="textSecondary" isCentered>
        {subtitle}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: SPACING.xs, paddingTop: SPACING.xs },
});
