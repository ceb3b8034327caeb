import fc from 'fast-check';

import {
  CENTER_ANCHOR,
  getPointAtAnchor,
  JAPAN_VIEW_BOX,
  MIN_VIEW_BOX_WIDTH,
  panViewBox,
  zoomViewBox,
} from './viewBox';

const fraction = fc.integer({ min: 0, max: 100 }).map((percentage) => percentage / 100);
const gesture = fc.record({
  scale: fc.double({ min: 0.1, max: 10, noNaN: true }),
  anchor: fc.record({ x: fraction, y: fraction }),
});

describe('view box', () => {
  it('keeps the point under the fingers still while zooming in', () => {
    const anchor = { x: 0.25, y: 0.75 };

    const zoomed = zoomViewBox(JAPAN_VIEW_BOX, 2, anchor);

    expect(getPointAtAnchor(zoomed, anchor)).toEqual(getPointAtAnchor(JAPAN_VIEW_BOX, anchor));
  });

  it('shows what lies to the left after a drag to the right', () => {
    const zoomed = zoomViewBox(JAPAN_VIEW_BOX, 2, CENTER_ANCHOR);

    const panned = panViewBox(zoomed, { x: 0.1, y: 0 });

    expect(panned.x).toBe(zoomed.x - zoomed.width / 10);
  });

  it('stays within the map and the zoom limits after any gestures', () => {
    fc.assert(
      fc.property(fc.array(gesture), (gestures) => {
        const { x, y, width, height } = gestures.reduce(
          (viewBox, { scale, anchor }) =>
            panViewBox(zoomViewBox(viewBox, scale, anchor), { x: anchor.y - 0.5, y: anchor.x - 0.5 }),
          JAPAN_VIEW_BOX,
        );

        expect(Math.min(x, y)).toBeGreaterThanOrEqual(0);
        expect(width).toBeGreaterThanOrEqual(MIN_VIEW_BOX_WIDTH);
        expect(x).toBeLessThanOrEqual(JAPAN_VIEW_BOX.width - width);
        expect(y).toBeLessThanOrEqual(JAPAN_VIEW_BOX.height - height);
      }),
      { seed: 1 },
    );
  });
});
