/**
 * For FlashList's `maintainVisibleContentPosition`. By default the list follows its first visible row, which hides
 * rows that are inserted above it and scrolls when that row moves.
 */
export const NO_SCROLL_ANCHOR = { disabled: true };
