import { buildGoshuin, buildVisit } from '../../../../tests/support/builders';
import { getDefaultStampBookId, getPagesByStampBook, planGoshuinMove } from './stampBooks';

const stampBooks = [
  { id: 'shikoku', name: '四国', createdAt: 1 },
  { id: 'kyoto', name: '京都', createdAt: 2 },
];

function buildVisitInBook(stampBookId: string | null) {
  return buildVisit({ goshuin: [buildGoshuin({ stampBookId })] });
}

describe('getPagesByStampBook', () => {
  it('orders pages oldest visit first and keeps the order within a visit', () => {
    const [first, second, third] = [1, 2, 3].map(() => buildGoshuin({ stampBookId: 'shikoku' }));
    const newestFirstVisits = [buildVisit({ goshuin: [third!] }), buildVisit({ goshuin: [first!, second!] })];

    const pages = getPagesByStampBook(newestFirstVisits, stampBooks).shikoku;

    expect(pages?.map(({ goshuin }) => goshuin)).toEqual([first, second, third]);
  });
});

describe('getDefaultStampBookId', () => {
  it('returns the book used last', () => {
    expect(getDefaultStampBookId('kyoto', [buildVisitInBook('shikoku')], stampBooks)).toBe('kyoto');
  });

  it('returns the book of the newest goshuin that has one on a new phone', () => {
    const visits = [null, 'shikoku', 'kyoto'].map(buildVisitInBook);

    expect(getDefaultStampBookId(null, visits, stampBooks)).toBe('shikoku');
  });

  it('never returns a deleted book', () => {
    expect(getDefaultStampBookId('deleted', [buildVisitInBook('deleted')], stampBooks)).toBeNull();
  });
});

describe('planGoshuinMove', () => {
  it('moves only the selected goshuin of a visit', () => {
    const [selected, other] = [buildGoshuin(), buildGoshuin()];
    const visit = buildVisit({ goshuin: [selected, other] });

    const edits = planGoshuinMove([visit], new Set([selected.id]), 'kyoto');

    expect(edits).toEqual([{ visit, goshuin: [{ ...selected, stampBookId: 'kyoto' }, other] }]);
  });

  it('does not edit a visit whose goshuin is already in the book', () => {
    const goshuin = buildGoshuin({ stampBookId: 'kyoto' });

    expect(planGoshuinMove([buildVisit({ goshuin: [goshuin] })], new Set([goshuin.id]), 'kyoto')).toEqual([]);
  });
});
