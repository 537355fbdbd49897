import { createIdGenerator } from '../../src/services/idGenerator';

const FIRST_ID_TIME = Date.parse('2026-01-01T00:00:00Z');

/** Returns random-value functions whose sequence depends only on `seed` (Mulberry32). */
export function createRandom(seed: number) {
  let state = seed;
  let idTime = FIRST_ID_TIME;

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
    /** Returns ids as the app creates them, one millisecond apart. */
    createId: createIdGenerator((bytes) => bytes.map(() => getInteger(256)), {
      getNow: () => new Date((idTime += 1)),
    }),
  };
}

export type Random = ReturnType<typeof createRandom>;
