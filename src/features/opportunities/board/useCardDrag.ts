import { useRef, useState } from 'react';
import type { LayoutRectangle, ViewInstance } from 'react-native';
import type { PanGestureActiveEvent } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import type { LinkedRecord } from '../../../data/links';
import type { Stage } from '../../../domain/entities/opportunity';
import { createRequiredContext } from '../../../services/requiredContext';
import { useMoveToStage } from '../useMoveToStage';

type Opportunity = LinkedRecord<'opportunity'>;

/** What a card's gesture calls. */
interface DragHandlers {
  startDrag(opportunity: Opportunity, event: PanGestureActiveEvent): void;
  updateDrag(event: PanGestureActiveEvent): void;
  /** Moves `opportunity` to the stage under the pointer. A null `event` cancels the drag. */
  endDrag(opportunity: Opportunity, event: PanGestureActiveEvent | null): void;
}

export const [DragHandlersContext, useDragHandlers] =
  createRequiredContext<DragHandlers>('DragHandlersContext');

function findStageAt(
  columnFrames: Map<Stage, LayoutRectangle>,
  { absoluteX, absoluteY }: PanGestureActiveEvent,
): Stage | null {
  for (const [stage, { x, y, width, height }] of columnFrames) {
    if (absoluteX >= x && absoluteX <= x + width && absoluteY >= y && absoluteY <= y + height)
      return stage;
  }
  return null;
}

/** Tracks the dragged card and the column under it. All positions are in window coordinates. */
export function useCardDrag() {
  const moveToStage = useMoveToStage();
  const boardRef = useRef<ViewInstance>(null);
  const [columnViews] = useState(() => new Map<Stage, ViewInstance | null>());
  const [columnFrames] = useState(() => new Map<Stage, LayoutRectangle>());
  const [dragged, setDragged] = useState<Opportunity | null>(null);
  const [targetStage, setTargetStage] = useState<Stage | null>(null);
  /** The position that the preview is offset from: the board's origin plus the grip on the card. */
  const anchor = useSharedValue({ x: 0, y: 0 });
  const pointer = useSharedValue({ x: 0, y: 0 });

  const handlers: DragHandlers = {
    startDrag(opportunity, event) {
      columnViews.forEach((view, stage) =>
        view?.measureInWindow((x, y, width, height) =>
          columnFrames.set(stage, { x, y, width, height }),
        ),
      );
      boardRef.current?.measureInWindow((x, y) => anchor.set({ x: x + event.x, y: y + event.y }));
      pointer.set({ x: event.absoluteX, y: event.absoluteY });
      setDragged(opportunity);
    },
    updateDrag(event) {
      pointer.set({ x: event.absoluteX, y: event.absoluteY });
      setTargetStage(findStageAt(columnFrames, event));
    },
    endDrag(opportunity, event) {
      const stage = event && findStageAt(columnFrames, event);
      if (stage) moveToStage(opportunity, stage);
      setDragged(null);
      setTargetStage(null);
    },
  };

  const previewStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: pointer.get().x - anchor.get().x },
      { translateY: pointer.get().y - anchor.get().y },
      { rotate: '2deg' },
    ],
  }));

  return {
    boardRef,
    handlers,
    dragged,
    previewStyle,
    /** The stage that a drop would move the card to. */
    targetStage: targetStage === dragged?.stage ? null : targetStage,
    registerColumn: (stage: Stage, view: ViewInstance | null) => void columnViews.set(stage, view),
  };
}
