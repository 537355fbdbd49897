import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { MenuItem } from '../services/controls';
import type { IconGlyph } from './Icon';
import { InlineIcon } from './InlineIcon';
import { Menu } from './Menu';
import { Text } from './Text';
import { MARGIN, TOUCH_TARGET } from './theme/metrics';
import { Touchable } from './Touchable';

interface FaceProps {
  text: string;
  isSelected?: boolean;
  trailingGlyph?: IconGlyph;
}

const ChipFace = memo(function ChipFace({ text, isSelected, trailingGlyph }: FaceProps) {
  const color = isSelected ? 'onAccent' : 'text';
  return (
    <View style={styles.target}>
      <View style={styles.chip(isSelected)}>
        <Text
          variant="secondary"
          weight="medium"
          color={color}
          numberOfLines={1}
          style={styles.text}
        >
          {text}
        </Text>
        {trailingGlyph && <InlineIcon glyph={trailingGlyph} size={15} color={color} />}
      </View>
    </View>
  );
});

interface ChipProps extends FaceProps {
  /** The accessibility label. Defaults to `text`. */
  label?: string;
  /** A `radio` chip is one of several exclusive choices and reports `isSelected`. */
  role?: 'button' | 'radio';
  onPress(): void;
}

export function Chip({ label, role = 'button', onPress, ...face }: ChipProps) {
  return (
    <Touchable
      label={label ?? face.text}
      role={role}
      aria-checked={role === 'radio' ? Boolean(face.isSelected) : undefined}
      onPress={() => onPress()}
      style={styles.shrink}
    >
      <ChipFace {...face} />
    </Touchable>
  );
}

export function MenuChip({
  label,
  items,
  ...face
}: FaceProps & { label?: string; items: MenuItem[] }) {
  return (
    <Menu label={label ?? face.text} items={items}>
      <ChipFace trailingGlyph={ChevronDown} {...face} />
    </Menu>
  );
}

/** Chips that wrap onto more lines. */
export function ChipGroup({ children }: { children: ReactNode }) {
  return <View style={styles.group}>{children}</View>;
}

/** One line of chips that scrolls sideways, from edge to edge. */
export function ChipBar({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <View style={styles.bar}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create((theme) => ({
  target: { minHeight: TOUCH_TARGET, paddingVertical: 4, justifyContent: 'center' },
  shrink: { maxWidth: '100%' },
  chip: (isSelected?: boolean) => ({
    minHeight: 34,
    maxWidth: 280 * theme.fontScale,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: 100,
    backgroundColor: isSelected ? theme.colors.accent : theme.colors.fill,
  }),
  text: { flexShrink: 1 },
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    flexShrink: 1,
  },
  scroller: { flexGrow: 0, flexShrink: 0 },
  bar: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: MARGIN },
}));
