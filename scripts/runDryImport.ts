import uniq from 'lodash/uniq';
import { attachLinks } from '../src/data/links';
import { iterateRecords } from '../src/data/readRecords';
import type { Store } from '../src/data/store';
import { getContactName } from '../src/domain/entities/contact';
import type { RecordType } from '../src/domain/entityTypes';
import { getDefinition, type AnyRecord } from '../src/domain/records';
import { planJsonImport } from '../src/import-export/json/planJsonImport';
import { analyzeColumns } from '../src/import-export/mapping/analyzeColumns';
import { suggestMapping } from '../src/import-export/mapping/suggestMapping';
import type { ImportDestination } from '../src/import-export/planning/importPlan';
import { planTableImport } from '../src/import-export/planning/planTableImport';
import { readImportFile } from '../src/import-export/readers/readImportFile';
import { runImport } from '../src/import-export/runImport';
import type { ReadableFile } from '../src/services/files';

const DEFAULT_CURRENCY = 'USD';

export async function planImport(
  store: Store,
  file: ReadableFile,
  recordType: RecordType,
  destination: ImportDestination,
) {
  const source = await readImportFile(file);
  if (source.kind === 'json')
    return { plan: await planJsonImport(store, source.document, destination), questions: [] };
  const { table } = source;
  const mapping = suggestMapping(table, recordType, []);
  const { questions } = await analyzeColumns(table, mapping, []);
  const plan = await planTableImport(store, {
    table,
    mapping,
    destination,
    defaultCurrency: DEFAULT_CURRENCY,
  });
  return { plan, questions };
}

/** Returns the stored records with names in place of links, and without values from `importTime`. */
async function readRecords(
  store: Store,
  databaseId: string,
  entityType: RecordType,
  importTime: string,
) {
  const fields = Object.entries(getDefinition(entityType).fields).filter(
    ([, field]) => field.type !== 'link',
  );
  const results: Record<string, unknown>[] = [];
  for await (const page of iterateRecords(store, { entityType, databaseId })) {
    for (const { links, ...values } of await attachLinks(store, entityType, page)) {
      const record: Partial<AnyRecord> = values;
      results.push({
        ...Object.fromEntries(
          fields.map(([name]) => [name, record[name] === importTime ? null : record[name]]),
        ),
        ...(entityType !== 'organization' && {
          organizationName: links.organization?.name ?? null,
        }),
        ...(links.contact && { contactName: getContactName(links.contact) }),
      });
    }
  }
  return results;
}

/** Imports `file` into a new database with the suggested mapping. Ambiguous cells are left blank. */
export async function runDryImport(
  runningStore: Store,
  file: ReadableFile,
  recordType: RecordType,
) {
  // A fixed time lets `readRecords` tell generated timestamps from imported ones.
  const now = runningStore.clock.getNow();
  const store = { ...runningStore, clock: { ...runningStore.clock, getNow: () => now } };
  const databaseId = store.createId();
  const { plan, questions } = await planImport(store, file, recordType, {
    databaseId,
    newDatabase: { name: 'Dry run' },
  });
  await runImport(store, plan);
  const records = await readRecords(store, databaseId, recordType, now.toISOString());
  return {
    createdCount: records.length,
    errorCount: plan.skippedRows.length,
    errors: plan.skippedRows.map(({ row, reason }) => ({ row: row.rowNumber, reason })),
    ambiguousColumns: uniq(questions.map(({ header }) => header)),
    records,
  };
}
