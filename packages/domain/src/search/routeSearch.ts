import type { Route } from '../catalog/route';
import { toExactPattern, toPrefixPattern } from './keyList';
import { joinSearchWords, splitSearchWords } from './normalize';
import { convertKanjiNumbers } from './numerals';
import { getRouteSearchKeys } from './searchKeys';

/** Returns 0 when `route` does not match the normalised `words`, and more the better it matches. */
export function createRouteScorer(words: readonly string[]): (route: Route) => number {
  const wordsWithDigits = words.map(convertKanjiNumbers);
  const wholeName = joinSearchWords(wordsWithDigits);
  const exactPattern = toExactPattern(wholeName);
  const prefixPattern = toPrefixPattern(wholeName);
  return (route) => {
    const keys = getRouteSearchKeys(route);
    if (keys.includes(exactPattern)) return 3;
    if (keys.includes(prefixPattern)) return 2;
    return wordsWithDigits.every((word) => keys.includes(word)) ? 1 : 0;
  };
}

/** Matches names and aliases in any script. Best match first, then longest; a blank query returns every route. */
export function searchRoutes(routes: readonly Route[], query: string): Route[] {
  const words = splitSearchWords(query);
  if (words.length === 0) return [...routes];

  const scoreRoute = createRouteScorer(words);
  return routes
    .map((route) => ({ route, score: scoreRoute(route) }))
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score || b.route.siteCount - a.route.siteCount)
    .map(({ route }) => route);
}
