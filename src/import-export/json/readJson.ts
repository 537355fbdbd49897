import isPlainObject from 'lodash/isPlainObject';
import sumBy from 'lodash/sumBy';
import { z } from 'zod';
import { databaseDefinition } from '../../domain/entities/database';
import { instantSchema } from '../../domain/fields';
import { getUntypedDefinition } from '../../domain/records';
import type { ReadableFile } from '../../services/files';
import { ImportFileError, quoteValue } from '../errors';
import { createPhaseControl, JOB_BATCH_SIZE, yieldToEventLoop, type JobControl } from '../job';
import {
  ARRAY_NAMES,
  CONTENT_TYPES,
  FORMAT_VERSION,
  getChildTypes,
  type ContentType,
} from './format';
import { parseJsonFile } from './parseJsonFile';

type JsonObject = Record<string, unknown>;

/** A validated record as the file has it: with the file's ids, and only the fields that it states. */
export type JsonRecord = JsonObject & {
  id?: string;
  createdAt?: string;
  updatedAt?: string;
  /** Stands in for a missing `id` in the links of nested records. */
  path?: string;
};

export interface JsonDocument {
  database: { name?: string; color?: string };
  records: Record<ContentType, JsonRecord[]>;
}

interface Traversal {
  records: JsonDocument['records'];
  ids: Record<ContentType, Set<string>>;
  errors: string[];
  visitedCount: number;
  totalCount: number;
  control: JobControl;
}

const MAX_ERROR_COUNT = 20;
/** The share of the progress that parsing takes. Validation takes the rest. */
const PARSE_FRACTION = 0.2;
const TOP_LEVEL_KEYS = ['formatVersion', 'exportedAt', 'database', ...Object.values(ARRAY_NAMES)];

const metadataSchema = z.object({
  id: z.string().min(1).optional(),
  createdAt: instantSchema.optional(),
  updatedAt: instantSchema.optional(),
});
const databaseSchema = z.object({
  name: databaseDefinition.fields.name.schema.optional(),
  color: z.string().optional(),
});

const isObject = (value: unknown): value is JsonObject => isPlainObject(value);

function checkFormatVersion(root: unknown): asserts root is JsonObject {
  const formatVersion = isObject(root) ? root.formatVersion : undefined;
  if (formatVersion === FORMAT_VERSION) return;
  if (typeof formatVersion === 'number' && formatVersion > FORMAT_VERSION)
    throw new ImportFileError(
      `This file is from a newer version of Solo CRM (format ${formatVersion}). Update the app to import it.`,
    );
  throw new ImportFileError('This file isn’t a Solo CRM export.', [
    `formatVersion: Expected ${FORMAT_VERSION}`,
  ]);
}

function addIssues(errors: string[], path: string, error: z.ZodError | undefined): void {
  for (const issue of error?.issues ?? [])
    errors.push(`${[path, ...issue.path].join('.')}: ${issue.message}`);
}

/** Validates `record` and normalizes it in place, since a copy would double the memory. */
function validateRecord(
  { errors, ids }: Traversal,
  entityType: ContentType,
  record: JsonRecord,
  path: string,
): void {
  const definition = getUntypedDefinition(entityType);
  if (typeof record.amount === 'number') record.amount = String(record.amount);
  const results = [metadataSchema.safeParse(record), definition.schema.safeParse(record)];
  for (const { data, error } of results) {
    addIssues(errors, path, error);
    const values: JsonObject = data ?? {};
    // Replacing a string with an equal copy would only leave garbage in the old generation.
    for (const name in record)
      if (name in values && values[name] !== record[name]) record[name] = values[name];
  }
  if (record.id === undefined) return;
  if (ids[entityType].has(record.id))
    errors.push(`${path}.id: ${quoteValue(String(record.id))} is used twice`);
  ids[entityType].add(record.id);
}

/** Counts the items of `parent`'s arrays of `entityTypes`, with those that are nested in them. */
function countItems(parent: unknown, entityTypes: readonly ContentType[]): number {
  return sumBy(entityTypes, (entityType) => {
    const items = (parent as JsonObject | null)?.[ARRAY_NAMES[entityType]];
    if (!Array.isArray(items)) return 0;
    return sumBy(items, (item) => 1 + countItems(item, getChildTypes(entityType)));
  });
}

async function collectRecords(
  traversal: Traversal,
  entityType: ContentType,
  items: unknown,
  path: string,
  parentLink: JsonObject,
): Promise<void> {
  if (!Array.isArray(items)) {
    traversal.errors.push(`${path}: Expected an array`);
    return;
  }
  for (const [index, item] of items.entries()) {
    if (traversal.errors.length >= MAX_ERROR_COUNT) return;
    const itemPath = `${path}[${index}]`;
    if (!isObject(item)) {
      traversal.errors.push(`${itemPath}: Expected an object`);
      continue;
    }
    const record: JsonRecord = Object.assign(item, parentLink);
    validateRecord(traversal, entityType, record, itemPath);
    traversal.records[entityType].push(record);
    traversal.visitedCount += 1;
    if (traversal.visitedCount % JOB_BATCH_SIZE === 0)
      await yieldToEventLoop(traversal.control, traversal.visitedCount / traversal.totalCount);

    for (const childType of getChildTypes(entityType)) {
      const arrayName = ARRAY_NAMES[childType];
      if (record.id === undefined) record.path = itemPath;
      const childLink = { [`${entityType}Id`]: record.id ?? itemPath };
      await collectRecords(
        traversal,
        childType,
        record[arrayName] ?? [],
        `${itemPath}.${arrayName}`,
        childLink,
      );
    }
  }
}

/** Reads and validates a whole export. Throws `ImportFileError` with the first 20 errors. */
export async function readJson(
  file: ReadableFile,
  control: JobControl = {},
): Promise<JsonDocument> {
  const root = await parseJsonFile(file, createPhaseControl(control, 0, PARSE_FRACTION));
  checkFormatVersion(root);
  const mapTypes = <Value>(createValue: () => Value) =>
    Object.fromEntries(CONTENT_TYPES.map((type) => [type, createValue()])) as Record<
      ContentType,
      Value
    >;
  const traversal: Traversal = {
    records: mapTypes(() => []),
    ids: mapTypes(() => new Set()),
    errors: [],
    visitedCount: 0,
    totalCount: countItems(root, CONTENT_TYPES),
    control: createPhaseControl(control, PARSE_FRACTION, 1),
  };

  const database = databaseSchema.safeParse(root.database ?? {});
  addIssues(traversal.errors, 'database', database.error);
  // An array under a misspelled name would otherwise be dropped without notice.
  for (const [key, value] of Object.entries(root))
    if (Array.isArray(value) && !TOP_LEVEL_KEYS.includes(key))
      traversal.errors.push(`${key}: Unknown list`);
  for (const entityType of CONTENT_TYPES)
    await collectRecords(
      traversal,
      entityType,
      root[ARRAY_NAMES[entityType]] ?? [],
      ARRAY_NAMES[entityType],
      {},
    );

  if (traversal.errors.length > 0)
    throw new ImportFileError(
      'This file has errors, so nothing was imported.',
      traversal.errors.slice(0, MAX_ERROR_COUNT),
    );
  return { database: database.data ?? {}, records: traversal.records };
}
