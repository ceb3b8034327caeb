import { getPrefecture, REGIONS } from '../geography/prefectures';
import {
  findPrefectureAtPoint,
  getPrefectureShapes,
  getRegionViewBox,
  INSET,
  OKINAWA_CODE,
} from './japanLayout';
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

  it('resolves any point in the inset to Okinawa', () => {
    expect(findPrefectureAtPoint(getPointAtAnchor(INSET, CENTER_ANCHOR))).toBe(OKINAWA_CODE);
  });

  it('resolves a point in the open sea to no prefecture', () => {
    expect(findPrefectureAtPoint({ x: 900, y: 1000 })).toBeNull();
  });

  it.each(REGIONS)('centres the view box of %s on that region', (region) => {
    const center = getPointAtAnchor(getRegionViewBox(region), CENTER_ANCHOR);

    expect(getPrefecture(findPrefectureAtPoint(center) ?? 0).region).toBe(region);
  });
});
