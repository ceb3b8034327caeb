import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/theme';

interface TileRowProps {
  columnCount: number;
  renderTile: (columnIndex: number) => ReactNode;
}

/** Equal columns, also when the row is not full. */
export function TileRow({ columnCount, renderTile }: TileRowProps) {
  return (
    <View style={styles.row}>
      {Array.from({ length: columnCount }, (_, columnIndex) => (
        <View key={columnIndex} style={styles.column}>
          {renderTile(columnIndex)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  column: { flex: 1 },
});
