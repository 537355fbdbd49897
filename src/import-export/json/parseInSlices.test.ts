import fc from 'fast-check';
import chunk from 'lodash/chunk';
import { parseInSlices } from './parseInSlices';

const OPTIONS = { seed: 1, numRuns: 200 };

const parseText = (text, chunkLength) =>
  parseInSlices(chunk(text.split(''), chunkLength).map((characters) => characters.join('')));

const documents = fc.dictionary(
  fc.string(),
  fc.oneof(
    fc.array(fc.jsonValue({ maxDepth: 2 }), { maxLength: 4 }),
    fc.jsonValue({ maxDepth: 2 }),
  ),
  { maxKeys: 3 },
);

test('the result equals that of JSON.parse, with any chunk length', () =>
  fc.assert(
    fc.asyncProperty(documents, fc.integer({ min: 1, max: 40 }), async (document, chunkLength) => {
      const text = JSON.stringify(document, null, 1);

      expect(await parseText(text, chunkLength)).toEqual(JSON.parse(text));
    }),
    OPTIONS,
  ));

test('brackets, commas and escaped quotes inside strings are text', async () => {
  const document = { 'a[': ['],"[', 'ends with \\', '伟, 😀'] };

  expect(await parseText(JSON.stringify(document), 1)).toEqual(document);
});

test.each([
  '{"a":[1,]}',
  '{"a":[,1]}',
  '{"a":[1,,2]}',
  '{"a":[1,2',
  '{"a":[1,2]',
  '{"a":[1,2}}',
  '{"a":[1,2},"b":[3]}',
  '{"a":{]}',
  '{"a":[}}',
  '{"a":[1 2]}',
  '{"a":["b]}',
])('%s is rejected', async (text) => {
  await expect(parseText(text, 1)).rejects.toThrow(/JSON/);
});
