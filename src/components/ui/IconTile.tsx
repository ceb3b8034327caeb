import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, RADIUS } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

interface IconTileProps {
  size?: number;
  background?: ColorName;
  children: ReactNode;
}

/** The tinted square behind an icon at the start of a row. */
export function IconTile({ size = 36, background = 'accentSurface', children }: IconTileProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: colors[background] }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: RADIUS.tile, alignItems: 'center', justifyContent: 'center' },
});
