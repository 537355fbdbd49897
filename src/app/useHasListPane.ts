import { useWindowDimensions } from 'react-native';
import { map, of, type Observable } from 'rxjs';
import { useDatabaseId } from '../data/hooks/contexts';
import { useLiveQuery } from '../data/hooks/useLiveQuery';
import { observeRead } from '../data/liveQueries';
import { findRecords } from '../data/readRecords';
import type { Store } from '../data/store';
import type { Area } from '../domain/preferences';
import { useIsBoardShown } from '../features/opportunities/opportunityView';
import { AREA_INFO } from '../routes/areas';
import { findRecordType } from '../routes/entityRoutes';
import type { ListParameters } from '../routes/recordParameters';
import { SPLIT_BREAKPOINT } from '../ui/theme/metrics';

/** Emits whether `area` lists a record type that has no records. */
function observeIsAreaEmpty(
  store: Store,
  databaseId: string,
  area: Area | undefined,
): Observable<boolean> {
  const entityType = area && findRecordType(area);
  if (!entityType) return of(false);
  return observeRead(store, [entityType], () =>
    findRecords(store, { entityType, databaseId, limit: 1 }),
  ).pipe(map((records) => records.length === 0));
}

/** Returns whether the list of `area` sits beside its detail. A board or an empty list fills the width. */
export function useHasListPane(area: Area | undefined, parameters: ListParameters): boolean {
  const isWideEnough = useWindowDimensions().width >= SPLIT_BREAKPOINT;
  const isBoardShown = useIsBoardShown(parameters) && area === 'opportunities';
  const canSplit =
    isWideEnough && !isBoardShown && Boolean(area && AREA_INFO[area].selectionPrompt);
  const isEmpty = useLiveQuery(
    observeIsAreaEmpty,
    useDatabaseId(),
    canSplit ? area : undefined,
  ).data;
  return canSplit && !isEmpty;
}
