import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { SelectionMark } from '../../records/list/Selection';
import { Separator } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { MARGIN } from '../../ui/theme/metrics';
import { useIsLargeText } from '../../ui/theme/useTheme';
import { Touchable } from '../../ui/Touchable';

interface ComparisonRowProps {
  label: string;
  /** The two records' values as text. An empty string is no value. */
  texts: string[];
}

/** Lays out `cells` side by side, or stacked with large text. */
function ComparisonLayout({ label, cells }: { label: string; cells: ReactNode[] }) {
  const isStacked = useIsLargeText();
  return (
    <View style={styles.row}>
      <Text variant="footnote" color="secondaryText">
        {label}
      </Text>
      <View style={[styles.cells, !isStacked && styles.sideBySide]}>
        {cells.map((cell, index) => (
          <View key={index} style={!isStacked && styles.half}>
            {cell}
          </View>
        ))}
      </View>
      <Separator />
    </View>
  );
}

/** A field that merges without a choice. A value that both records have is shown once. */
export function CombinedRow({ label, texts }: ComparisonRowProps) {
  const distinctTexts = [...new Set(texts)];
  const cells = distinctTexts.map((text) => (
    <Text key={text} variant="secondary" color={text ? 'text' : 'secondaryText'} numberOfLines={6}>
      {text || 'None'}
    </Text>
  ));
  return (
    <View accessible role="group" aria-label={[label, ...distinctTexts].filter(Boolean).join(', ')}>
      <ComparisonLayout label={label} cells={cells} />
    </View>
  );
}

/** A field whose two values differ, and which holds only one. */
export function ConflictRow({
  label,
  texts,
  chosenIndex,
  onChoose,
}: ComparisonRowProps & { chosenIndex: number; onChoose(index: number): void }) {
  const cells = texts.map((text, index) => (
    <Touchable
      key={text}
      role="radio"
      label={`${label}, ${text}`}
      aria-checked={index === chosenIndex}
      onPress={() => onChoose(index)}
      style={styles.option(index === chosenIndex)}
    >
      <SelectionMark isSelected={index === chosenIndex} />
      <Text variant="secondary" style={styles.half}>
        {text}
      </Text>
    </Touchable>
  ));
  return (
    <View role="radiogroup" aria-label={label}>
      <ComparisonLayout label={label} cells={cells} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { gap: 4, paddingHorizontal: MARGIN, paddingVertical: 10 },
  cells: { gap: 8 },
  sideBySide: { flexDirection: 'row' },
  half: { flex: 1 },
  option: (isSelected: boolean) => ({
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: 7,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: isSelected ? theme.colors.accent : theme.colors.separator,
    backgroundColor: isSelected ? theme.tints.accent : 'transparent',
  }),
}));
