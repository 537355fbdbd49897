import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { createContext, use, useMemo } from 'react';
import { useRouteState } from '../../routes/routeState';
import { Icon } from '../../ui/Icon';
import { ListPaneContext } from '../../ui/Screen';

export type SelectedIds = ReadonlySet<string>;

/** Set while a list is in multi-select mode. */
export const SelectionContext = createContext<{
  ids: SelectedIds;
  toggleId(id: string): void;
} | null>(null);

/** `setSelectedIds` starts multi-select mode with a set, and ends it with null. */
export function useSelection() {
  const [ids, setSelectedIds] = useRouteState<SelectedIds | null>('selectedIds', null);
  const selection = useMemo(() => {
    function toggleId(id: string) {
      const nextIds = new Set(ids);
      if (!nextIds.delete(id)) nextIds.add(id);
      setSelectedIds(nextIds);
    }
    return ids && { ids, toggleId };
  }, [ids, setSelectedIds]);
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
