import { openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite';
import { Database } from 'node-sqlite3-wasm';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { openKeyValueBackend } from './keyValueBackend';

jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn() }));

const DRAFT_TEXT = 'Confidential price list. ';

let filePath: string;
let database: Database;

beforeEach(() => {
  filePath = path.join(mkdtempSync(path.join(tmpdir(), 'key-value-')), 'test.sqlite');
  database = new Database(filePath);
  jest.mocked(openDatabaseSync).mockReturnValue({
    execSync: database.exec.bind(database),
    getFirstSync: database.get.bind(database),
    runSync: database.run.bind(database),
  } as unknown as SQLiteDatabase);
});

afterEach(() => {
  database.close();
  rmSync(path.dirname(filePath), { recursive: true });
});

test('an unknown key has no value', () => {
  expect(openKeyValueBackend().getItem('draft')).toBeNull();
});

test('the last value of a key is read after a relaunch', () => {
  const backend = openKeyValueBackend();
  backend.setItem('draft', 'first');
  backend.setItem('draft', 'second');

  expect(openKeyValueBackend().getItem('draft')).toBe('second');
});

test('a removed value leaves no text in the file', () => {
  const backend = openKeyValueBackend();
  backend.setItem('draft', DRAFT_TEXT.repeat(1000));

  backend.removeItem('draft');

  expect(readFileSync(filePath).includes(DRAFT_TEXT)).toBe(false);
});

test('a replaced value leaves no text in the file', () => {
  const backend = openKeyValueBackend();
  backend.setItem('draft', DRAFT_TEXT.repeat(1000));

  backend.setItem('draft', 'short');

  expect(readFileSync(filePath).includes(DRAFT_TEXT)).toBe(false);
});
