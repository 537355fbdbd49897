import { openTestDatabase } from '../../../../test/support/testStore';
import { findRecords } from '../../../data/readRecords';
import { opportunityDefinition } from '../../../domain/entities/opportunity';
import { sql } from '../../../storage/sql';
import { SORT_BY_CLOSED_AT } from '../sorts';

async function getPlanSteps(stage, sort) {
  const { store, databaseId } = await openTestDatabase();
  let steps;
  async function query(statement) {
    steps = await store.sql.query(sql`EXPLAIN QUERY PLAN ${statement}`);
    return [];
  }
  await findRecords(
    { sql: { query } },
    { entityType: 'opportunity', databaseId, selector: { stage }, sort, limit: 50 },
  );
  return steps.map((step) => step.detail);
}

test.each([
  ['proposal', opportunityDefinition.sorts[0]],
  ['won', SORT_BY_CLOSED_AT],
])('a page of the %s column is read in order from an index of the stage', async (stage, sort) => {
  expect(await getPlanSteps(stage, sort)).toEqual([
    expect.stringContaining(`,stage,${sort.fields[0]},`),
  ]);
});
