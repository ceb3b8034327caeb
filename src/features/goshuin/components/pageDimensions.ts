/** A stamp book page is about 11 cm by 16 cm. */
export const PAGE_ASPECT_RATIO = 12 / 17;
export const PAGE_RADIUS = 6;
export const MIN_PAGE_WIDTH = 160;
