import mapValues from 'lodash/mapValues';
import type { RxJsonSchema } from 'rxdb/plugins/core';
import { ENTITY_TYPES, type EntityType } from '../domain/entityTypes';
import { getDefinition, type AnyRecord } from '../domain/records';
import { buildDocumentTableDdl } from '../storage/documentTable';
import { buildSearchIndexDdl } from '../storage/searchIndex';
import { sql } from '../storage/sql';
import type { SqlDatabase } from '../storage/sqlDatabase';
import { METADATA_DDL } from './metadata';
import { OUTBOX_DDL } from './outbox';

/** The format of the SQLite file, stored as its `user_version`. */
const FORMAT_VERSION = 1;

/** Every list filters on these fields, so each index starts with them. */
const INDEX_PREFIX = ['_deleted', 'databaseId', 'deletedAt'];

export class NewerFormatError extends Error {
  constructor(formatVersion: number) {
    super(
      `The file has format version ${formatVersion}; the maximum supported is ${FORMAT_VERSION}`,
    );
  }
}

export function isSearchable(entityType: EntityType): boolean {
  return getDefinition(entityType).titleFields.length > 0;
}

/** Returns the RxDB schema of `entityType`. zod validates the values, so it only names them. */
export function createRxSchema(entityType: EntityType): RxJsonSchema<AnyRecord> {
  const properties = mapValues(getDefinition(entityType).fields, () => ({}));
  return {
    version: 0,
    type: 'object',
    primaryKey: 'id',
    properties: { ...properties, id: { type: 'string', maxLength: 36 } },
  } as RxJsonSchema<AnyRecord>;
}

function buildEntityDdl(entityType: EntityType): string {
  const indexes = getDefinition(entityType).indexes.map((paths) => [
    ...INDEX_PREFIX,
    ...paths,
    'id',
  ]);
  return (
    buildDocumentTableDdl(entityType, indexes) +
    (isSearchable(entityType) ? buildSearchIndexDdl(entityType) : '')
  );
}

/** Creates the tables of a new file. Throws `NewerFormatError` for a file from a later release. */
export async function prepareSchema(database: SqlDatabase): Promise<void> {
  const [row] = await database.query<{ user_version: number }>(sql`PRAGMA user_version`);
  const formatVersion = row?.user_version ?? 0;
  if (formatVersion === FORMAT_VERSION) return;
  if (formatVersion > FORMAT_VERSION) throw new NewerFormatError(formatVersion);
  const statements = [
    ...ENTITY_TYPES.map(buildEntityDdl),
    METADATA_DDL,
    OUTBOX_DDL,
    `PRAGMA user_version = ${FORMAT_VERSION};`,
  ];
  await database.runTransaction((transaction) => transaction.execute(statements.join('\n')));
}
