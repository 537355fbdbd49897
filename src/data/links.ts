import type { EntityType } from '../domain/entityTypes';
import { getLinkFields, type AnyRecord, type RecordOf } from '../domain/records';
import { getRecords } from './readRecords';
import type { Reader } from './transaction';

/** The records that a record links to. A link to a missing or deleted record is absent. */
export type Links = { [Type in EntityType]?: RecordOf<Type> };

export type LinkedRecord<Type extends EntityType> = RecordOf<Type> & { links: Links };

export function getLinkedTypes(entityType: EntityType): EntityType[] {
  return getLinkFields(entityType).map((linkField) => linkField.entityType);
}

/** Returns `records`, all of one database, with their `links`. Runs one query per link field. */
export async function attachLinks<Type extends EntityType>(
  reader: Reader,
  entityType: Type,
  records: RecordOf<Type>[],
): Promise<LinkedRecord<Type>[]> {
  const databaseId = records[0]?.databaseId;
  if (databaseId === undefined) return [];
  const linkedRecords = records.map((record) => ({ ...record, links: {} }));
  const attachments = getLinkFields(entityType).map(async (linkField) => {
    const getLinkedId = (record: AnyRecord) => record[linkField.fieldName] as string | null;
    const ids = [...new Set(records.flatMap((record) => getLinkedId(record) ?? []))];
    const targets = await getRecords(reader, linkField.entityType, databaseId, ids);
    const targetsById = new Map<string | null, AnyRecord>(
      targets.map((target) => [target.id, target]),
    );
    for (const record of linkedRecords) {
      const target = targetsById.get(getLinkedId(record));
      if (target) Object.assign(record.links, { [linkField.entityType]: target });
    }
  });
  await Promise.all(attachments);
  return linkedRecords;
}
