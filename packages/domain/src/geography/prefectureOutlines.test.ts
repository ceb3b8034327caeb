import { geoArea } from 'd3-geo';

import { findPrefectureAt, PREFECTURE_OUTLINES } from './prefectureOutlines';
import { PREFECTURES } from './prefectures';

describe('PREFECTURE_OUTLINES', () => {
  it('has one outline for each JIS code, in order', () => {
    const codes = PREFECTURE_OUTLINES.features.map(({ properties }) => properties.prefectureCode);

    expect(codes).toEqual(PREFECTURES.map(({ code }) => code));
  });

  it('covers the area of Japan, so no ring is wound inside out', () => {
    const earthRadiusKm = 6371;

    const areaKm2 = geoArea(PREFECTURE_OUTLINES) * earthRadiusKm ** 2;

    expect(areaKm2).toBeGreaterThan(365_000);
    expect(areaKm2).toBeLessThan(385_000);
  });
});

describe('findPrefectureAt', () => {
  it.each([
    ['Sapporo', 43.06, 141.35, 1],
    ['Tobishima', 39.19, 139.55, 6],
    ['Chichijima', 27.08, 142.2, 13],
    ['Zentsuji', 34.225, 133.774, 37],
    ['Amami Oshima', 28.32, 129.45, 46],
    ['Kikai', 28.32, 129.97, 46],
    ['Tokunoshima', 27.78, 128.95, 46],
    ['Okinoerabu', 27.37, 128.58, 46],
    ['Yoron', 27.04, 128.43, 46],
    ['Naha', 26.21, 127.72, 47],
  ])('finds the prefecture of %s', (_name, lat, lng, expectedCode) => {
    expect(findPrefectureAt({ lat, lng })).toBe(expectedCode);
  });

  it('gives a point just offshore the nearest prefecture', () => {
    expect(findPrefectureAt({ lat: 33.2, lng: 134.18 })).toBe(39);
  });

  it('returns null outside Japan', () => {
    expect(findPrefectureAt({ lat: 37.57, lng: 126.98 })).toBeNull();
  });
});
