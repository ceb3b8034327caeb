import type { Catalog } from '../catalog/catalog';
import type { Route, RouteKind, RouteSite } from '../catalog/route';
import type { Spot } from '../catalog/spot';
import { findPrimaryRouteSite } from '../routes/primaryRouteSite';
import { sortRoutesByPopularity } from '../routes/routePopularity';
import { toPrefixPattern } from './keyList';
import { isSelectiveText, joinSearchWords, splitSearchWords } from './normalize';
import { convertKanjiNumbers } from './numerals';
import { createRouteScorer } from './routeSearch';
import { getLabelSearchKeys } from './searchKeys';
import { createSpotScorer } from './spotScorer';

const KANJI_SITE_NUMBER = /[一二三四五六七八九十百]+(?=番)|(?:第|\s)[一二三四五六七八九十百]+\s*$/g;
/** The last number, with the words that mark it as a site number: 第12番札所, No. 12, #12, 12th temple. */
const SITE_NUMBER =
  /(?:(?:\b(?:temple|site|fudasho)|札所)\s*)?(?:第|#|\bno\b\.?|\bno(?=\d)|\bnumber)?\s*(\d{1,3})(?:st|nd|rd|th)?(?:番目?|ばん?|\s?ban\b)?(?:札所?|霊場|\s(?:temple|site)\b)?(?=\D*$)/i;
const FILLER_WORDS = new Set(['of', 'on', 'the', 'no']);

interface SiteQuery {
  label: string;
  wordsBefore: string[];
  wordsAfter: string[];
}

function parseSiteQuery(query: string): SiteQuery | null {
  const text = query.normalize('NFKC').replace(KANJI_SITE_NUMBER, convertKanjiNumbers);
  const match = /\d/.test(text) ? SITE_NUMBER.exec(text) : null;
  if (!match) return null;

  const splitWords = (part: string) => splitSearchWords(part).filter((word) => !FILLER_WORDS.has(word));
  return {
    label: String(Number(match[1])),
    wordsBefore: splitWords(text.slice(0, match.index)),
    wordsAfter: splitWords(text.slice(match.index + match[0].length)),
  };
}

function listSpots(catalog: Catalog, spotIds: readonly string[]): Spot[] {
  return spotIds.flatMap((spotId) => catalog.getSpot(spotId) ?? []).filter((spot) => !spot.isArchived);
}

/** The kinds whose sites people call by number: "Saigoku 1" is of the 33 Kannon, not of the longer 49 Yakushi. */
const KIND_PRIORITIES: Partial<Record<RouteKind, number>> = { henro: 2, kannon: 1 };

/** Returns the routes that match the normalised `words`, by match, then kind, then the popularity of their spots. */
function rankRoutes(catalog: Catalog, words: readonly string[]): Route[] {
  const scoreRoute = createRouteScorer(words);
  return sortRoutesByPopularity(catalog)
    .filter((route) => scoreRoute(route) > 0)
    .map((route) => ({ route, score: scoreRoute(route), priority: KIND_PRIORITIES[route.kind] ?? 0 }))
    .sort((a, b) => b.score - a.score || b.priority - a.priority)
    .map(({ route }) => route);
}

/** Finds the sites that a query such as 四国12番, "saigoku no. 1" or "13番 大日寺" gives by number, best route first. */
export function findSitesByNumber(catalog: Catalog, query: string): Spot[] {
  const siteQuery = parseSiteQuery(query);
  if (!siteQuery) return [];
  const { label, wordsBefore, wordsAfter } = siteQuery;
  const getSiteId = (route: Route) => route.sites.find((site) => site.label === label)?.spotId ?? [];

  // The words on each side of the number name either the route or the spot.
  const allWords = [...wordsBefore, ...wordsAfter];
  const readings = [
    { routeWords: allWords, spotWords: [] },
    { routeWords: wordsBefore, spotWords: wordsAfter },
    { routeWords: wordsAfter, spotWords: wordsBefore },
    { routeWords: [], spotWords: allWords },
  ];
  for (const { routeWords, spotWords } of readings) {
    const routes = rankRoutes(catalog, routeWords).filter((route) => route.isNumbered);
    const spots = listSpots(catalog, routes.flatMap(getSiteId));
    if (spots.length === 0) continue;

    // A sign adds titles that the catalogue lacks, as in 秩父15番 母巣山 少林寺, so one word of the name is enough.
    const nameWords = routeWords.length > 0 ? spotWords.map((word) => [word]) : [spotWords];
    const scorers = nameWords.map((words) => createSpotScorer(catalog, words));
    const matches = spots.filter(
      (spot) => spotWords.length === 0 || scorers.some((scoreSpot) => scoreSpot(spot) > 0),
    );
    if (matches.length > 0) return [...new Set(matches)];
  }
  return [];
}

/** Lists, in order, the sites of the route that the normalised `words` name best. */
export function findSitesByRouteName(catalog: Catalog, words: readonly string[]): Spot[] {
  if (joinSearchWords(words).length < 3) return [];
  const [route] = rankRoutes(catalog, words);
  return listSpots(catalog, route?.spotIds ?? []);
}

/** Finds the sites that a query gives by route and label: 深川 大黒天, "musashi ichinomiya" or 武蔵国一宮. */
export function findSitesByLabel(catalog: Catalog, words: readonly string[]): Spot[] {
  const parts = words.flatMap((word) => word.split(/(?=一宮$|ichinomiya$)/));
  if (parts.length !== 2 || !parts.every(isSelectiveText)) return [];

  const spotIds = [parts, [...parts].reverse()].flatMap(([routeWord = '', labelWord = '']) =>
    rankRoutes(catalog, [routeWord])
      .flatMap((route) => route.sites)
      .filter((site) => getLabelSearchKeys(site).includes(toPrefixPattern(labelWord)))
      .map((site) => site.spotId),
  );
  return listSpots(catalog, [...new Set(spotIds)]);
}

/** Returns the site to show beside a result: the one with the number that `query` gives, or else the spot's main one. */
export function findResultSite(
  catalog: Catalog,
  spotId: string,
  query: string,
): { route: Route; site: RouteSite } | null {
  const label = parseSiteQuery(query)?.label;
  for (const route of catalog.getRoutesForSpot(spotId)) {
    const site = route.sites.find((candidate) => candidate.spotId === spotId && candidate.label === label);
    if (site) return { route, site };
  }
  return findPrimaryRouteSite(catalog, spotId);
}
