import { getShortPrefectureName, PREFECTURES } from '@meguricho/domain/geography/prefectures';
import { COUNT_BADGE_THRESHOLDS } from '@meguricho/domain/progress/badges';

import sealGlyphs from './sealGlyphs.generated.json';
import * as inscriptions from './sealInscriptions';

it('has a traced glyph for every character of every seal', () => {
  const texts = [
    ...PREFECTURES.map(getShortPrefectureName),
    ...Object.values(inscriptions).flatMap(Object.values),
  ];

  const missingCharacters = [...texts.join('')].filter((character) => !(character in sealGlyphs));

  expect(missingCharacters).toEqual([]);
});

it('has an inscription for every count badge', () => {
  expect(Object.keys(inscriptions.COUNT_INSCRIPTIONS).map(Number)).toEqual(COUNT_BADGE_THRESHOLDS);
});
