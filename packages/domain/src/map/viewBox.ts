export interface Point {
  x: number;
  y: number;
}

/** A rectangle in the coordinates of the prefecture map's SVG. */
export interface ViewBox extends Point {
  width: number;
  height: number;
}

export const JAPAN_VIEW_BOX: ViewBox = { x: 0, y: 0, width: 1000, height: 1120 };
export const MAP_ASPECT_RATIO = JAPAN_VIEW_BOX.width / JAPAN_VIEW_BOX.height;

export const MIN_VIEW_BOX_WIDTH = JAPAN_VIEW_BOX.width / 10;
const PADDING_FACTOR = 1.15;

function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Returns a view box within the map and the zoom limits that shows `point` at `anchor`, if it can. */
function createViewBox(point: Point, anchor: Point, requestedWidth: number): ViewBox {
  const width = clamp(requestedWidth, MIN_VIEW_BOX_WIDTH, JAPAN_VIEW_BOX.width);
  const height = (width * JAPAN_VIEW_BOX.height) / JAPAN_VIEW_BOX.width;
  return {
    x: clamp(point.x - anchor.x * width, 0, JAPAN_VIEW_BOX.width - width),
    y: clamp(point.y - anchor.y * height, 0, JAPAN_VIEW_BOX.height - height),
    width,
    height,
  };
}

/** An anchor is a position in the view, from (0, 0) at the top left to (1, 1) at the bottom right. */
export const CENTER_ANCHOR: Point = { x: 0.5, y: 0.5 };

export function getPointAtAnchor(viewBox: ViewBox, anchor: Point): Point {
  return { x: viewBox.x + anchor.x * viewBox.width, y: viewBox.y + anchor.y * viewBox.height };
}

/** Returns a view box with the map's aspect ratio that contains `bounds`. */
export function fitViewBox(bounds: ViewBox): ViewBox {
  const width = Math.max(bounds.width, bounds.height * MAP_ASPECT_RATIO) * PADDING_FACTOR;
  return createViewBox(getPointAtAnchor(bounds, CENTER_ANCHOR), CENTER_ANCHOR, width);
}

/** A `scale` above 1 zooms in. The point at `anchor` stays where it is. */
export function zoomViewBox(viewBox: ViewBox, scale: number, anchor: Point): ViewBox {
  return createViewBox(getPointAtAnchor(viewBox, anchor), anchor, viewBox.width / scale);
}

/** Drags the map by `offset`, given as a fraction of the view's size. */
export function panViewBox(viewBox: ViewBox, offset: Point): ViewBox {
  return createViewBox(viewBox, offset, viewBox.width);
}

export function isZoomedIn(viewBox: ViewBox): boolean {
  return viewBox.width < JAPAN_VIEW_BOX.width;
}
