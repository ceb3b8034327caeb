import { findPrefectureAt } from '../geography/prefectureOutlines';
import { getPrefecture, REGIONS } from '../geography/prefectures';
import { getPrefectureShapes, getRegionViewBox, INSET, OKINAWA_CODE, unprojectPoint } from './japanLayout';
import { CENTER_ANCHOR, getPointAtAnchor, type Point } from './viewBox';

function getVertices(prefectureCode: number): Point[] {
  const path = getPrefectureShapes()[prefectureCode - 1]?.path ?? '';
  return [...path.matchAll(/([\d.]+),([\d.]+)/g)].map(([, x, y]) => ({ x: Number(x), y: Number(y) }));
}

describe('layout of Japan', () => {
  it('draws all 47 prefectures', () => {
    expect(getPrefectureShapes().filter(({ path }) => path !== '')).toHaveLength(47);
  });

  it('draws Okinawa only in the inset', () => {
    const outside = getVertices(OKINAWA_CODE).filter(
      ({ x, y }) => x > INSET.x + INSET.width || y > INSET.y + INSET.height,
    );

    expect(outside).toEqual([]);
  });

  it('resolves a point on the inset to Okinawa', () => {
    const [vertex = CENTER_ANCHOR] = getVertices(OKINAWA_CODE);

    expect(findPrefectureAt(unprojectPoint(vertex))).toBe(OKINAWA_CODE);
  });

  it.each(REGIONS)('centres the view box of %s on that region', (region) => {
    const center = getPointAtAnchor(getRegionViewBox(region), CENTER_ANCHOR);

    expect(getPrefecture(findPrefectureAt(unprojectPoint(center)) ?? 0).region).toBe(region);
  });
});
