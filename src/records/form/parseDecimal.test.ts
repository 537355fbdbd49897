import { parseDecimal } from './parseDecimal';

test.each([
  ['1234.50', '.', '1234.50'],
  ['1234,5', ',', '1234.5'],
  ['1 234,5', ',', '1234.5'],
  ['.5', '.', '0.5'],
  ['007', '.', '7'],
  ['-3', '.', '-3'],
  ['12.', '.', '12'],
])('%s with separator %s is %s', (text, separator, expected) => {
  expect(parseDecimal(text, separator)).toBe(expected);
});

test.each([
  ['1,234', '.'],
  ['1.234', ','],
  ['1.2.3', '.'],
  ['1e5', '.'],
  ['-', '.'],
])('%s with separator %s is rejected', (text, separator) => {
  expect(parseDecimal(text, separator)).toBeNull();
});
