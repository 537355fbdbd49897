import { createReadableFile } from '../../../test/fakes/files';
import { ImportFileError } from '../errors';
import { JobCancelledError } from '../job';
import { MEGABYTE } from '../limits';
import { parseJsonFile } from './parseJsonFile';

/** Over 1 MB. Its characters of 2 to 4 bytes straddle the chunk boundaries. */
const DOCUMENT = { notes: ['é伟😀'.repeat(MEGABYTE / 4), 'last'] };
const TEXT = JSON.stringify(DOCUMENT);

const createFile = (content) => createReadableFile('Sales.json', content);

test.each([
  ['UTF-8', TEXT],
  ['UTF-8 with a byte order mark', `\uFEFF${TEXT}`],
  ['UTF-16 with a byte order mark', new Uint8Array(Buffer.from(`\uFEFF${TEXT}`, 'utf16le'))],
])('a large file in %s is parsed', async (_encoding, content) => {
  expect(await parseJsonFile(createFile(content), {})).toEqual(DOCUMENT);
});

test('a large file is never read as a whole', async () => {
  const file = { ...createFile(TEXT), readBytes: jest.fn() };

  await parseJsonFile(file, {});

  expect(file.readBytes).not.toHaveBeenCalled();
});

test.each([
  ['is truncated', TEXT.slice(0, -2)],
  ['is in Latin-1', new Uint8Array(Buffer.from(JSON.stringify(['é'.repeat(MEGABYTE)]), 'latin1'))],
])('a large file that %s is refused', async (_fault, content) => {
  await expect(parseJsonFile(createFile(content), {})).rejects.toThrow(ImportFileError);
});

test('a cancellation is not reported as invalid JSON', async () => {
  const controller = new AbortController();
  controller.abort();

  const parsing = parseJsonFile(createFile(TEXT), { signal: controller.signal });

  await expect(parsing).rejects.toThrow(JobCancelledError);
});
