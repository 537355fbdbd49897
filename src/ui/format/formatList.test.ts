import { formatList } from './formatList';

test.each([
  [[], ''],
  [['1,200 tasks'], '1,200 tasks'],
  [['email', 'name'], 'email and name'],
  [['email', 'phone', 'name'], 'email, phone and name'],
])('%j reads "%s"', (items, expected) => {
  expect(formatList(items)).toBe(expected);
});
