import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { DARK_COLORS, FIXED_COLORS } from '../../constants/theme';
import { type Theme, ThemeContext } from '../../hooks/useTheme';

const NAVY_THEME: Theme = {
  isDark: true,
  colors: {
    ...DARK_COLORS,
    surface: DARK_COLORS.border,
    border: FIXED_COLORS.onNavyTrack,
    textSecondary: FIXED_COLORS.onNavySecondary,
  },
};

interface NavySurfaceProps {
  /** Gives the top edge one colour, so that it joins the navy bar of a `Screen` without a seam. */
  isVertical?: boolean;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A navy gradient in both themes. Components inside it take light-on-navy colours from `useTheme()`. */
export function NavySurface({ isVertical = false, children, style }: NavySurfaceProps) {
  return (
    <LinearGradient
      colors={isVertical ? FIXED_COLORS.navyGradient : FIXED_COLORS.navyCardGradient}
      start={{ x: isVertical ? 0.5 : 0.3, y: 0 }}
      end={{ x: isVertical ? 0.5 : 0.7, y: 1 }}
      style={style}
    >
      <ThemeContext value={NAVY_THEME}>{children}</ThemeContext>
    </LinearGradient>
  );
}
