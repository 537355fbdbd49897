import clamp from 'lodash/clamp';
import sum from 'lodash/sum';
import { startTransition, useOptimistic, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';
import { useServices } from '../../services/ServicesContext';
import { Separator } from '../Card';
import { ReorderHandle } from './ReorderHandle';
import { getDropIndex, moveItem } from './reorderItems';

const SHIFT_DURATION_MS = 150;

interface ReorderableRowsProps<Item> {
  items: Item[];
  getKey(item: Item): string;
  getLabel(item: Item): string;
  /** Renders a row without a separator. */
  renderItem(item: Item): ReactNode;
  /** Receives all items in their new order, which shows until a returned promise settles. */
  onReorder(items: Item[]): unknown;
}

interface Drag {
  fromIndex: number;
  dropIndex: number;
  translation: number;
  rowHeight: number;
}

/** Returns the vertical offset of the row at `index`. The rows that `drag` has passed make room. */
function getRowOffset(
  { fromIndex, dropIndex, translation, rowHeight }: Drag,
  index: number,
): number {
  if (index === fromIndex) return translation;
  if (index > fromIndex && index <= dropIndex) return -rowHeight;
  if (index < fromIndex && index >= dropIndex) return rowHeight;
  return 0;
}

/** The rows of a `Card`, each with a handle that changes its position. */
export function ReorderableRows<Item>({
  items: savedItems,
  getKey,
  getLabel,
  renderItem,
  onReorder,
}: ReorderableRowsProps<Item>) {
  const { haptics } = useServices();
  const isMotionReduced = useReducedMotion();
  const [items, setOptimisticItems] = useOptimistic(savedItems);
  const [drag, setDrag] = useState<Drag | null>(null);
  const [heightsByKey] = useState(() => new Map<string, number>());
  const getRowHeights = () => items.map((item) => heightsByKey.get(getKey(item)) ?? 0);

  function moveRow(fromIndex: number, toIndex: number) {
    if (toIndex === fromIndex) return;
    const reorderedItems = moveItem(items, fromIndex, toIndex);
    startTransition(async () => {
      setOptimisticItems(reorderedItems);
      await onReorder(reorderedItems);
    });
  }

  function dragRow(fromIndex: number, translation: number) {
    const rowHeights = getRowHeights();
    const dropIndex = getDropIndex(rowHeights, fromIndex, translation);
    if (dropIndex !== drag?.dropIndex) haptics.signalSelection();
    setDrag({
      fromIndex,
      dropIndex,
      translation: clamp(
        translation,
        -sum(rowHeights.slice(0, fromIndex)),
        sum(rowHeights.slice(fromIndex + 1)),
      ),
      rowHeight: rowHeights[fromIndex] ?? 0,
    });
  }

  function dropRow(fromIndex: number, translation: number) {
    setDrag(null);
    moveRow(fromIndex, getDropIndex(getRowHeights(), fromIndex, translation));
  }

  return items.map((item, index) => {
    const isDragged = index === drag?.fromIndex;
    return (
      <Animated.View
        key={getKey(item)}
        onLayout={(event) => heightsByKey.set(getKey(item), event.nativeEvent.layout.height)}
        style={{
          zIndex: isDragged ? 1 : 0,
          transform: [{ translateY: drag ? getRowOffset(drag, index) : 0 }],
          transitionProperty: 'transform',
          transitionDuration: drag && !isDragged && !isMotionReduced ? SHIFT_DURATION_MS : 0,
        }}
      >
        <View style={[styles.row, isDragged && styles.draggedRow]}>
          <View style={styles.content}>{renderItem(item)}</View>
          {items.length > 1 && (
            <ReorderHandle
              itemLabel={getLabel(item)}
              index={index}
              lastIndex={items.length - 1}
              onDrag={(translation) => dragRow(index, translation)}
              onDrop={(translation) => dropRow(index, translation)}
              onMove={(toIndex) => moveRow(index, toIndex)}
            />
          )}
          {!isDragged && <Separator />}
        </View>
      </Animated.View>
    );
  });
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  draggedRow: {
    backgroundColor: theme.colors.surface,
    boxShadow: '0 2px 14px rgba(0, 0, 0, 0.25)',
  },
  content: { flex: 1 },
}));
