import { v4 as createUuid } from 'uuid';

/** Returns random-value functions whose sequence depends only on `seed` (Mulberry32). */
export function createRandom(seed: number) {
  let state = seed;

  function getFraction(): number {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  }

  const getInteger = (upperBound: number) => Math.floor(getFraction() * upperBound);

  function getItem<Item>(items: readonly Item[], fraction: number): Item {
    const item = items[Math.floor(fraction * items.length)];
    if (item === undefined) throw new Error('items must not be empty');
    return item;
  }

  return {
    /** Returns an integer from 0 to `upperBound` - 1. */
    getInteger,
    pickItem: <Item>(items: readonly Item[]) => getItem(items, getFraction()),
    /** Favors the first of `items`, as a few customers and words account for much of real data. */
    pickSkewedItem: <Item>(items: readonly Item[]) => getItem(items, getFraction() ** 2),
    /** Returns the result of `createValue` with `probability`, and otherwise null. */
    createOptional: <Value>(probability: number, createValue: () => Value) =>
      getFraction() < probability ? createValue() : null,
    createId: () => createUuid({ random: new Uint8Array(16).map(() => getInteger(256)) }),
  };
}

export type Random = ReturnType<typeof createRandom>;
