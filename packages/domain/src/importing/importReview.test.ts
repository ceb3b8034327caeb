import fc from 'fast-check';

import { buildSpot, buildVisit, buildVisitContent } from '../../../../tests/support/builders';
import { createCatalog } from '../catalog/catalog';
import { formatVisitsCsv } from '../transfer/exportCsv';
import { createImportIdGenerator, skipDeletedIds } from './importIds';
import { reviewImport, type ImportRow, type ReviewContext } from './importReview';
import { createRowMatcher } from './matchRows';
import { readSpreadsheet } from './readSpreadsheet';
import { DATE_ORDERS } from './spreadsheetDate';

const TODAY = '2026-10-01';
const zentsuji = buildSpot({ name: '善通寺', prefectureCode: 37 });
const naraHasedera = buildSpot({ name: '長谷寺', prefectureCode: 29 });
const kamakuraHasedera = buildSpot({ name: '長谷寺', prefectureCode: 14 });
const catalog = createCatalog([zentsuji, naraHasedera, kamakuraHasedera], []);

function readRows(csv: string, uid = 'aoi'): ImportRow[] {
  const result = readSpreadsheet(Buffer.from(csv));
  if (result.error) throw new Error(`readSpreadsheet refused the file: ${result.error.code}`);
  const matchRow = createRowMatcher(catalog, TODAY);
  const createImportId = createImportIdGenerator(uid);
  return result.rows.map((row) => ({ ...matchRow(row), importId: createImportId(row) }));
}

function reviewCsv(csv: string, context: Partial<ReviewContext> = {}) {
  const defaults = {
    dateOrders: DATE_ORDERS,
    chosenSpots: new Map(),
    visits: [],
    hasPremium: true,
    today: TODAY,
  };
  return reviewImport(readRows(csv), { ...defaults, ...context });
}

function reviewRows(rows: string[], context?: Partial<ReviewContext>) {
  return reviewCsv(['Place,Date,Prefecture,Note', ...rows].join('\n'), context);
}

const buildZentsujiVisit = (overrides: Parameters<typeof buildVisit>[0] = {}) =>
  buildVisit({ ...buildVisitContent(zentsuji), ...overrides });

describe('places', () => {
  it('never guesses between places of the same name', () => {
    expect(reviewRows(['長谷寺,2024/5/3'])).toMatchObject([
      { group: 'undecided', resolution: { status: 'ambiguousPlace' } },
    ]);
  });

  it('tells namesakes apart by the prefecture', () => {
    expect(reviewRows(['長谷寺,2024/5/3,奈良'])).toMatchObject([{ resolution: { spot: naraHasedera } }]);
  });

  it('applies a choice to its own row only', () => {
    const items = reviewRows(['長谷寺,2024/5/3', '長谷寺,2023/5/3'], {
      chosenSpots: new Map([[2, naraHasedera]]),
    });

    expect(items.map(({ group }) => group)).toEqual(['ready', 'undecided']);
  });

  it('leaves out a row that the user excluded', () => {
    expect(reviewRows(['善通寺,2024/5/3'], { chosenSpots: new Map([[2, null]]) })).toMatchObject([
      { group: 'excluded' },
    ]);
  });
});

it.each([
  ['missingPlace', ',2024/5/3'],
  ['missingDate', '善通寺,'],
  ['invalidDate', '善通寺,2024/2/30'],
  ['invalidDate', '善通寺,1899/5/3'],
  ['futureDate', '善通寺,2026/10/2'],
  ['unknownPrefecture', '善通寺,2024/5/3,Narnia'],
  ['noteTooLong', `善通寺,2024/5/3,,${'あ'.repeat(2001)}`],
])('gives the cause %s for an invalid row', (cause, row) => {
  expect(reviewRows([row])).toMatchObject([{ group: 'invalid', resolution: { cause } }]);
});

describe('rows that are already recorded', () => {
  it('recognises a visit that was recorded by hand', () => {
    expect(reviewRows(['善通寺,2024/5/3,,Other words'], { visits: [buildZentsujiVisit()] })).toMatchObject([
      { group: 'recorded' },
    ]);
  });

  it('does not ask again about a row that an earlier import saved', () => {
    const importId = reviewRows(['長谷寺,2024/5/3'])[0]!.row.importId;

    const items = reviewRows(['長谷寺,2024/5/3'], { visits: [buildVisit({ id: importId })] });

    expect(items).toMatchObject([{ group: 'recorded' }]);
  });

  it('adds only the missing one of two visits on a day, with a warning', () => {
    const items = reviewRows(['善通寺,2024/5/3,,Morning', '善通寺,2024/5/3,,Evening'], {
      visits: [buildZentsujiVisit({ note: 'Evening' })],
    });

    expect(items).toMatchObject([{ group: 'ready', isSameDayRepeat: true }, { group: 'recorded' }]);
  });
});

describe('visit ids', () => {
  const csv = 'Place,Date\n善通寺,2024/5/3\n善通寺,2024/5/3';
  const getIds = (uid: string) => readRows(csv, uid).map(({ importId }) => importId);

  it('are the same on every phone', () => {
    expect(getIds('aoi')).toEqual(getIds('aoi'));
  });

  it('differ between identical rows and between users', () => {
    expect(new Set([...getIds('aoi'), ...getIds('ren')]).size).toBe(4);
  });

  it('move on from the id of a deleted visit', () => {
    const deletedId = getIds('aoi')[0]!;

    expect(skipDeletedIds(deletedId, (id) => id === deletedId)).not.toBe(deletedId);
  });
});

describe('our own export', () => {
  it('imports exactly, whatever the notes hold', () => {
    const notes = fc.string({ unit: fc.constantFrom(...'=+-@\' ",;\t\nあa🙏') });
    const contents = fc.record({
      spot: fc.constantFrom(...catalog.spots),
      note: notes,
      isPrivate: fc.boolean(),
    });
    fc.assert(
      fc.property(fc.array(contents, { minLength: 1 }), (expectedContents) => {
        const visits = expectedContents.map(({ spot, ...content }) =>
          buildVisit(buildVisitContent(spot, content)),
        );

        const items = reviewCsv(formatVisitsCsv(visits, catalog.getSpot));

        expect(items).toMatchObject(
          expectedContents.map((row) => ({ group: 'ready', row, resolution: { visitDate: '2024-05-03' } })),
        );
      }),
      { seed: 1 },
    );
  });

  it('holds private visits back without Premium', () => {
    const csv = formatVisitsCsv([buildZentsujiVisit({ isPrivate: true })], catalog.getSpot);

    expect(reviewCsv(csv, { hasPremium: false })).toMatchObject([{ group: 'heldBack' }]);
  });

  it('does not replace a spot that is not on the device with a namesake', () => {
    const otherZentsuji = buildSpot({ name: '善通寺', prefectureCode: 37 });
    const csv = formatVisitsCsv([buildVisit(buildVisitContent(otherZentsuji))], () => otherZentsuji);

    expect(reviewCsv(csv)).toMatchObject([{ resolution: { status: 'unmatched' } }]);
  });

  it('recognises a visit that was edited after the export', () => {
    const visit = buildZentsujiVisit();

    const items = reviewCsv(formatVisitsCsv([visit], catalog.getSpot), {
      visits: [{ ...visit, visitDate: '2020-01-01' }],
    });

    expect(items).toMatchObject([{ group: 'recorded' }]);
  });
});

it('gives a row the id that earlier releases gave it', () => {
  const [item] = reviewRows(['善通寺,2024/5/3,香川県,雨']);

  expect(item?.row.importId).toBe('19ad6b8c-00f5-55f6-9f3f-653793c762b5');
});
