import { openDatabaseAsync } from 'expo-sqlite';
import { deviceSqlDriver } from './sqlDriver';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

test('a query binds its parameters and returns the rows', async () => {
  const getAllAsync = jest.fn(async () => [{ id: 'a' }]);
  openDatabaseAsync.mockResolvedValue({ getAllAsync });
  const connection = await deviceSqlDriver.open('crm.sqlite');

  const rows = await connection.query('SELECT ?', ['a']);

  expect(getAllAsync).toHaveBeenCalledWith('SELECT ?', ['a']);
  expect(rows).toEqual([{ id: 'a' }]);
});

test("each open gets its own connection, which leaves FTS5's statements to FTS5", async () => {
  await deviceSqlDriver.open('crm.sqlite');

  expect(openDatabaseAsync).toHaveBeenCalledWith('crm.sqlite', {
    useNewConnection: true,
    finalizeUnusedStatementsBeforeClosing: false,
  });
});
