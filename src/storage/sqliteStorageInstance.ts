import {
  categorizeBulkWriteRows,
  randomToken,
  type BulkWriteRow,
  type EventBulk,
  type PreparedQuery,
  type RxDocumentData,
  type RxStorageChangeEvent,
  type RxStorageInstance,
  type RxStorageInstanceCreationParams,
} from 'rxdb/plugins/core';
import { Subject } from 'rxjs';
import { compilePage, compileSelector, type Selector, type Sort } from './compileQuery';
import { buildTableSql, getDocumentsById, putDocuments, selectDocuments } from './documentTable';
import { sql, type SqlFragment } from './sql';
import type { SqlDatabase } from './sqlDatabase';

export type Document = { id: string };
export type StoredDocument = RxDocumentData<Document>;
export type DocumentEvent = RxStorageChangeEvent<Document>;

/** One RxDB collection in the SQLite table of the same name. The table must exist. */
export class SqliteStorageInstance implements RxStorageInstance<Document, object, object> {
  readonly databaseName;
  readonly collectionName;
  readonly schema;
  readonly options;
  readonly internals = {};
  private readonly database: SqlDatabase;
  private readonly eventBulks = new Subject<EventBulk<DocumentEvent, unknown>>();

  constructor(
    database: SqlDatabase,
    parameters: RxStorageInstanceCreationParams<Document, object>,
  ) {
    this.database = database;
    this.databaseName = parameters.databaseName;
    this.collectionName = parameters.collectionName;
    this.schema = parameters.schema;
    this.options = parameters.options;
  }

  /** Tells RxDB about committed writes, so that its live queries run again. */
  emitEvents(events: DocumentEvent[], context: string): void {
    if (events.length > 0)
      this.eventBulks.next({ id: randomToken(), events, checkpoint: null, context });
  }

  bulkWrite(rows: BulkWriteRow<Document>[], context: string) {
    return this.database.runTransaction(async (transaction) => {
      const ids = rows.map((row) => row.document.id);
      const existing = await getDocumentsById<StoredDocument>(
        transaction,
        this.collectionName,
        ids,
      );
      const existingById = new Map(existing.map((document) => [document.id, document]));
      const categorized = categorizeBulkWriteRows<Document>(
        this,
        'id',
        existingById,
        rows,
        context,
      );
      const acceptedRows = [...categorized.bulkInsertDocs, ...categorized.bulkUpdateDocs];
      await putDocuments(
        transaction,
        this.collectionName,
        acceptedRows.map((row) => row.document),
      );
      transaction.onCommit(() => this.emitEvents(categorized.eventBulk.events, context));
      return { error: categorized.errors };
    });
  }

  async findDocumentsById(ids: string[], withDeleted: boolean) {
    const documents = await getDocumentsById<StoredDocument>(
      this.database,
      this.collectionName,
      ids,
    );
    return documents.filter((document) => withDeleted || !document._deleted);
  }

  async query({ query }: PreparedQuery<Document>) {
    const page = compilePage(query.sort as Sort, query.limit, query.skip);
    return {
      documents: await selectDocuments<StoredDocument>(
        this.database,
        sql`${this.buildSource(query)} ${page}`,
      ),
    };
  }

  async count({ query }: PreparedQuery<Document>) {
    const [row] = await this.database.query<{ count: number }>(
      sql`SELECT count(*) AS count ${this.buildSource(query)}`,
    );
    return { count: row?.count ?? 0, mode: 'fast' as const };
  }

  getAttachmentData(documentId: string): Promise<Blob> {
    return Promise.reject(new Error(`Attachments are not supported (documentId: ${documentId})`));
  }

  changeStream() {
    return this.eventBulks.asObservable();
  }

  /** Removes nothing: a document with `_deleted` set is a tombstone that sync needs. */
  cleanup() {
    return Promise.resolve(true);
  }

  async remove() {
    await this.database.query(sql`DELETE FROM ${buildTableSql(this.collectionName)}`);
    await this.close();
  }

  close() {
    this.eventBulks.complete();
    return Promise.resolve();
  }

  private buildSource(query: PreparedQuery<Document>['query']): SqlFragment {
    return sql`FROM ${buildTableSql(this.collectionName)} WHERE ${compileSelector(query.selector as Selector)}`;
  }
}
