import { memo, useRef, useState } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useServices } from '../services/ServicesContext';
import { useBarInset } from './barInset';
import { Text } from './Text';

const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ#'];
const MAX_LETTER_HEIGHT = 16;
export const LETTER_INDEX_WIDTH = 24;

interface LetterIndexProps {
  /** `topInset` is the height of the part of the list that the navigation bar covers. */
  onSelect(letter: string, topInset: number): void;
}

const Letters = memo(function Letters() {
  return (
    <View aria-hidden pointerEvents="none" style={styles.letters}>
      {LETTERS.map((letter) => (
        <Text
          key={letter}
          weight="semibold"
          color="accent"
          isCentered
          allowFontScaling={false}
          selectable={false}
          style={styles.letter}
        >
          {letter}
        </Text>
      ))}
    </View>
  );
});

/** A strip of letters to tap or drag along. VoiceOver adjusts it like a slider. */
export function LetterIndex({ onSelect }: LetterIndexProps) {
  const { haptics } = useServices();
  const topInset = useBarInset();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const heightRef = useRef(LETTERS.length * MAX_LETTER_HEIGHT);

  function selectIndex(index: number) {
    const letter = LETTERS[index];
    if (!letter) return;
    setSelectedIndex(index);
    haptics.signalSelection();
    onSelect(letter, topInset);
  }

  const getTouchedIndex = (event: GestureResponderEvent) =>
    Math.floor((event.nativeEvent.locationY / heightRef.current) * LETTERS.length);

  return (
    <View style={styles.container(topInset)}>
      <View
        accessible
        role="slider"
        aria-label="Letter index"
        aria-valuemin={0}
        aria-valuemax={LETTERS.length - 1}
        aria-valuenow={selectedIndex}
        aria-valuetext={LETTERS[selectedIndex]}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={(event) =>
          selectIndex(selectedIndex + (event.nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        hitSlop={{ left: 20 }}
        onLayout={(event) => (heightRef.current = event.nativeEvent.layout.height)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={(event) => selectIndex(getTouchedIndex(event))}
        onResponderMove={(event) =>
          getTouchedIndex(event) !== selectedIndex && selectIndex(getTouchedIndex(event))
        }
        style={styles.strip}
      >
        <Letters />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: (topInset: number) => ({
    position: 'absolute',
    top: topInset + 52,
    bottom: 4,
    right: 0,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  }),
  strip: {
    flex: 1,
    width: LETTER_INDEX_WIDTH,
    maxHeight: LETTERS.length * MAX_LETTER_HEIGHT,
    cursor: 'pointer',
  },
  letters: { flex: 1 },
  letter: { flex: 1, fontSize: 11, lineHeight: 13 },
});
