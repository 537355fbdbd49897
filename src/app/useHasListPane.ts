import { useWindowDimensions } from 'react-native';
import { map, of, type Observable } from 'rxjs';
import { useDatabaseId } from '../data/hooks/contexts';
import { useLiveQuery } from '../data/hooks/useLiveQuery';
import { observeRead } from '../data/liveQueries';
import { findRecords } from '../data/readRecords';
import type { RecordFilter } from '../data/recordQuery';
import type { Store } from '../data/store';
import type { Area } from '../domain/preferences';
import { useIsBoardShown } from '../features/opportunities/opportunityView';
import { AREA_INFO } from '../routes/areas';
import { findRecordType } from '../routes/entityRoutes';
import type { ListParameters } from '../routes/recordParameters';
import { SPLIT_BREAKPOINT } from '../ui/theme/metrics';

type DetailSource = Omit<RecordFilter, 'databaseId'>;

/** The records that open in the detail pane, in the areas that are not named after a record type. */
const DETAIL_SOURCES: Partial<Record<Area, DetailSource>> = {
  mail: { entityType: 'history', selector: { type: 'email' } },
  notes: { entityType: 'note' },
  glossary: { entityType: 'glossaryTerm' },
};

function findDetailSource(area: Area): DetailSource | undefined {
  const entityType = findRecordType(area);
  return entityType ? { entityType } : DETAIL_SOURCES[area];
}

/** Emits whether `area` has no record to open in the detail pane. */
function observeIsAreaEmpty(
  store: Store,
  databaseId: string,
  area: Area | undefined,
): Observable<boolean> {
  const source = area && findDetailSource(area);
  if (!source) return of(false);
  return observeRead(store, [source.entityType], () =>
    findRecords(store, { ...source, databaseId, limit: 1 }),
  ).pipe(map((records) => records.length === 0));
}

/**
 * Returns whether the list of `area` sits beside its detail. A board fills the width, and so does an
 * empty list unless `isDetailOpen`: the first note is open before it is stored.
 */
export function useHasListPane(
  area: Area | undefined,
  parameters: ListParameters,
  isDetailOpen: boolean,
): boolean {
  const isWideEnough = useWindowDimensions().width >= SPLIT_BREAKPOINT;
  const isBoardShown = useIsBoardShown(parameters) && area === 'opportunities';
  const canSplit =
    isWideEnough && !isBoardShown && Boolean(area && AREA_INFO[area].selectionPrompt);
  const isEmpty = useLiveQuery(
    observeIsAreaEmpty,
    useDatabaseId(),
    canSplit ? area : undefined,
  ).data;
  return canSplit && (isDetailOpen || !isEmpty);
}
