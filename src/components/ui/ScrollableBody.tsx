import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useListContentStyle } from '../../hooks/useListContentStyle';

/** Holds a skeleton or an empty state in place of a screen's list, and scrolls when the text is large. */
export function ScrollableBody({ children }: { children: ReactNode }) {
  const contentStyle = useListContentStyle();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[contentStyle, styles.content]}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
