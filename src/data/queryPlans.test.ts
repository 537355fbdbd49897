import { createMemorySqlDriver } from '../../test/fakes/sqlDriver';
import { createRecordGenerator, scaleRecordCounts } from '../../test/support/generateRecords';
import { getListSelectors, getRelatedFilters } from '../../test/support/listQueries';
import { openTestDatabase } from '../../test/support/testStore';
import { ENTITY_TYPES, RECORD_TYPES } from '../domain/entityTypes';
import { getDefinition, getLinkFields } from '../domain/records';
import { buildTableSql } from '../storage/documentTable';
import { sql } from '../storage/sql';
import { commitChanges } from './commitChanges';
import { planDeletion } from './deletion';
import { countRecords, findRecordIds, findRecords } from './readRecords';

const COPY_COUNT = 99;
const sqlDriver = createMemorySqlDriver();
let databaseId;

/** Generates a hundredth of the large size and copies it in SQL, which is far quicker. */
beforeAll(async () => {
  const { store, ...database } = await openTestDatabase({ sqlDriver });
  databaseId = database.databaseId;
  const generator = createRecordGenerator(1, databaseId, scaleRecordCounts(0.1));
  await commitChanges(store, generator.generateDatabase());
  for (const table of RECORD_TYPES.map(buildTableSql)) {
    await store.sql.query(sql`
      WITH RECURSIVE copy (number) AS (SELECT 1 UNION ALL SELECT number + 1 FROM copy LIMIT ${COPY_COUNT})
      INSERT INTO ${table} (id, data)
      SELECT id || number, jsonb_set(data, '$.id', id || number) FROM ${table} CROSS JOIN copy`);
  }
}, 300_000);

/** Returns the query plan steps of the statements that `read` runs. */
async function getPlanSteps(read) {
  const { store } = await openTestDatabase({ sqlDriver });
  const steps = [];
  async function query(statement) {
    const plan = await store.sql.query(sql`EXPLAIN QUERY PLAN ${statement}`);
    steps.push(...plan.map((step) => step.detail));
    return [];
  }
  await read({ sql: { query } });
  return steps.filter((step) => /\brecord\b|ORDER BY/.test(step));
}

test('the database has 50,000 contacts and 200,000 history entries', async () => {
  const { store } = await openTestDatabase({ sqlDriver });

  expect(await findRecordIds(store, { entityType: 'contact', databaseId })).toHaveLength(50_000);
  expect(await findRecordIds(store, { entityType: 'history', databaseId })).toHaveLength(200_000);
});

describe.each(ENTITY_TYPES.filter((entityType) => entityType !== 'database'))(
  '%s',
  (entityType) => {
    const { sorts } = getDefinition(entityType);

    async function readList(reader, filter) {
      await countRecords(reader, filter);
      for (const sort of getDefinition(filter.entityType).sorts)
        await findRecords(reader, { ...filter, sort, limit: 50 });
    }

    test('no list scans the table, with any sort and filter', async () => {
      const steps = await getPlanSteps(async (reader) => {
        for (const selector of getListSelectors(entityType))
          await readList(reader, { entityType, databaseId, selector });
      });

      expect(steps).toContainEqual(expect.stringMatching(/^SEARCH/));
      expect(steps.filter((step) => step.startsWith('SCAN'))).toEqual([]);
    });

    test.each(sorts)('the unfiltered list by $key needs no sorting step', async (sort) => {
      const [selector] = getListSelectors(entityType);

      const steps = await getPlanSteps((reader) =>
        findRecords(reader, { entityType, databaseId, selector, sort, limit: 50 }),
      );

      expect(steps).toEqual([expect.stringMatching(/^SEARCH/)]);
    });

    for (const link of getLinkFields(entityType)) {
      const linkIndexSearch = expect.stringContaining(`:databaseId,${link.fieldName},`);

      test(`the list by ${link.fieldName} uses the index of that link, with any sort`, async () => {
        const reference = { entityType: link.entityType, databaseId, id: 'a' };
        const filter = getRelatedFilters(reference).find((item) => item.entityType === entityType);

        const steps = await getPlanSteps((reader) => readList(reader, filter));

        const tableSteps = steps.filter((step) => !step.includes('ORDER BY'));
        expect(tableSteps).toEqual(Array(sorts.length + 1).fill(linkIndexSearch));
      });

      test(`a cascade by ${link.fieldName} uses the index of that link`, async () => {
        const request = {
          entityType: link.entityType,
          databaseId,
          ids: ['a', 'b'],
          includeRelated: true,
        };

        const steps = await getPlanSteps((reader) => planDeletion(reader, request));

        expect(steps.filter((step) => step.includes(` ${entityType}:`))).toEqual([linkIndexSearch]);
      });
    }
  },
);
