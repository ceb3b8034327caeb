import type { Catalog } from '../catalog/catalog';
import { getYear } from '../dates/calendarDate';
import { memoizeWeakly } from '../memoizeWeakly';
import { removeUncomposedConsonants, splitSearchWords } from '../search/normalize';
import { createSpotScorer } from '../search/spotScorer';
import type { VisitContent } from './visit';
import { matchesVisitFilter, type VisitFilter } from './visitFilter';

const MAX_TERM_COUNT = 8;

/** The romanisation that names get is too slow for thousands of notes. */
function foldText(text: string): string {
  return text.normalize('NFKC').toLowerCase();
}

const getFoldedNote = memoizeWeakly((visit: VisitContent) => foldText(visit.note));

/** Memoised by spot, because a journal returns to the same spots. */
function createSpotTest(catalog: Catalog, text: string): (spotId: string) => boolean {
  const words = splitSearchWords(text);
  if (words.length === 0) return () => false;

  const scoreSpot = createSpotScorer(catalog, words);
  const results = new Map<string, boolean>();
  return (spotId) => {
    if (!results.has(spotId)) {
      const spot = catalog.getSpot(spotId);
      results.set(spotId, spot !== undefined && scoreSpot(spot) > 0);
    }
    return results.get(spotId) === true;
  };
}

/** Keeps the visits whose spot matches `query`, or that have each of its terms in their spot's name or their note. */
export function searchVisits<Visit extends VisitContent>(
  visits: readonly Visit[],
  catalog: Catalog,
  query: string,
  filter: VisitFilter,
): Visit[] {
  const terms = removeUncomposedConsonants(foldText(query))
    .split(/\s+/)
    .filter((text) => text !== '')
    .slice(0, MAX_TERM_COUNT)
    .map((text) => ({ text, matchesSpot: createSpotTest(catalog, text) }));
  const matchesWholeQuery = terms.length > 1 ? createSpotTest(catalog, query) : () => false;

  return visits.filter(
    (visit) =>
      matchesVisitFilter(visit, filter) &&
      (terms.every(
        ({ text, matchesSpot }) => getFoldedNote(visit).includes(text) || matchesSpot(visit.spotId),
      ) ||
        matchesWholeQuery(visit.spotId)),
  );
}

/** Returns the years in which there is a visit, latest first. */
export function listVisitYears(visits: readonly VisitContent[]): number[] {
  return [...new Set(visits.map(({ visitDate }) => Number(getYear(visitDate))))].sort((a, b) => b - a);
}
