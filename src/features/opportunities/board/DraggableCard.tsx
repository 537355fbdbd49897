import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  type PanGestureActiveEvent,
} from 'react-native-gesture-handler';
import { StyleSheet } from 'react-native-unistyles';
import type { LinkedRecord } from '../../../data/links';
import { OpportunityCard } from './OpportunityCard';
import { useDragHandlers } from './useCardDrag';

const ACTIVATION_DISTANCE = 10;
/** A vertical move of this length scrolls the column instead of dragging the card. */
const SCROLL_DISTANCE = 16;
/** After a press of this duration, a card drags in any direction. */
const LONG_PRESS_DURATION_MS = 400;

/** A card in a column, which the user drags to another. */
export function DraggableCard({ record }: { record: LinkedRecord<'opportunity'> }) {
  const { startDrag, updateDrag, endDrag } = useDragHandlers();
  const [isDragged, setIsDragged] = useState(false);
  // Each drop remounts the card, so that the press that began the drag does not complete.
  const [dropCount, setDropCount] = useState(0);
  const cancelDrag = useEffectEvent(() => isDragged && endDrag(record, null));
  // Sync can remove a card during its drag, and then the gesture never ends.
  useEffect(() => () => void cancelDrag(), []);

  function handleActivate(event: PanGestureActiveEvent) {
    setIsDragged(true);
    startDrag(record, event);
  }

  function handleDeactivate(event: PanGestureActiveEvent & { canceled: boolean }) {
    setIsDragged(false);
    setDropCount((count) => count + 1);
    endDrag(record, event.canceled ? null : event);
  }

  // The Worklets Babel plugin rejects a spread in a gesture's options.
  const sidewaysDrag = usePanGesture({
    runOnJS: true,
    onActivate: handleActivate,
    onUpdate: updateDrag,
    onDeactivate: handleDeactivate,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-SCROLL_DISTANCE, SCROLL_DISTANCE],
  });
  const longPressDrag = usePanGesture({
    runOnJS: true,
    onActivate: handleActivate,
    onUpdate: updateDrag,
    onDeactivate: handleDeactivate,
    activateAfterLongPress: LONG_PRESS_DURATION_MS,
  });
  const gesture = useCompetingGestures(sidewaysDrag, longPressDrag);
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View style={isDragged && styles.draggedCard}>
        <OpportunityCard key={dropCount} opportunity={record} isCompact />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ draggedCard: { opacity: 0.3 } });
