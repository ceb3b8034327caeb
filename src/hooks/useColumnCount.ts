import { useWindowDimensions } from 'react-native';

import { SPACING } from '../constants/theme';

/** Returns how many columns of `minColumnWidth` fit the screen. Larger text needs wider columns. */
export function useColumnCount(minColumnWidth: number): number {
  const { width, fontScale } = useWindowDimensions();
  const textScale = Math.min(Math.max(fontScale, 1), 1.6);
  return Math.max(2, Math.floor((width - 2 * SPACING.lg) / (minColumnWidth * textScale)));
}
