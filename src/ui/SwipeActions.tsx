import {
  createContext,
  useCallback,
  useEffectEvent,
  useLayoutEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { Pressable, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  type PanGestureConfig,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import type { Hue } from './theme/theme';
import { Touchable } from './Touchable';

const ACTION_WIDTH = 80;
const ACTIVATION_DISTANCE = 10;
/** The row moves this many times less than the finger. */
const FRICTION = 1.5;
/** A released row settles on the side that it would reach in this time at its velocity. */
const PROJECTION_SECONDS = 0.05;
const SPRING = { mass: 2, damping: 1000, stiffness: 700, overshootClamping: true };

/** True from the start of a swipe until the row closes. The release of a swipe is not a press. */
export const IsSwipedOpenContext = createContext(false);

export interface SwipeAction {
  label: string;
  glyph: IconGlyph;
  hue: Hue;
  onPress(): void;
}

/** Tracks a swipe that moves a row left by up to `width`. A new `itemId` closes the row at once. */
function useSwipe(width: number, itemId: string | undefined) {
  const [isOpen, setIsOpen] = useState(false);
  const translation = useSharedValue(0);

  const resetRow = useEffectEvent(() => {
    if (!isOpen) return;
    translation.set(0);
    setIsOpen(false);
  });
  useLayoutEffect(() => () => resetRow(), [itemId]);

  const settleRow = useCallback(
    (target: number, velocity = 0) => {
      'worklet';
      translation.set(
        withSpring(target, { ...SPRING, velocity }, (isFinished) => {
          if (isFinished && target === 0) scheduleOnRN(setIsOpen, false);
        }),
      );
    },
    [translation],
  );

  // A new config is sent to the native gesture handler, so it must not change with each render.
  const config = useMemo<PanGestureConfig>(
    () => ({
      activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
      enableTrackpadTwoFingerGesture: true,
      onActivate: () => {
        'worklet';
        scheduleOnRN(setIsOpen, true);
      },
      onUpdate: ({ changeX }) => {
        'worklet';
        translation.set(clamp(translation.get() + changeX / FRICTION, -width, 0));
      },
      onDeactivate: ({ velocityX }) => {
        'worklet';
        const velocity = velocityX / FRICTION;
        const projection = translation.get() + velocity * PROJECTION_SECONDS;
        settleRow(projection < -width / 2 ? -width : 0, velocity);
      },
    }),
    [settleRow, translation, width],
  );

  return {
    isOpen,
    gesture: usePanGesture(config),
    rowStyle: useAnimatedStyle(() => ({ transform: [{ translateX: translation.get() }] })),
    closeRow: () => settleRow(0),
  };
}

function ActionButtons({ actions, onClose }: { actions: SwipeAction[]; onClose(): void }) {
  return (
    <View aria-hidden style={styles.actions}>
      {actions.map((action) => (
        <Touchable
          key={action.label}
          label={action.label}
          tabIndex={-1}
          style={styles.action(action.hue)}
          onPress={() => {
            onClose();
            action.onPress();
          }}
        >
          <Icon glyph={action.glyph} color="onAccent" />
          <Text variant="footnote" weight="semibold" color="onAccent" maxScale={1.2}>
            {action.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

interface SwipeActionsProps {
  actions: SwipeAction[];
  /** The id of what the row shows, if a list can recycle the row. */
  itemId?: string;
  children: ReactNode;
}

/**
 * Reveals `actions` when the row is swiped left. They are hidden from assistive technology, so the
 * row must also offer them as accessibility actions. A closed row mounts one gesture and no button,
 * where `ReanimatedSwipeable` would double the cost of each row.
 */
export function SwipeActions({ actions, itemId, children }: SwipeActionsProps) {
  const { isOpen, gesture, rowStyle, closeRow } = useSwipe(actions.length * ACTION_WIDTH, itemId);
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View style={styles.container}>
        {isOpen && <ActionButtons actions={actions} onClose={closeRow} />}
        <Animated.View style={rowStyle}>
          {isOpen && <View style={styles.background} />}
          <IsSwipedOpenContext value={isOpen}>{children}</IsSwipedOpenContext>
          {isOpen && (
            <Pressable aria-hidden tabIndex={-1} onPress={closeRow} style={styles.cover} />
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const FILL = { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 } as const;

const styles = StyleSheet.create((theme) => ({
  container: { overflow: 'hidden', backgroundColor: theme.colors.surface },
  actions: { ...FILL, flexDirection: 'row', justifyContent: 'flex-end' },
  action: (hue: Hue) => ({
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    backgroundColor: theme.colors[hue],
  }),
  background: { ...FILL, backgroundColor: theme.colors.surface },
  cover: FILL,
}));
