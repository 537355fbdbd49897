import { createMemorySqlDriver } from '../../test/fakes/sqlDriver';
import { sql } from './sql';
import { createSqlDatabase } from './sqlDatabase';

const SELECT_VALUES = sql`SELECT value FROM item`;
const INSERT_VALUE = sql`INSERT INTO item VALUES (1)`;

let database;

beforeEach(async () => {
  database = await createSqlDatabase(await createMemorySqlDriver().open('test.sqlite'));
  await database.query(sql`CREATE TABLE item (value)`);
});

afterEach(() => database.close());

test('a query that is called during a transaction does not see its uncommitted rows', async () => {
  let pendingRows;

  const transaction = database.runTransaction(async ({ query }) => {
    await query(INSERT_VALUE);
    pendingRows = database.query(SELECT_VALUES);
    await query(SELECT_VALUES);
    throw new Error('Roll back');
  });

  await expect(transaction).rejects.toThrow('Roll back');
  expect(await pendingRows).toEqual([]);
});

test('a query does not overtake a transaction that waits for an earlier query', async () => {
  const [earlierRows, , laterRows] = await Promise.all([
    database.query(SELECT_VALUES),
    database.runTransaction(({ query }) => query(INSERT_VALUE)),
    database.query(SELECT_VALUES),
  ]);

  expect([earlierRows, laterRows]).toEqual([[], [{ value: 1 }]]);
});
