import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

interface ZoomableViewProps {
  width: number;
  height: number;
  /** Dragging moves the content only while zoomed, which leaves the gesture to a surrounding pager otherwise. */
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  children: ReactNode;
}

function clampOffset(offset: number, length: number, scale: number): number {
  'worklet';
  const maxOffset = (length * (scale - 1)) / 2;
  return Math.min(Math.max(offset, -maxOffset), maxOffset);
}

/** Pinch or double-tap to zoom, drag to move. */
export function ZoomableView({ width, height, isZoomed, onZoomChange, children }: ZoomableViewProps) {
  const transform = useSharedValue({ scale: 1, x: 0, y: 0 });
  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  /** Returns the transform at `targetScale` that keeps the point under the fingers still. */
  const getZoomedTransform = (targetScale: number, focalX: number, focalY: number) => {
    'worklet';
    const current = transform.get();
    const scale = Math.min(Math.max(targetScale, 1), MAX_SCALE);
    const growth = scale / current.scale - 1;
    return {
      scale,
      x: clampOffset(current.x - (focalX - width / 2 - current.x) * growth, width, scale),
      y: clampOffset(current.y - (focalY - height / 2 - current.y) * growth, height, scale),
    };
  };

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      transform.set(getZoomedTransform(transform.get().scale * scaleChange, focalX, focalY));
    })
    .onEnd(() => {
      scheduleOnRN(onZoomChange, transform.get().scale > 1);
    });

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      transform.set({
        scale,
        x: clampOffset(x + changeX, width, scale),
        y: clampOffset(y + changeY, height, scale),
      });
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      transform.set(withTiming(getZoomedTransform(isZoomed ? 1 : DOUBLE_TAP_SCALE, x, y)));
      scheduleOnRN(onZoomChange, !isZoomed);
    });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} style={[styles.frame, { width, height }]}>
        <Animated.View style={[styles.content, animatedStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  content: { flex: 1 },
});
