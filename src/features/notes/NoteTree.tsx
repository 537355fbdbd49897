import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useDatabaseId } from '../../data/hooks/contexts';
import { useLiveQuery } from '../../data/hooks/useLiveQuery';
import { observeNotes } from '../../data/notes';
import { getNoteTreeItems, type NoteOutline, type NoteTreeItem } from '../../domain/noteTree';
import { ErrorState } from '../../ui/EmptyState';
import { useRefreshControl } from '../../ui/ScrollContent';
import { MAX_CONTENT_WIDTH } from '../../ui/theme/metrics';
import { FolderRow } from './FolderRow';
import { NoteRow } from './NoteRow';
import { useCollapsedFolders } from './useCollapsedFolders';

const PAGE_SIZE = 25;
const VIEWABILITY_CONFIG = { minimumViewTime: 0 };
const CONTENT_STYLE = { paddingTop: 4, paddingBottom: 24 };

/** Returns the ids of the notes on page `pageIndex` of `items`, the page before and the two after. */
function getNearbyNoteIds(items: NoteTreeItem[], pageIndex: number): string[] {
  const clampedPageIndex = Math.min(pageIndex, Math.floor(items.length / PAGE_SIZE));
  return items
    .slice(Math.max(0, clampedPageIndex - 1) * PAGE_SIZE, (clampedPageIndex + 3) * PAGE_SIZE)
    .flatMap((item) => (item.kind === 'note' ? [item.id] : []));
}

interface NoteTreeProps {
  /** Undefined while it loads. */
  outline: NoteOutline | undefined;
  emptyState: ReactElement | null;
}

/** The folders and notes as one virtualized list. It loads only the notes near the viewport. */
export function NoteTree({ outline, emptyState }: NoteTreeProps) {
  const { collapsedIds } = useCollapsedFolders();
  const items = useMemo(
    () => (outline ? getNoteTreeItems(outline, collapsedIds) : []),
    [outline, collapsedIds],
  );
  const [pageIndex, setPageIndex] = useState(0);
  const notes = useLiveQuery(observeNotes, useDatabaseId(), getNearbyNoteIds(items, pageIndex));

  function renderRow(item: NoteTreeItem) {
    if (item.kind === 'folder') return <FolderRow key={item.id} folder={item} />;
    const note = notes.data?.find(({ id }) => id === item.id);
    if (!note) return <View style={styles.placeholder} />;
    return <NoteRow key={item.id} record={note} depth={item.depth} />;
  }

  return (
    <FlashList
      data={notes.error ? [] : items}
      keyExtractor={(item) => item.id}
      getItemType={(item) => item.kind}
      renderItem={({ item }) => <View style={styles.item}>{renderRow(item)}</View>}
      ListEmptyComponent={notes.error ? <ErrorState onRetry={notes.retry} /> : emptyState}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={({ viewableItems: [firstItem] }) =>
        typeof firstItem?.index === 'number' &&
        setPageIndex(Math.floor(firstItem.index / PAGE_SIZE))
      }
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={useRefreshControl()}
      contentContainerStyle={CONTENT_STYLE}
      contentInsetAdjustmentBehavior="automatic"
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  item: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  placeholder: { height: 63 },
});
