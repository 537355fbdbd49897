import type { RecordReference } from '../../src/data/readRecords';
import type { RecordFilter, Selector } from '../../src/data/recordQuery';
import { ENTITY_TYPES, isRecordType, type EntityType } from '../../src/domain/entityTypes';
import { getDefinition, getLinkFields } from '../../src/domain/records';

/** A frequent value and one that no generated record has, which is the worst case of a page. */
const VALUE_SELECTORS: Selector[] = [
  ...['customer', 'unused'].map((tag) => ({ tags: { $elemMatch: { $eq: tag } } })),
  ...['West', 'Unused'].map((region) => ({ 'custom.region': region })),
];

/** The conditions that every list of `entityType` has, one of which applies. */
function getBaseSelectors(entityType: EntityType): Selector[] {
  if (entityType === 'task') return [{ status: 'open' }, { status: 'done' }];
  return entityType === 'customField' ? [{ entityType: 'contact' }] : [{}];
}

/** Returns the selectors of the list of `entityType`: unfiltered, and by each choice, tag and custom value. */
export function getListSelectors(entityType: EntityType): Selector[] {
  const choiceSelectors = Object.entries(getDefinition(entityType).fields).flatMap(
    ([name, field]) =>
      field.type === 'choice' ? field.options.map(({ value }) => ({ [name]: value })) : [],
  );
  const filters = [{}, ...choiceSelectors, ...(isRecordType(entityType) ? VALUE_SELECTORS : [])];
  return getBaseSelectors(entityType).flatMap((base) =>
    filters
      .filter((filter) => !Object.keys(filter).some((name) => name in base))
      .map((filter) => ({ ...base, ...filter })),
  );
}

/** Returns the filter of each list of records that link to `reference`. */
export function getRelatedFilters(reference: RecordReference): RecordFilter[] {
  return ENTITY_TYPES.flatMap((entityType) =>
    getLinkFields(entityType)
      .filter((link) => link.entityType === reference.entityType)
      .map((link) => ({
        entityType,
        databaseId: reference.databaseId,
        selector: { ...getBaseSelectors(entityType)[0], [link.fieldName]: reference.id },
      })),
  );
}
