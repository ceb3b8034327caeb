/**
 * A phone keeps the layout of a covered screen, but React Navigation hides one in a browser with `display: none`.
 * FlashList then measures each row as 0 high and mounts all of them.
 */
export function keepHiddenScreensLaidOut(): void {
  const style = document.createElement('style');
  style.textContent = 'div[style*="display: none"] { display: flex !important; visibility: hidden; }';
  document.head.append(style);
}
