import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useDatabaseId } from '../../data/hooks/contexts';
import type { RecordFilter, Selector, SqlCondition } from '../../data/recordQuery';
import type { SortOption } from '../../domain/entityDefinition';
import type { RecordType } from '../../domain/entityTypes';
import { getDefinition } from '../../domain/records';
import type { ListParameters } from '../../routes/recordParameters';

export type FilterValues = NonNullable<NonNullable<ListParameters>['filters']>;

/** A one-tap view of a list, such as "Open" or "Done". */
export interface ListPreset {
  key: string;
  label: string;
  selector?: Selector;
  conditions?: SqlCondition[];
  /** Replaces the entity's sort options. */
  sorts?: [SortOption, ...SortOption[]];
  /** Replaces "You’re all caught up." when this is the default preset and it lists nothing. */
  emptyMessage?: string;
  /** Has a chip only while active, for a view that another screen opens. */
  isTransient?: boolean;
}

export interface ListFilterOptions<Type extends RecordType> {
  entityType: Type;
  parameters: ListParameters;
  /** The first is the default. */
  presets?: [ListPreset, ...ListPreset[]];
  /** Conditions that replace the equality test of a filter, by field path. */
  filterConditions?: Record<string, (databaseId: string, value: string) => SqlCondition>;
}

const ALL_RECORDS: ListPreset = { key: 'all', label: 'All' };

function buildFieldSelector(path: string, value: FilterValues[string]): Selector {
  if (path === 'tags') return { tags: { $elemMatch: { $eq: String(value) } } };
  // A yes-or-no field that was never set reads as "No".
  return { [path]: value === false ? { $ne: true } : value };
}

/** Turns a list's route parameters into a filter and a sort, and edits them. */
export function useListFilter<Type extends RecordType>({
  entityType,
  parameters,
  presets = [ALL_RECORDS],
  filterConditions = {},
}: ListFilterOptions<Type>) {
  const navigation = useNavigation<NavigationProp<{ List: ListParameters }, 'List'>>();
  const databaseId = useDatabaseId();
  const values = parameters?.filters ?? {};
  const preset = presets.find(({ key }) => key === parameters?.preset) ?? presets[0];
  const sorts = preset.sorts ?? getDefinition(entityType).sorts;

  const selector: Selector = { ...preset.selector };
  const conditions = [...(preset.conditions ?? [])];
  for (const [path, value] of Object.entries(values)) {
    const buildCondition = filterConditions[path];
    if (buildCondition) conditions.push(buildCondition(databaseId, String(value)));
    else if (path in selector)
      selector.$and = [...(selector.$and ?? []), buildFieldSelector(path, value)];
    else Object.assign(selector, buildFieldSelector(path, value));
  }
  const filter: RecordFilter<Type> = {
    entityType,
    databaseId,
    conditions,
    selector,
  };

  return {
    filter,
    values,
    presets,
    preset,
    sorts,
    sort: sorts.find(({ key }) => key === parameters?.sortKey) ?? sorts[0],
    isFiltered: preset !== presets[0] || Object.keys(values).length > 0,
    selectPreset: (key: string) => navigation.setParams({ preset: key }),
    selectSort: (sortKey: string) => navigation.setParams({ sortKey }),
    clearFilters: () => navigation.setParams({ preset: presets[0].key, filters: undefined }),
    /** A `value` of null removes the filter on `path`. */
    setFilterValue(path: string, value: FilterValues[string] | null) {
      const { [path]: _removed, ...otherValues } = values;
      navigation.setParams({
        filters: value === null ? otherValues : { ...otherValues, [path]: value },
      });
    },
  };
}

export type ListFilter<Type extends RecordType = RecordType> = ReturnType<
  typeof useListFilter<Type>
>;
