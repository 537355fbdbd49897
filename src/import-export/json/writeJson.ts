import groupBy from 'lodash/groupBy';
import isEmpty from 'lodash/isEmpty';
import memoize from 'lodash/memoize';
import { openSnapshot, type Snapshot } from '../../data/snapshot';
import type { Store } from '../../data/store';
import type { EntityType } from '../../domain/entityTypes';
import { getDefinition, type AnyRecord } from '../../domain/records';
import { JOB_BATCH_SIZE, yieldToEventLoop, type JobControl } from '../job';
import {
  ARRAY_NAMES,
  CONTENT_TYPES,
  FORMAT_VERSION,
  getChildTypes,
  type ContentType,
} from './format';
import { readOutline, type Outline } from './outline';

interface RecordToken {
  entityType: EntityType;
  rowId: number;
}

/** Literal JSON text, or a reference to the record whose fields go there. */
type Token = string | RecordToken;

function* listArrayTokens(
  outline: Outline,
  entityType: ContentType,
  parentRowId: number | null,
  depth: number,
): Generator<Token> {
  const rowIds = outline.rowIdsByParent.get(entityType)?.get(parentRowId) ?? [];
  yield `"${ARRAY_NAMES[entityType]}":[`;
  for (const [index, rowId] of rowIds.entries()) {
    yield `${index > 0 ? ',' : ''}\n${'\t'.repeat(depth)}{`;
    yield { entityType, rowId };
    for (const childType of getChildTypes(entityType)) {
      yield ',';
      yield* listArrayTokens(outline, childType, rowId, depth + 1);
    }
    yield '}';
  }
  yield ']';
}

function* listDocumentTokens(
  outline: Outline,
  databaseRowId: number,
  exportedAt: string,
): Generator<Token> {
  yield `{"formatVersion":${FORMAT_VERSION},"exportedAt":"${exportedAt}",\n"database":{`;
  yield { entityType: 'database', rowId: databaseRowId };
  yield '}';
  for (const entityType of CONTENT_TYPES) {
    yield ',\n';
    yield* listArrayTokens(outline, entityType, null, 1);
  }
  yield '\n}\n';
}

const getFieldEntries = memoize((entityType: EntityType) =>
  Object.entries(getDefinition(entityType).fields),
);

/** Returns the members of `record`'s object, without empty values or links to deleted records. */
function formatFields(entityType: EntityType, record: AnyRecord, outline: Outline): string {
  const fields: Record<string, unknown> = { id: record.id };
  for (const [name, field] of getFieldEntries(entityType)) {
    const value = record[name];
    if (typeof value === 'object' && isEmpty(value)) continue;
    const isBrokenLink =
      field.type === 'link' && !outline.rowIdsById.get(field.entityType)?.has(String(value));
    if (!isBrokenLink) fields[name] = value;
  }
  fields.createdAt = record.createdAt;
  if (record.updatedAt !== record.createdAt) fields.updatedAt = record.updatedAt;
  return JSON.stringify(fields).slice(1, -1);
}

async function formatTokens(
  snapshot: Snapshot,
  outline: Outline,
  tokens: Token[],
): Promise<string> {
  const recordTokens = tokens.filter((token) => typeof token !== 'string');
  const recordsByType = new Map<string, Map<number, AnyRecord>>();
  for (const [entityType, group] of Object.entries(groupBy(recordTokens, 'entityType')))
    recordsByType.set(
      entityType,
      await snapshot.getRecords(
        entityType as EntityType,
        group.map(({ rowId }) => rowId),
      ),
    );
  const texts = tokens.map((token) => {
    if (typeof token === 'string') return token;
    const record = recordsByType.get(token.entityType)?.get(token.rowId);
    if (!record)
      throw new Error(`The snapshot has no ${token.entityType} with rowId ${token.rowId}`);
    return formatFields(token.entityType, record, outline);
  });
  return texts.join('');
}

async function findDatabaseRowId(snapshot: Snapshot, databaseId: string): Promise<number> {
  for await (const [row] of snapshot.iterateOutline('database')) if (row) return row.rowId;
  throw new Error(`No undeleted database has id ${databaseId}`);
}

/** Yields the JSON document of one consistent snapshot of a database, in chunks. */
export async function* writeJson(
  store: Store,
  databaseId: string,
  control: JobControl = {},
): AsyncGenerator<string> {
  const snapshot = await openSnapshot(store, databaseId);
  try {
    const databaseRowId = await findDatabaseRowId(snapshot, databaseId);
    const outline = await readOutline(snapshot, control);
    let tokens: Token[] = [];
    let writtenCount = 0;
    for (const token of listDocumentTokens(
      outline,
      databaseRowId,
      store.clock.getNow().toISOString(),
    )) {
      tokens.push(token);
      if (typeof token === 'string') continue;
      writtenCount += 1;
      if (writtenCount % JOB_BATCH_SIZE !== 0) continue;
      yield await formatTokens(snapshot, outline, tokens);
      tokens = [];
      await yieldToEventLoop(control, writtenCount / (outline.recordCount + 1));
    }
    yield await formatTokens(snapshot, outline, tokens);
  } finally {
    await snapshot.close();
  }
}
