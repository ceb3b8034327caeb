import { createHash } from 'node:crypto';

export interface Random {
  getNumber: (minimum: number, maximum: number) => number;
  pickItem: <Item>(items: readonly [Item, ...Item[]]) => Item;
}

/** Returns the same sequence for the same `seed`. */
export function createRandom(seed: string): Random {
  let callCount = 0;

  function getNumber(minimum: number, maximum: number): number {
    callCount += 1;
    const fraction = createHash('sha1').update(`${seed}/${callCount}`).digest().readUInt32BE() / 2 ** 32;
    return minimum + fraction * (maximum - minimum);
  }

  return { getNumber, pickItem: (items) => items[Math.floor(getNumber(0, items.length))] ?? items[0] };
}
