import { buildSpot } from '../../../../tests/support/builders';
import { findSimilarSpots } from './similarSpots';
import { guessCategory, spotRequestFormSchema } from './spotRequest';

it.each([
  ['宝泉院', 'temple'],
  ['Hōsen-ji', 'temple'],
  ['八幡神社', 'shrine'],
  ['勝賀城跡', 'castle'],
])('guesses that %s is a %s', (name, category) => {
  expect(guessCategory(name)).toBe(category);
});

it.each([' ', 'あ'.repeat(81), '𠮷'.repeat(41)])(
  'rejects a name that the security rules would refuse',
  (name) => {
    expect(spotRequestFormSchema.shape.name.safeParse(name).success).toBe(false);
  },
);

it('lists similar names first, then other spots at the pin, and no others', () => {
  const atPin = { spot: buildSpot({ name: '善通寺' }), distanceMeters: 50 };
  const unrelated = { spot: buildSpot({ name: '甲山寺' }), distanceMeters: 900 };
  const similar = { spot: buildSpot({ name: '木熊野神社' }), distanceMeters: 2000 };

  expect(findSimilarSpots([atPin, unrelated, similar], '熊野神社')).toEqual([similar, atPin]);
});
