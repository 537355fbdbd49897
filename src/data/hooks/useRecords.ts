import { of, type Observable } from 'rxjs';
import { isRecordType, type EntityType } from '../../domain/entityTypes';
import type { RecordOf } from '../../domain/records';
import { buildCustomFieldQuery } from '../customFields';
import type { LinkedRecord } from '../links';
import { observeCount, observeLinkedRecords, observeRecord, observeRecords } from '../liveQueries';
import type { RecordFilter, RecordQuery } from '../recordQuery';
import type { Store } from '../store';
import { useDatabaseId } from './contexts';
import { useLiveQuery } from './useLiveQuery';

function observeOptionalRecord<Type extends EntityType>(
  store: Store,
  entityType: Type,
  databaseId: string,
  id: string | null,
): Observable<LinkedRecord<Type> | null> {
  return id === null ? of(null) : observeRecord(store, { entityType, databaseId, id });
}

/** Subscribes to one record of the open database. `data` is null if it is missing or deleted. */
export function useRecord<Type extends EntityType>(entityType: Type, id: string | null) {
  return useLiveQuery(observeOptionalRecord<Type>, entityType, useDatabaseId(), id);
}

/** Subscribes to one page of the open database's records. */
export function useRecords<Type extends EntityType>(query: Omit<RecordQuery<Type>, 'databaseId'>) {
  return useLiveQuery(observeLinkedRecords<Type>, { ...query, databaseId: useDatabaseId() });
}

export function useRecordCount(filter: Omit<RecordFilter, 'databaseId'>) {
  return useLiveQuery(observeCount, { ...filter, databaseId: useDatabaseId() });
}

function observeCustomFields(
  store: Store,
  entityType: EntityType,
  databaseId: string,
): Observable<RecordOf<'customField'>[]> {
  return isRecordType(entityType)
    ? observeRecords(store, buildCustomFieldQuery(databaseId, entityType))
    : of([]);
}

export function useCustomFields(entityType: EntityType) {
  return useLiveQuery(observeCustomFields, entityType, useDatabaseId());
}
