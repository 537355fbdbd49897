import { getDropIndex, moveItem } from './reorderItems';

test('moveItem shifts the items between the two indexes', () => {
  expect(moveItem(['a', 'b', 'c', 'd'], 0, 2)).toEqual(['b', 'c', 'a', 'd']);
});

test.each([
  { translation: 0, expectedIndex: 1 },
  { translation: 49, expectedIndex: 1 },
  { translation: 51, expectedIndex: 2 },
  { translation: -26, expectedIndex: 0 },
  { translation: 1000, expectedIndex: 3 },
  { translation: -1000, expectedIndex: 0 },
])(
  'a drag of row 1 by $translation drops at index $expectedIndex',
  ({ translation, expectedIndex }) => {
    expect(getDropIndex([50, 50, 100, 50], 1, translation)).toBe(expectedIndex);
  },
);
