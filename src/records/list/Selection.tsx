import { useRoute } from '@react-navigation/native';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { createContext, use, useEffect, useMemo, useState } from 'react';
import { Icon } from '../../ui/Icon';
import { ListPaneContext } from '../../ui/Screen';

export type SelectedIds = ReadonlySet<string>;

/** Set while a list is in multi-select mode. */
export const SelectionContext = createContext<{
  ids: SelectedIds;
  toggleId(id: string): void;
} | null>(null);

/** A resize between the stack and the list pane remounts the list, and its selection is read from here. */
const selectedIdsByRouteKey = new Map<string, SelectedIds>();

/** `setSelectedIds` starts multi-select mode with a set, and ends it with null. */
export function useSelection() {
  const { key: routeKey } = useRoute();
  const [ids, setSelectedIds] = useState(selectedIdsByRouteKey.get(routeKey) ?? null);
  useEffect(() => {
    if (ids) selectedIdsByRouteKey.set(routeKey, ids);
    else selectedIdsByRouteKey.delete(routeKey);
  }, [routeKey, ids]);
  const selection = useMemo(() => {
    function toggleId(id: string) {
      const nextIds = new Set(ids);
      if (!nextIds.delete(id)) nextIds.add(id);
      setSelectedIds(nextIds);
    }
    return ids && { ids, toggleId };
  }, [ids]);
  return { selection, setSelectedIds };
}

/** Returns whether record `id` is in the multi-selection or, outside that mode, in the detail pane. */
export function useIsRecordSelected(id: string): boolean {
  const selection = use(SelectionContext);
  const listPane = use(ListPaneContext);
  return selection ? selection.ids.has(id) : id === listPane?.selectedId;
}

export function SelectionMark({ isSelected }: { isSelected: boolean }) {
  return (
    <Icon
      glyph={isSelected ? CircleCheck : Circle}
      size={24}
      color={isSelected ? 'accent' : 'secondaryText'}
      strokeWidth={isSelected ? 2.5 : 1.5}
    />
  );
}
