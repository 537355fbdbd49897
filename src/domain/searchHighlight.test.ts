import fc from 'fast-check';
import { createExcerpt, highlightMatches } from './searchHighlight';
import { tokenizeQuery } from './searchTokens';

function markMatches(text, searchText, mode) {
  return highlightMatches(text, tokenizeQuery(searchText), mode)
    .map(({ text, isMatch }) => (isMatch ? `[${text}]` : text))
    .join('');
}

test.each([
  ['Northwind Tools', 'north to', '[North]wind [To]ols'],
  ['Søren Olsen', 'soren', '[Søren] Olsen'],
  ['Chloe\u0301 Bertrand', 'chloe', '[Chloe\u0301] Bertrand'],
  ['Straße 5', 'strasse', '[Straße] 5'],
  ['Fiona O’Brien', 'obrien', 'Fiona [O’Brien]'],
  ['Fiona O’Brien', 'brien', 'Fiona O’[Brien]'],
  ['王小明', '小明', '王[小明]'],
  ['🎉 Launch', 'lau', '🎉 [Lau]nch'],
  ['Tailwind', 'wind', 'Tailwind'],
  ['A bench', 'ab', 'A bench'],
  ['50% (net)', '.* "net', '50% ([net])'],
])('in "%s", the query "%s" highlights "%s"', (text, searchText, expectedText) => {
  expect(markMatches(text, searchText)).toBe(expectedText);
});

test.each([
  ['(415) 555-0132', '5550132', '(415) [555-0132]'],
  ['NW-88K2041', 'k20', 'NW-88[K20]41'],
])('in the identifier "%s", the query "%s" highlights "%s"', (text, searchText, expectedText) => {
  expect(markMatches(text, searchText, 'identifier')).toBe(expectedText);
});

test('the segments of any text join to that text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      const segments = highlightMatches(text, tokenizeQuery(text).slice(0, 2));
      expect(segments.map((segment) => segment.text).join('')).toBe(text);
    }),
    { seed: 1 },
  );
});

test('an excerpt of a long text starts a few words before the match', () => {
  const text = `${'Filler sentence. '.repeat(100)}Please use the north gate.`;

  expect(createExcerpt(text, ['north'])).toBe('…use the north gate.');
});

test('an excerpt separates the lines of its text', () => {
  expect(createExcerpt('Pier 14\n\nSeattle', ['seattle'])).toBe('Pier 14 · Seattle');
});

test('a text without a match has no excerpt', () => {
  expect(createExcerpt('Tailwind', ['wind'])).toBeNull();
});
