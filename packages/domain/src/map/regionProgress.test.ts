import { computeRegionProgress } from './regionProgress';

describe('computeRegionProgress', () => {
  it('counts visited prefectures, not spots', () => {
    const [first] = computeRegionProgress(new Map([[37, 20]]));

    expect(first).toMatchObject({ region: 'shikoku', visitedCount: 1 });
  });

  it('puts the region with the largest visited fraction first', () => {
    const kantoTwoOfSevenAndShikokuTwoOfFour = new Map([13, 14, 36, 37].map((code) => [code, 1]));

    const regions = computeRegionProgress(kantoTwoOfSevenAndShikokuTwoOfFour).map(({ region }) => region);

    expect(regions.slice(0, 3)).toEqual(['shikoku', 'kanto', 'hokkaido']);
  });
});
