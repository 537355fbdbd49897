import { iterateRecords } from '../../src/data/readRecords';
import type { EntityType, RecordType } from '../../src/domain/entityTypes';
import { planJsonImport } from '../../src/import-export/json/planJsonImport';
import { analyzeColumns } from '../../src/import-export/mapping/analyzeColumns';
import { suggestMapping } from '../../src/import-export/mapping/suggestMapping';
import {
  findCustomFields,
  planTableImport,
} from '../../src/import-export/planning/planTableImport';
import { readImportFile } from '../../src/import-export/readers/readImportFile';
import { runImport } from '../../src/import-export/runImport';
import { createReadableFile } from '../fakes/files';
import type { DatabaseFixture } from './testStore';

export async function joinChunks(chunks: AsyncIterable<string>) {
  let text = '';
  for await (const chunk of chunks) text += chunk;
  return text;
}

/** Returns the undeleted records of `entityType` in insertion order. */
export async function listRecords<Type extends EntityType>(
  { store, databaseId }: DatabaseFixture,
  entityType: Type,
) {
  const records = [];
  for await (const page of iterateRecords(store, { entityType, databaseId })) records.push(...page);
  return records;
}

/** Plans the import of a file with the suggested mapping. `answer` answers every question. */
export async function planFile(
  { store, databaseId }: DatabaseFixture,
  content: string | Uint8Array,
  recordType: RecordType = 'contact',
  { answer = undefined, usesEmailAsName = false } = {},
) {
  const source = await readImportFile(createReadableFile('file', content));
  const destination = { databaseId };
  if (source.kind === 'json')
    return { ...(await planJsonImport(store, source.document, destination)), questions: [] };
  const { table } = source;
  const customFields = await findCustomFields(store, databaseId, recordType);
  const suggestedMapping = suggestMapping(table, recordType, customFields);
  const { questions } = await analyzeColumns(table, suggestedMapping, customFields);
  const answers = Object.fromEntries(questions.map(({ id }) => [id, answer]));
  const mapping = { ...suggestedMapping, answers, usesEmailAsName };
  return {
    ...(await planTableImport(store, { table, mapping, destination, defaultCurrency: 'USD' })),
    questions,
  };
}

export async function importFile(...parameters: Parameters<typeof planFile>) {
  const plan = await planFile(...parameters);
  return { ...plan, completedImport: await runImport(parameters[0].store, plan) };
}
