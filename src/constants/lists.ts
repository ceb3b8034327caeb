import type { ViewStyle } from 'react-native';

import { SPACING } from './theme';

/**
 * For FlashList's `maintainVisibleContentPosition`. By default the list follows its first visible row, which hides
 * rows that are inserted above it and scrolls when that row moves.
 */
export const NO_SCROLL_ANCHOR = { disabled: true };

/** The layout of a row in a `RowGroup` or a `CardListItem`. */
export const ROW_STYLE = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: SPACING.md,
  paddingHorizontal: SPACING.lg,
  paddingVertical: SPACING.md,
} satisfies ViewStyle;
