import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { createContext, useMemo, useState } from 'react';
import { Icon } from '../../ui/Icon';

export type SelectedIds = ReadonlySet<string>;

/** Set while a list is in multi-select mode. */
export const SelectionContext = createContext<{
  ids: SelectedIds;
  toggleId(id: string): void;
} | null>(null);

/** `setSelectedIds` starts multi-select mode with a set, and ends it with null. */
export function useSelection() {
  const [ids, setSelectedIds] = useState<SelectedIds | null>(null);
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
