import { openDatabaseAsync } from 'expo-sqlite';
import { deviceSqlDriver, MAX_CACHED_STATEMENT_COUNT } from './sqlDriver';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const FAILING_SQL = 'INSERT INTO full';

/** Opens a connection whose statements return their parameters as rows. */
async function openConnection() {
  const openStatements = new Set();
  const database = {
    prepareAsync: jest.fn(async (text) => {
      const statement = {
        text,
        async executeAsync(parameters) {
          if (text === FAILING_SQL) throw new Error('database or disk is full');
          return { getAllAsync: async () => parameters };
        },
        finalizeAsync: async () => void openStatements.delete(statement),
      };
      openStatements.add(statement);
      return statement;
    }),
    async closeAsync() {
      if (openStatements.size > 0) throw new Error('unable to close due to unfinalized statements');
    },
  };
  openDatabaseAsync.mockResolvedValue(database);
  const getOpenTexts = () => [...openStatements].map((statement) => statement.text);
  return { connection: await deviceSqlDriver.open('test.sqlite'), database, getOpenTexts };
}

test('a repeated statement is prepared once and takes new parameters', async () => {
  const { connection, database } = await openConnection();

  await connection.query('SELECT ?', [1]);

  expect(await connection.query('SELECT ?', [2])).toEqual([2]);
  expect(database.prepareAsync).toHaveBeenCalledTimes(1);
});

test('a full cache finalizes the least recently used statement', async () => {
  const { connection, getOpenTexts } = await openConnection();
  for (let index = 0; index < MAX_CACHED_STATEMENT_COUNT; index += 1)
    await connection.query(`SELECT ${index}`, []);
  await connection.query('SELECT 0', []);

  await connection.query('SELECT NULL', []);

  expect(getOpenTexts()).toHaveLength(MAX_CACHED_STATEMENT_COUNT);
  expect(getOpenTexts()).not.toContain('SELECT 1');
});

test('a failed statement rejects and is finalized', async () => {
  const { connection, getOpenTexts } = await openConnection();

  await expect(connection.query(FAILING_SQL, [])).rejects.toThrow('disk is full');

  expect(getOpenTexts()).toEqual([]);
});

test('closing finalizes every statement, also after concurrent runs of one text', async () => {
  const { connection, getOpenTexts } = await openConnection();
  await Promise.all([connection.query('SELECT ?', [1]), connection.query('SELECT ?', [2])]);

  await connection.close();

  expect(getOpenTexts()).toEqual([]);
});
