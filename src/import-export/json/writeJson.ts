import groupBy from 'lodash/groupBy';
import isEmpty from 'lodash/isEmpty';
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
  LINKED_TYPES,
  PARENT_TYPES,
  type ContentType,
} from './format';

/** The nesting of a whole database, without its content. */
interface Outline {
  /** Row ids by type, then by parent id. The key null holds the top-level records. */
  rowIdsByParent: Map<ContentType, Map<string | null, number[]>>;
  /** The id of each record that another record can link to, by type and row id. */
  idsByRowId: Map<EntityType, Map<number, string>>;
  linkTargetIds: Set<string>;
  recordCount: number;
}

interface RecordToken {
  entityType: EntityType;
  rowId: number;
}

/** Literal JSON text, or the position of a record's fields. */
type Token = string | RecordToken;

async function readOutline(snapshot: Snapshot, control: JobControl): Promise<Outline> {
  const outline: Outline = {
    rowIdsByParent: new Map(),
    idsByRowId: new Map(),
    linkTargetIds: new Set(),
    recordCount: 0,
  };
  for (const entityType of CONTENT_TYPES) {
    const rowIdsByParent = new Map<string | null, number[]>();
    const idsByRowId = new Map<number, string>();
    const parentType = PARENT_TYPES[entityType];
    for await (const rows of snapshot.iterateOutline(entityType, parentType && `${parentType}Id`)) {
      for (const { rowId, id, parentId } of rows) {
        const parentKey =
          parentId !== null && outline.linkTargetIds.has(parentId) ? parentId : null;
        const siblingRowIds = rowIdsByParent.get(parentKey) ?? [];
        siblingRowIds.push(rowId);
        rowIdsByParent.set(parentKey, siblingRowIds);
        if (!LINKED_TYPES.has(entityType)) continue;
        idsByRowId.set(rowId, id);
        outline.linkTargetIds.add(id);
      }
      outline.recordCount += rows.length;
      await yieldToEventLoop(control);
    }
    outline.rowIdsByParent.set(entityType, rowIdsByParent);
    outline.idsByRowId.set(entityType, idsByRowId);
  }
  return outline;
}

function* listArrayTokens(
  outline: Outline,
  entityType: ContentType,
  parentId: string | null,
  depth: number,
): Generator<Token> {
  const rowIds = outline.rowIdsByParent.get(entityType)?.get(parentId) ?? [];
  yield `"${ARRAY_NAMES[entityType]}":[`;
  for (const [position, rowId] of rowIds.entries()) {
    yield `${position > 0 ? ',' : ''}\n${'\t'.repeat(depth)}{`;
    yield { entityType, rowId };
    for (const childType of getChildTypes(entityType)) {
      yield ',';
      yield* listArrayTokens(
        outline,
        childType,
        outline.idsByRowId.get(entityType)?.get(rowId) ?? '',
        depth + 1,
      );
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

/** Returns the members of `record`'s object, without empty values or links to deleted records. */
function formatFields(entityType: EntityType, record: AnyRecord, outline: Outline): string {
  const fields: Record<string, unknown> = { id: record.id };
  for (const [name, field] of Object.entries(getDefinition(entityType).fields)) {
    const value = record[name];
    const isBrokenLink = field.type === 'link' && !outline.linkTargetIds.has(String(value));
    if (!isBrokenLink && !(typeof value === 'object' && isEmpty(value))) fields[name] = value;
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
