import { EMPTY_VISIT_FILTER, matchesVisitFilter, type VisitFilter } from './visitFilter';

const visit = { category: 'temple', region: 'shikoku', prefectureCode: 37, visitDate: '2024-05-03' } as const;

it.each<Partial<VisitFilter>>([
  {},
  { category: 'temple', region: 'shikoku', year: 2024 },
  { region: 'shikoku', prefectureCode: 37 },
])('matches a visit to a Kagawa temple in 2024 with %j', (fields) => {
  expect(matchesVisitFilter(visit, { ...EMPTY_VISIT_FILTER, ...fields })).toBe(true);
});

it.each<Partial<VisitFilter>>([
  { category: 'shrine' },
  { region: 'kinki' },
  { region: 'shikoku', prefectureCode: 36 },
  { year: 2023 },
])('excludes a visit to a Kagawa temple in 2024 with %j', (fields) => {
  expect(matchesVisitFilter(visit, { ...EMPTY_VISIT_FILTER, ...fields })).toBe(false);
});
