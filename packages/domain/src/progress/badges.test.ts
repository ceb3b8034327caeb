import { PREFECTURES } from '../geography/prefectures';
import { getBadgeCode, getQualifyingBadges, parseBadgeCode, type Badge, type BadgeCriteria } from './badges';

const ALL_PREFECTURE_CODES = PREFECTURES.map(({ code }) => code);

function getQualifyingCodes(criteria: Partial<BadgeCriteria>): string[] {
  const defaults = { spotCount: 0, prefectureCodes: [], completedRouteIds: [], hasPremium: false };
  return getQualifyingBadges({ ...defaults, ...criteria }).map(getBadgeCode);
}

describe('getQualifyingBadges', () => {
  it('gives nothing before the first visit', () => {
    expect(getQualifyingCodes({})).toEqual([]);
  });

  it('gives a badge for each visited prefecture', () => {
    expect(getQualifyingCodes({ prefectureCodes: [37, 26] })).toEqual(['prefecture:37', 'prefecture:26']);
  });

  it('gives every count badge up to the number of spots', () => {
    expect(getQualifyingCodes({ spotCount: 49 })).toEqual(['count:1', 'count:10']);
    expect(getQualifyingCodes({ spotCount: 50 })).toEqual(['count:1', 'count:10', 'count:50']);
  });

  it('gives the all-prefectures badge at 47 and not at 46', () => {
    expect(getQualifyingCodes({ prefectureCodes: ALL_PREFECTURE_CODES })).toContain('allPrefectures');
    expect(getQualifyingCodes({ prefectureCodes: ALL_PREFECTURE_CODES.slice(1) })).not.toContain(
      'allPrefectures',
    );
  });

  it('gives a route badge with Premium only', () => {
    expect(getQualifyingCodes({ completedRouteIds: ['a'], hasPremium: true })).toEqual(['route:a']);
    expect(getQualifyingCodes({ completedRouteIds: ['a'], hasPremium: false })).toEqual([]);
  });
});

describe('parseBadgeCode', () => {
  it.each<Badge>([
    { kind: 'prefecture', prefectureCode: 47 },
    { kind: 'count', spotCount: 100 },
    { kind: 'route', routeId: '0b9f6c1e-6a0d-5d0c-9c55-3f1f0d6f2a11' },
    { kind: 'allPrefectures' },
  ])('reads back the code of a $kind badge', (badge) => {
    expect(parseBadgeCode(getBadgeCode(badge))).toEqual(badge);
  });

  it.each(['', 'season:spring', 'route:', 'count:0', 'count:many', 'prefecture:0', 'prefecture:48'])(
    'returns null for %j',
    (badgeCode) => {
      expect(parseBadgeCode(badgeCode)).toBeNull();
    },
  );
});
