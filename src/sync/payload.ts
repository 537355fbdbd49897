import { z } from 'zod';
import { createTombstone } from '../data/purge';
import { ENTITY_TYPES, type EntityType } from '../domain/entityTypes';
import { instantSchema } from '../domain/fields';
import { getUntypedDefinition, type AnyRecord } from '../domain/records';

/** Increase it only for a change that earlier releases must not merge. New fields need none. */
const PAYLOAD_VERSION = 1;

const payloadSchema = z.object({
  version: z.literal(PAYLOAD_VERSION),
  entityType: z.enum(ENTITY_TYPES),
  isTombstone: z.boolean(),
  record: z.looseObject({
    id: z.string(),
    databaseId: z.string(),
    createdAt: instantSchema,
    updatedAt: instantSchema,
    deletedAt: instantSchema.nullable(),
    deletionBatchId: z.string().nullable(),
    fieldTimestamps: z.record(z.string(), z.int()),
  }),
  textVersions: z.record(z.string(), z.array(z.string())),
});

/** The content of one cloud record. */
export interface Payload {
  entityType: EntityType;
  isTombstone: boolean;
  record: AnyRecord;
  /** For each long text field, the versions that its value replaces or is. */
  textVersions: Record<string, string[]>;
}

/** Returns a stored record without the fields that never sync: derived ones and RxDB's own. */
export function getSyncedFields(entityType: EntityType, record: AnyRecord): AnyRecord {
  const derivedFields = record._deleted
    ? {}
    : getUntypedDefinition(entityType).deriveFields(record);
  const syncedFields: Record<string, unknown> = {};
  for (const key of Object.keys(record))
    if (!key.startsWith('_') && !(key in derivedFields)) syncedFields[key] = record[key];
  return syncedFields as AnyRecord;
}

export function encodePayload(payload: Payload): string {
  return JSON.stringify({ version: PAYLOAD_VERSION, ...payload });
}

/** Returns null if `text` is not a payload of record `id` that this release can store. */
export function decodePayload(id: string, text: string): Payload | null {
  try {
    const { entityType, isTombstone, record, textVersions } = payloadSchema.parse(JSON.parse(text));
    if (record.id !== id) return null;
    // The schema supplies fields that an earlier release lacks, and would drop a later release's.
    const completeRecord = isTombstone
      ? createTombstone(record)
      : Object.assign(getUntypedDefinition(entityType).schema.parse(record), record, {
          _deleted: false,
        });
    return {
      entityType,
      isTombstone,
      record: getSyncedFields(entityType, completeRecord),
      textVersions,
    };
  } catch {
    return null;
  }
}
