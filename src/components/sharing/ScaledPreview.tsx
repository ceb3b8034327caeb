import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../constants/theme';

interface ScaledPreviewProps {
  contentWidth: number;
  maxWidth: number;
  maxHeight: number;
  children: ReactNode;
}

/** Lays its children out at `contentWidth`, and draws them smaller when they exceed the limits. */
export function ScaledPreview({ contentWidth, maxWidth, maxHeight, children }: ScaledPreviewProps) {
  const [contentHeight, setContentHeight] = useState(maxHeight);
  const scale = Math.min(1, maxWidth / contentWidth, maxHeight / contentHeight);

  return (
    <View style={[styles.frame, { width: contentWidth * scale, height: contentHeight * scale }]}>
      <View
        onLayout={({ nativeEvent }) => setContentHeight(nativeEvent.layout.height)}
        style={[styles.content, { width: contentWidth, transform: [{ scale }] }]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', borderRadius: RADIUS.card, overflow: 'hidden' },
  content: { position: 'absolute', top: 0, left: 0, transformOrigin: 'top left' },
});
