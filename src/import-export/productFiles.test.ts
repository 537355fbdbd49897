import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { runDryImport } from '../../scripts/runDryImport';
import { createReadableFile } from '../../test/fakes/files';
import { importFile, planFile } from '../../test/support/importing';
import { openTestDatabase, openTestStore } from '../../test/support/testStore';
import { suggestRecordType } from './mapping/suggestMapping';
import { readImportFile } from './readers/readImportFile';

/** Invented files in the shapes that other products export. The expected values are model-labelled. */
const DIRECTORY = path.join(__dirname, '../../test/fixtures/import-cases');
const cases = readdirSync(DIRECTORY)
  .filter((name) => /\.(csv|txt|vcf)$/.test(name))
  .map((name) => ({
    name,
    bytes: new Uint8Array(readFileSync(path.join(DIRECTORY, name))),
    expected: JSON.parse(
      readFileSync(path.join(DIRECTORY, name.replace(/\w+$/, 'expected.json')), 'utf8'),
    ),
  }));

const collectText = (value) =>
  value && typeof value === 'object'
    ? Object.values(value).map(collectText).join('\n')
    : String(value);
const runCase = async ({ name, bytes, expected }) =>
  runDryImport(await openTestStore(), createReadableFile(name, bytes), expected.entityType);

test.each(cases.filter(({ expected }) => expected.records))(
  '$name imports its records',
  async (testCase) => {
    const { createdCount, errorCount, records } = testCase.expected;

    const result = await runCase(testCase);

    expect(result).toMatchObject({ createdCount, errorCount, ambiguousColumns: [] });
    records.forEach(({ containsText = [], amount, ...fields }, index) => {
      expect(result.records[index]).toMatchObject({
        ...fields,
        ...(amount && { amount: String(Number(amount)) }),
      });
      for (const text of containsText) expect(collectText(result.records[index])).toContain(text);
    });
  },
);

test.each(cases.filter(({ expected }) => expected.ambiguousColumn))(
  '$name raises a question',
  async (testCase) => {
    expect((await runCase(testCase)).ambiguousColumns).toEqual([testCase.expected.ambiguousColumn]);
  },
);

test.each(cases)('$name changes nothing when imported again', async ({ bytes, expected }) => {
  const database = await openTestDatabase();
  await importFile(database, bytes, expected.entityType);

  expect((await planFile(database, bytes, expected.entityType)).changes).toEqual([]);
});

test.each(cases)('the headers of $name show its record type', async ({ bytes, expected }) => {
  const { table } = await readImportFile(createReadableFile('export', bytes));

  expect(suggestRecordType(table, 'export')).toBe(expected.entityType);
});
