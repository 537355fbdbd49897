import fc from 'fast-check';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';
import {
  addCustomFields,
  databaseArbitrary,
  fillDatabase,
} from '../../test/support/databaseArbitrary';
import { importFile, joinChunks, listRecords, planFile } from '../../test/support/importing';
import { addDatabase, openTestStore } from '../../test/support/testStore';
import { isRecordType } from '../domain/entityTypes';
import { getDefinition, getLinkFields } from '../domain/records';
import { CONTENT_TYPES } from './json/format';
import { writeJson } from './json/writeJson';
import { writeCsv } from './writers/writeCsv';

const RUN_OPTIONS = { seed: 6, numRuns: 12 };
const CSV_TYPES = CONTENT_TYPES.filter(isRecordType);

/** Returns every field of every record, with each link replaced by the record that it refers to. */
async function describeDatabase(database, entityTypes, ignoredFields = []) {
  const recordsById = new Map();
  const description = {};
  for (const entityType of entityTypes) {
    const records = await listRecords(database, entityType);
    const fieldNames = [...Object.keys(getDefinition(entityType).fields), 'createdAt', 'updatedAt'];
    const copies = records.map((record) => omit(pick(record, fieldNames), ignoredFields));
    records.forEach(({ id }, index) => recordsById.set(id, copies[index]));
    for (const copy of copies)
      for (const { fieldName } of getLinkFields(entityType))
        copy[fieldName] &&= recordsById.get(copy[fieldName]);
    description[entityType] = sortBy(copies, (copy) =>
      JSON.stringify([copy.createdAt, copy], (key, value) =>
        key === 'custom' ? Object.entries(value).sort() : value,
      ),
    );
  }
  return description;
}

async function checkProperty(assertProperty, options = {}) {
  const store = await openTestStore();
  const property = fc.asyncProperty(databaseArbitrary, async (records) => {
    const [source, target] = [await addDatabase(store), await addDatabase(store)];
    await fillDatabase(source, records, options);
    await assertProperty(source, target);
  });
  await fc.assert(property, { ...RUN_OPTIONS, endOnFailure: true });
}

const exportJson = ({ store, databaseId }) => joinChunks(writeJson(store, databaseId));
const exportCsv = ({ store, databaseId }, entityType) =>
  joinChunks(writeCsv(store, { entityType, databaseId }));

test('JSON export then import preserves every field and link', () =>
  checkProperty(async (source, target) => {
    await importFile(target, await exportJson(source));

    expect(await describeDatabase(target, CONTENT_TYPES)).toEqual(
      await describeDatabase(source, CONTENT_TYPES),
    );
  }));

test('importing a JSON export a second time changes nothing', () =>
  checkProperty(async (source, target) => {
    const json = await exportJson(source);
    await importFile(target, json);

    expect((await planFile(target, json)).changes).toEqual([]);
  }));

test('importing a JSON export into its own database changes nothing', () =>
  checkProperty(async (source) => {
    expect((await planFile(source, await exportJson(source))).changes).toEqual([]);
  }));

test('CSV export then import preserves every field and link of each record type', () =>
  checkProperty(
    async (source, target) => {
      await addCustomFields(target);

      for (const entityType of CSV_TYPES)
        await importFile(target, await exportCsv(source, entityType), entityType);

      // An imported record's `externalId` is its id in the file.
      expect(await describeDatabase(target, CSV_TYPES, ['externalId'])).toEqual(
        await describeDatabase(source, CSV_TYPES, ['externalId']),
      );
    },
    { hasOwners: true },
  ));

test('importing a CSV export into its own database changes nothing', () =>
  checkProperty(async (source) => {
    for (const entityType of CSV_TYPES)
      expect(
        (await planFile(source, await exportCsv(source, entityType), entityType)).changes,
      ).toEqual([]);
  }));
