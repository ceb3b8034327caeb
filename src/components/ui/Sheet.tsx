import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FIXED_COLORS, RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Footer } from './Footer';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

const SLIDE_TIMING = { duration: 260, easing: Easing.out(Easing.cubic) };
const DISMISS_DISTANCE = 100;

interface SheetProps {
  isVisible: boolean;
  onClose: () => void;
  /** Shown with a close button. */
  title?: string;
  footer?: ReactNode;
  /** Gives the sheet the full height and no scroll view, for children that are a list. */
  hasOwnList?: boolean;
  children: ReactNode;
}

/**
 * A bottom sheet. To open one sheet from another, render it among the first one's children. The two must not close
 * together: iOS then dismisses only the upper modal, and the lower one blocks every touch.
 */
export function Sheet({ isVisible, ...props }: SheetProps) {
  if (!isVisible) return null;
  return (
    <Overlay onClose={props.onClose}>
      <SheetPanel {...props} />
    </Overlay>
  );
}

/** The content of a `Sheet`, for an `Overlay` that shows several panels in turn. */
export function SheetPanel({
  onClose,
  title,
  footer,
  hasOwnList = false,
  children,
}: Omit<SheetProps, 'isVisible'>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const offset = useSharedValue(windowHeight);
  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const scrimStyle = useAnimatedStyle(() => ({ opacity: 1 - offset.get() / windowHeight }));

  // The outline separates the panel from the scrim in the dark theme.
  const panelColors = { backgroundColor: colors.background, boxShadow: `0px 0px 0px 1px ${colors.border}` };

  useEffect(() => {
    offset.set(withTiming(0, SLIDE_TIMING));
  }, [offset]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(SPACING.sm)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      offset.set(withTiming(0, SLIDE_TIMING));
      if (translationY > DISMISS_DISTANCE) onClose();
    });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.container, { paddingTop: insets.top + SPACING.md }]}
    >
      <Animated.View style={[styles.scrim, scrimStyle]}>
        <Pressable aria-hidden onPress={onClose} style={styles.fill} />
      </Animated.View>
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[styles.panel, hasOwnList && styles.fill, panelColors, panelStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={[styles.handle, { backgroundColor: colors.border }]} />
            {!!title && (
              <View style={styles.header}>
                <Text role="heading" variant="heading" maxFontSizeMultiplier={1.3} style={styles.fill}>
                  {title}
                </Text>
                <IconButton icon="close" label={t('common.close')} onPress={onClose} />
              </View>
            )}
          </View>
        </GestureDetector>
        {hasOwnList ? (
          <View style={styles.fill}>{children}</View>
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              { paddingBottom: SPACING.lg + (footer ? 0 : insets.bottom) },
            ]}
          >
            {children}
          </ScrollView>
        )}
        {!!footer && <Footer>{footer}</Footer>}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end' },
  fill: { flex: 1 },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: FIXED_COLORS.scrim },
  panel: { flexShrink: 1, borderTopLeftRadius: 28, borderTopRightRadius: 28, overflow: 'hidden' },
  handle: { alignSelf: 'center', width: 40, height: 5, marginVertical: 10, borderRadius: RADIUS.full },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
});
