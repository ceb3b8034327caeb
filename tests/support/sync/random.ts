import { createRandom } from '../../../dev/demo/createRandom';

export type ScheduleRandom = ReturnType<typeof createScheduleRandom>;

export function createScheduleRandom(seed: string) {
  const { getNumber, pickItem } = createRandom(seed);
  const getInteger = (minimum: number, maximum: number) => Math.floor(getNumber(minimum, maximum + 1));

  function pickWeighted<Item>(weightedItems: readonly (readonly [weight: number, item: Item])[]): Item {
    let remainingWeight = getNumber(
      0,
      weightedItems.reduce((sum, [weight]) => sum + weight, 0),
    );
    for (const [weight, item] of weightedItems) {
      remainingWeight -= weight;
      if (remainingWeight < 0) return item;
    }
    throw new RangeError('weightedItems has no item with a positive weight');
  }

  return {
    pickWeighted,
    getInteger,
    pickItem,
    findItem: <Item>(items: readonly Item[]): Item | undefined => items[getInteger(0, items.length - 1)],
    isChosen: (probability: number) => getNumber(0, 1) < probability,
  };
}
