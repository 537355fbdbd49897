import { parseLinkAddress } from './linkAddress';

test.each([
  [' example.com/prices ', 'https://example.com/prices'],
  ['http://example.com', 'http://example.com'],
  ['maya@example.com', 'mailto:maya@example.com'],
  ['+1 (415) 555-0132', 'tel:+14155550132'],
  ['javascript:run()', null],
  ['file:///notes.txt', null],
  ['two words', null],
])('parseLinkAddress(%p) returns %p', (text, expectedUrl) => {
  expect(parseLinkAddress(text)).toBe(expectedUrl);
});
