import times from 'lodash/times';
import { createReadableFile } from '../../../test/fakes/files';
import { JOB_BATCH_SIZE } from '../job';
import { MEGABYTE } from '../limits';
import { readJson } from './readJson';

/** Returns the fractions that reading an export of `organizations` reports. */
async function recordProgress(organizations) {
  const text = JSON.stringify({ formatVersion: 1, organizations });
  const onProgress = jest.fn();
  await readJson(createReadableFile('Sales.json', text), { onProgress });
  return onProgress.mock.calls.flat();
}

test('progress advances while a large file is parsed', async () => {
  const notes = 'x'.repeat(MEGABYTE / 100);

  const fractions = await recordProgress(times(101, () => ({ name: 'Northwind', notes })));

  expect(new Set(fractions).size).toBeGreaterThan(3);
});

test('progress counts nested records', async () => {
  const contacts = times(2 * JOB_BATCH_SIZE - 1, () => ({ firstName: 'Maya' }));

  const fractions = await recordProgress([{ name: 'Northwind', contacts }]);

  expect(fractions).toEqual([expect.closeTo(0.6), 1]);
});
