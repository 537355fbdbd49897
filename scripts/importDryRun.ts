// Imports a file into an empty in-memory database and prints the result as JSON.
// Usage: npm run --silent import:dry-run -- FILE --entity TYPE
import { randomUUID } from 'node:crypto';
import { parseArgs } from 'node:util';
import { isRecordType, RECORD_TYPES } from '../src/domain/entityTypes';
import { ImportFileError } from '../src/import-export/errors';
import { openStore } from '../src/data/store';
import { systemClock } from '../src/services/clock';
import { createMemorySqlDriver } from '../test/fakes/sqlDriver';
import { describeLocalFile } from './describeLocalFile';
import { runDryImport } from './runDryImport';

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { entity: { type: 'string' } },
  });
  const [filePath] = positionals;
  if (!filePath || !values.entity || !isRecordType(values.entity))
    throw new Error(`Usage: npm run import:dry-run -- FILE --entity ${RECORD_TYPES.join('|')}`);

  const file = await describeLocalFile(filePath);
  const store = await openStore({
    sqlDriver: createMemorySqlDriver(),
    clock: systemClock,
    createId: randomUUID,
  });
  try {
    console.log(JSON.stringify(await runDryImport(store, file, values.entity), null, 2));
  } finally {
    await store.close();
  }
}

main().catch((error: Error) => {
  console.error(
    [error.message, ...(error instanceof ImportFileError ? error.details : [])].join('\n'),
  );
  process.exitCode = 1;
});
