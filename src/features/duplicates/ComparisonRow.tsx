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
  /** Set when the user has to choose between the two. */
  choice?: { index: number; onChange(index: number): void };
}

/** One field of two records, side by side. A value that both have is shown once. */
export function ComparisonRow({ label, texts, choice }: ComparisonRowProps) {
  const distinctTexts = [...new Set(texts)];
  const isStacked = useIsLargeText() || distinctTexts.length === 1;
  return (
    <View style={styles.row}>
      <Text variant="footnote" color="secondaryText">
        {label}
      </Text>
      <View
        role={choice && 'radiogroup'}
        aria-label={choice && label}
        style={[styles.cells, !isStacked && styles.sideBySide]}
      >
        {distinctTexts.map((text, index) => (
          <View key={index} style={!isStacked && styles.half}>
            {choice ? (
              <Touchable
                role="radio"
                label={`${label}, ${text}`}
                aria-checked={index === choice.index}
                onPress={() => choice.onChange(index)}
                style={styles.option(index === choice.index)}
              >
                <SelectionMark isSelected={index === choice.index} />
                <Text variant="secondary" style={styles.half}>
                  {text}
                </Text>
              </Touchable>
            ) : (
              <Text variant="secondary" color={text ? 'text' : 'secondaryText'} numberOfLines={6}>
                {text || 'None'}
              </Text>
            )}
          </View>
        ))}
      </View>
      <Separator />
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
    padding: 8,
    borderRadius: 12,
    backgroundColor: isSelected ? theme.tints.accent : theme.colors.background,
  }),
}));
