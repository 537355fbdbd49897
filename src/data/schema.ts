import mapValues from 'lodash/mapValues';
import type { RxJsonSchema } from 'rxdb/plugins/core';
import { ENTITY_TYPES, type EntityType } from '../domain/entityTypes';
import { getDefinition, type AnyRecord } from '../domain/records';
import type { Selector } from '../storage/compileQuery';
import {
  buildDocumentTableDdl,
  buildIndexDdl,
  buildStatisticsSql,
  LOAD_STATISTICS_SQL,
} from '../storage/documentTable';
import { buildSearchIndexDdl } from '../storage/searchIndex';
import { sql } from '../storage/sql';
import type { SqlDatabase } from '../storage/sqlDatabase';
import { METADATA_DDL } from './metadata';
import { OPEN_COUNTS_DDL } from './openCountsTable';
import { OUTBOX_DDL } from './outbox';
import { PIPELINE_TOTALS_DDL } from './pipelineTotalsTable';
import { RECORD_COUNTS_DDL } from './recordCounts';

/** The format of the SQLite file, stored as its `user_version`. */
const FORMAT_VERSION = 1;

const UNDELETED = { _deleted: false, deletedAt: null };
const SOFT_DELETED = { _deleted: false, deletedAt: { $ne: null } };

/** Fields that most records leave empty, and that no list filters by emptiness. */
const SPARSE_FIELDS = ['opportunityId', 'caseId', 'assetId', 'followUpIntervalDays'];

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

/**
 * Returns the paths of each index on undeleted records. The choice fields trail every index, so
 * that a filter on one reads no document, whatever the sort.
 */
export function getIndexes(entityType: EntityType): string[][] {
  const { fields, indexes } = getDefinition(entityType);
  const choicePaths = Object.keys(fields).filter((name) => fields[name]?.type === 'choice');
  return indexes.map((paths) => [...new Set(['databaseId', ...paths, 'id', ...choicePaths])]);
}

/** Returns the field that a record must have a value for to be in the index on `paths`, if any. */
export function getSparsePath([, leadingPath = '']: string[]): string | null {
  return SPARSE_FIELDS.includes(leadingPath) ? leadingPath : null;
}

function getIndexSelector(paths: string[]): Selector {
  const sparsePath = getSparsePath(paths);
  return sparsePath ? { ...UNDELETED, [sparsePath]: { $ne: null } } : UNDELETED;
}

/**
 * Tells the planner that a link selects few records and a database many. Otherwise it reads a
 * related list by walking the whole index of the sort.
 */
function estimateRowCounts(entityType: EntityType, paths: string[]): number[] {
  const { fields } = getDefinition(entityType);
  let rowCount = 1_000_000;
  const rowCounts = [rowCount];
  for (const path of paths) {
    if (path === 'databaseId') rowCount = 20_000;
    else if (path === 'id') rowCount = 1;
    else if (fields[path]?.type === 'link') rowCount = 10;
    else rowCount = Math.ceil(rowCount / 4);
    rowCounts.push(rowCount);
  }
  return rowCounts;
}

function buildEntityDdl(entityType: EntityType): string {
  return [
    buildDocumentTableDdl(entityType),
    ...getIndexes(entityType).flatMap((paths) => [
      buildIndexDdl(entityType, paths, getIndexSelector(paths)),
      buildStatisticsSql(entityType, paths, estimateRowCounts(entityType, paths)),
    ]),
    buildIndexDdl(entityType, ['deletedAt', 'deletionBatchId', 'databaseId'], SOFT_DELETED),
    isSearchable(entityType) ? buildSearchIndexDdl(entityType) : '',
  ].join('\n');
}

/** Creates the tables of a new file. Throws `NewerFormatError` for a file from a later release. */
export async function prepareSchema(database: SqlDatabase): Promise<void> {
  const [row] = await database.query<{ user_version: number }>(sql`PRAGMA user_version`);
  const formatVersion = row?.user_version ?? 0;
  if (formatVersion === FORMAT_VERSION) return;
  if (formatVersion > FORMAT_VERSION) throw new NewerFormatError(formatVersion);
  const statements = [
    LOAD_STATISTICS_SQL,
    ...ENTITY_TYPES.map(buildEntityDdl),
    LOAD_STATISTICS_SQL,
    METADATA_DDL,
    OUTBOX_DDL,
    PIPELINE_TOTALS_DDL,
    OPEN_COUNTS_DDL,
    RECORD_COUNTS_DDL,
    `PRAGMA user_version = ${FORMAT_VERSION};`,
  ];
  await database.runTransaction((transaction) => transaction.execute(statements.join('\n')));
}
