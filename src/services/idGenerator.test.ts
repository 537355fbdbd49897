import { randomFillSync } from 'node:crypto';
import { createIdGenerator } from './idGenerator';

test('ids of different milliseconds sort in the order of their creation', () => {
  let time = Date.parse('2027-01-12T09:00:00Z');
  const createId = createIdGenerator(randomFillSync, { getNow: () => new Date((time += 1)) });

  const ids = Array.from({ length: 300 }, createId);

  expect([...ids].sort()).toEqual(ids);
});

test('ids of one millisecond differ', () => {
  const createId = createIdGenerator(randomFillSync, { getNow: () => new Date(0) });

  expect(new Set(Array.from({ length: 1000 }, createId)).size).toBe(1000);
});
