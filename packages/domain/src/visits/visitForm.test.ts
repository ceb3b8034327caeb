import { buildImage, buildSpot, buildVisitContent } from '../../../../tests/support/builders';
import { setTimeZone } from '../../../../tests/support/timeZone';
import { toCalendarDate, toLocalNoon } from '../dates/calendarDate';
import { createVisitSubmissionSchema, type VisitFormContext, type VisitFormValues } from './visitForm';

const content = buildVisitContent(buildSpot());
const buildImages = (count: number) => Array.from({ length: count }, () => buildImage());

function findErrors(values: Partial<VisitFormValues>, context: Partial<VisitFormContext> = {}): string[] {
  const schema = createVisitSubmissionSchema({
    today: '2026-10-01',
    hasPremium: false,
    original: null,
    ...context,
  });
  return schema.safeParse({ ...content, ...values }).error?.issues.map(({ message }) => message) ?? [];
}

describe('the date', () => {
  it.each(['America/Los_Angeles', 'Pacific/Auckland'])(
    'known fault 1: a date entered at 00:30 in Tokyo passes through the picker unchanged in %s',
    (timeZone) => {
      setTimeZone('Asia/Tokyo');
      const visitDate = toCalendarDate(new Date('2026-10-01T00:30:00+09:00'));

      setTimeZone(timeZone);

      expect(toCalendarDate(toLocalNoon(visitDate))).toBe('2026-10-01');
    },
  );

  it('known fault 1: a visit can be edited where its date is still tomorrow', () => {
    const original = { ...content, visitDate: '2026-10-01' };

    expect(findErrors({ ...original, note: 'Landed' }, { original, today: '2026-09-30' })).toEqual([]);
  });

  it.each([
    ['2026-10-01', []],
    ['2026-10-02', ['futureDate']],
  ])('known fault 2: at 08:00 JST on 1 October, %s gives the errors %j', (visitDate, expectedErrors) => {
    setTimeZone('Asia/Tokyo');
    const today = toCalendarDate(new Date('2026-10-01T08:00:00+09:00'));

    expect(findErrors({ visitDate }, { today })).toEqual(expectedErrors);
  });
});

it('counts an emoji in the note as one character', () => {
  expect(findErrors({ note: '🙏'.repeat(2000) })).toEqual([]);
});

describe('without Premium', () => {
  const original = { ...content, isPrivate: true, photos: buildImages(6) };

  it('refuses a draft that was given 5 photos before a lapse', () => {
    expect(findErrors({ photos: buildImages(5) })).toEqual(['tooManyPhotos']);
  });

  it('refuses a new private visit', () => {
    expect(findErrors({ isPrivate: true })).toEqual(['privateNeedsPremium']);
  });

  it('lets a private visit drop and reorder its photos', () => {
    expect(findErrors({ ...original, photos: original.photos.slice(1).reverse() }, { original })).toEqual([]);
  });

  it('refuses to replace a photo beyond the free limit', () => {
    const photos = [...original.photos.slice(1), buildImage()];

    expect(findErrors({ ...original, photos }, { original })).toEqual(['tooManyPhotos']);
  });

  it('refuses to move a private visit to another spot', () => {
    expect(findErrors({ ...original, spotId: 'other' }, { original })).toEqual(['privateNeedsPremium']);
  });
});
