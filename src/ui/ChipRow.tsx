import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { ChipGroup } from './Chip';
import { InlineIcon } from './InlineIcon';
import { Text } from './Text';
import { MARGIN } from './theme/metrics';
import { Touchable } from './Touchable';

interface ChipRowProps {
  label: string;
  hasError?: boolean;
  /** Adds a Clear button at the trailing edge. */
  onClear?(): void;
  children: ReactNode;
}

/** A form row that shows its value as chips. They wrap below the label when they do not fit. */
export function ChipRow({ label, hasError, onClear, children }: ChipRowProps) {
  return (
    <View style={styles.row}>
      <View style={styles.content}>
        <Text color={hasError ? 'red' : 'text'} style={styles.label}>
          {label}
        </Text>
        <ChipGroup>{children}</ChipGroup>
      </View>
      {onClear && (
        <Touchable label={`Clear ${label}`} onPress={() => onClear()} style={styles.clear}>
          <InlineIcon glyph={X} size={18} color="secondaryText" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: MARGIN,
    paddingVertical: 4 * theme.fontScale,
  },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12 },
  label: { flexGrow: 1, flexShrink: 1, paddingVertical: 8 },
  clear: { alignItems: 'center', justifyContent: 'center', marginRight: -12 },
}));
