import fc from 'fast-check';

import { setTimeZone } from '../../../../tests/support/timeZone';
import { SPOT_CATEGORIES } from '../catalog/spot';
import { computeVisitStatistics, findBusiestBucket, sumVisitCounts } from './visitStatistics';

const TODAY = '2027-01-10';

function computeForDates(visitDates: string[], today = TODAY) {
  return computeVisitStatistics(
    visitDates.map((visitDate) => ({ visitDate, category: 'temple' })),
    today,
  );
}

describe('computeVisitStatistics', () => {
  it('has the last 12 months, empty ones included', () => {
    const { months } = computeForDates(['2026-01-31', '2026-02-01', '2027-01-01', '2027-01-10']);

    expect(months.map(({ visitCount }) => visitCount)).toEqual([1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 2]);
  });

  it.each(['2027-01-31', '2027-03-31', '2028-02-29'])('has 12 different months when today is %s', (today) => {
    const { months } = computeForDates([], today);

    expect(new Set(months.map(({ key }) => key)).size).toBe(12);
  });

  it('has every year since the first visit', () => {
    expect(computeForDates(['2025-06-01']).years).toEqual([
      { key: '2025', visitCount: 1 },
      { key: '2026', visitCount: 0 },
      { key: '2027', visitCount: 0 },
    ]);
  });

  it.each(['Asia/Tokyo', 'America/Los_Angeles', 'Pacific/Auckland'])(
    'known fault 1: visits on either side of New Year stay in their months and years in %s',
    (timeZone) => {
      setTimeZone(timeZone);

      const { months, years } = computeForDates(['2026-12-31', '2027-01-01'], '2027-01-01');

      expect([...months.slice(-2), ...years]).toEqual(
        ['2026-12', '2027-01', '2026', '2027'].map((key) => ({ key, visitCount: 1 })),
      );
    },
  );

  it('charts a visit that is dated after the device’s today', () => {
    const { months } = computeForDates(['2027-01-01'], '2026-12-31');

    expect(months.at(-1)).toEqual({ key: '2027-01', visitCount: 1 });
  });

  it('counts each visit in exactly one year and one category', () => {
    const visitArbitrary = fc.record({
      visitDate: fc
        .date({ min: new Date('1900-01-01'), max: new Date('2027-01-11'), noInvalidDate: true })
        .map((date) => date.toISOString().slice(0, 10)),
      category: fc.constantFrom(...SPOT_CATEGORIES),
    });
    fc.assert(
      fc.property(fc.array(visitArbitrary), (visits) => {
        const { years, categories } = computeVisitStatistics(visits, TODAY);

        expect([sumVisitCounts(years), sumVisitCounts(categories)]).toEqual([visits.length, visits.length]);
      }),
      { seed: 1 },
    );
  });
});

describe('findBusiestBucket', () => {
  it('prefers the latest of equally busy months', () => {
    expect(findBusiestBucket(computeForDates(['2026-05-01', '2026-08-01']).months)?.key).toBe('2026-08');
  });

  it('returns null when every month is empty', () => {
    expect(findBusiestBucket(computeForDates([]).months)).toBeNull();
  });
});
