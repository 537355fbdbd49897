import { createContext, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { StyleSheet } from 'react-native-unistyles';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import type { Hue } from './theme/theme';
import { Touchable } from './Touchable';

/** True from the start of a swipe until the row closes. The release of a swipe is not a press. */
export const IsSwipedOpenContext = createContext(false);

export interface SwipeAction {
  label: string;
  glyph: IconGlyph;
  hue: Hue;
  onPress(): void;
}

/**
 * Reveals `actions` when the row is swiped left. They are hidden from assistive technology, so the
 * row must also offer them as accessibility actions.
 */
export function SwipeActions({
  actions,
  children,
}: {
  actions: SwipeAction[];
  children: ReactNode;
}) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Swipeable
      onSwipeableOpenStartDrag={() => setIsOpen(true)}
      onSwipeableClose={() => setIsOpen(false)}
      friction={1.5}
      overshootRight={false}
      enableTrackpadTwoFingerGesture
      renderRightActions={(_progress, _translation, swipeable) => (
        <View aria-hidden style={[styles.actions, !isOpen && styles.hidden]}>
          {actions.map((action) => (
            <Touchable
              key={action.label}
              label={action.label}
              tabIndex={-1}
              style={styles.action(action.hue)}
              onPress={() => {
                swipeable.close();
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
      )}
    >
      <View style={styles.row}>
        <IsSwipedOpenContext value={isOpen}>{children}</IsSwipedOpenContext>
      </View>
    </Swipeable>
  );
}

const styles = StyleSheet.create((theme) => ({
  actions: { flexDirection: 'row' },
  // Behind a closed row, the actions would tint the rounded corners of its card.
  hidden: { opacity: 0 },

  action: (hue: Hue) => ({
    width: 80,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    backgroundColor: theme.colors[hue],
  }),
  row: { backgroundColor: theme.colors.surface },
}));
