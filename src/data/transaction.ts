import { createRevision, now as getWriteTime } from 'rxdb/plugins/core';
import type { EntityType } from '../domain/entityTypes';
import { getUntypedDefinition, type AnyRecord } from '../domain/records';
import { createSearchDocument, hasSameSearchValues } from '../domain/searchDocument';
import { putDocuments } from '../storage/documentTable';
import { deleteSearchEntries, putSearchEntries, type SearchEntry } from '../storage/searchIndex';
import type { SqlExecutor, SqlTransaction } from '../storage/sqlDatabase';
import type { DocumentEvent, StoredDocument } from '../storage/sqliteStorageInstance';
import { getFacets } from './facets';
import { addToRecordCount } from './recordCounts';
import { isSearchable } from './schema';
import type { Store } from './store';

/** Bounds the memory of a bulk write. One event is enough to re-run a collection's live queries. */
const MAX_EVENTS_PER_COLLECTION = 100;

export interface RecordWrite {
  /** The version to store. With `_deleted: true` it is a tombstone, and needs only its metadata. */
  record: AnyRecord;
  /** The stored version, as read in the same transaction. */
  previous: AnyRecord | null;
}

/** What read functions need. Both a `Store` and a `Transaction` are readers. */
export interface Reader {
  sql: SqlExecutor;
}

export interface Transaction extends Reader {
  sql: SqlTransaction;
  /** The time at which the transaction began. */
  now: Date;
  createId(): string;
  /**
   * Stores records with their derived fields, search entries and counts. It stamps no field and
   * adds nothing to the outbox: a user's edit goes through `applyChanges`.
   */
  writeRecords(entityType: EntityType, writes: readonly RecordWrite[]): Promise<void>;
}

function isVisible(record: AnyRecord): boolean {
  return record.deletedAt === null && !record._deleted;
}

async function updateSearchIndex(
  executor: SqlExecutor,
  entityType: EntityType,
  writes: readonly RecordWrite[],
): Promise<void> {
  const entries: SearchEntry[] = [];
  const removedIds: string[] = [];
  for (const { record, previous } of writes) {
    const wasVisible = previous !== null && isVisible(previous);
    if (isVisible(record)) {
      if (wasVisible && hasSameSearchValues(entityType, record, previous)) continue;
      const { title, body } = createSearchDocument(entityType, record);
      const facets = getFacets(record);
      entries.push({ id: record.id, scope: record.databaseId, title, body, facets });
    } else if (wasVisible) removedIds.push(record.id);
  }
  await putSearchEntries(executor, entityType, entries);
  await deleteSearchEntries(executor, entityType, removedIds);
}

async function updateRecordCounts(
  executor: SqlExecutor,
  entityType: EntityType,
  writes: readonly RecordWrite[],
): Promise<void> {
  const differences = new Map<string, number>();
  function addDifference(record: AnyRecord | null, difference: number) {
    if (record && isVisible(record))
      differences.set(record.databaseId, (differences.get(record.databaseId) ?? 0) + difference);
  }
  for (const { record, previous } of writes) {
    addDifference(record, 1);
    addDifference(previous, -1);
  }
  for (const [databaseId, difference] of differences)
    await addToRecordCount(executor, entityType, databaseId, difference);
}

function createEvent(
  store: Store,
  entityType: EntityType,
  { record, previous }: RecordWrite,
): DocumentEvent {
  const previousDocumentData = (previous ?? undefined) as StoredDocument | undefined;
  const isTombstone = record._deleted === true;
  const derivedFields = isTombstone ? {} : getUntypedDefinition(entityType).deriveFields(record);
  // SQLite scans a document's keys in order, so those that the indexes read come first.
  const leadingFields = {
    _deleted: isTombstone,
    deletedAt: record.deletedAt,
    databaseId: record.databaseId,
    id: record.id,
  };
  const documentData: StoredDocument = {
    _attachments: {},
    ...leadingFields,
    ...derivedFields,
    ...record,
    ...derivedFields,
    _deleted: isTombstone,
    _rev: createRevision(store.revisionToken, previousDocumentData),
    _meta: { lwt: getWriteTime() },
  };
  const writeOperation = previous ? 'UPDATE' : 'INSERT';
  return {
    operation: isTombstone ? 'DELETE' : writeOperation,
    documentId: record.id,
    documentData,
    previousDocumentData,
  };
}

/**
 * Runs `work` in one SQLite transaction, and notifies live queries after the commit. Inside `work`,
 * pass `transaction` to read functions: a read on `store` would deadlock.
 */
export function runTransaction<Result>(
  store: Store,
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return store.sql.runTransaction((sql) => {
    const eventsByType = new Map<EntityType, DocumentEvent[]>();

    async function writeRecords(
      entityType: EntityType,
      writes: readonly RecordWrite[],
    ): Promise<void> {
      if (writes.length === 0) return;
      const events = writes.map((write) => createEvent(store, entityType, write));
      await putDocuments(
        sql,
        entityType,
        events.map((event) => event.documentData),
      );
      if (isSearchable(entityType)) await updateSearchIndex(sql, entityType, writes);
      await updateRecordCounts(sql, entityType, writes);
      eventsByType.set(
        entityType,
        (eventsByType.get(entityType) ?? []).concat(events).slice(-MAX_EVENTS_PER_COLLECTION),
      );
    }

    sql.onCommit(() => {
      for (const [entityType, events] of eventsByType) store.storage.emitEvents(entityType, events);
      if (eventsByType.size > 0) store.commits.next(new Set(eventsByType.keys()));
    });
    return work({ sql, now: store.clock.getNow(), createId: store.createId, writeRecords });
  });
}
