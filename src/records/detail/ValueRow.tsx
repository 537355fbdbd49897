import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Badge } from '../../ui/Badge';
import { Card, Separator } from '../../ui/Card';
import type { IconGlyph } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { Text } from '../../ui/Text';
import { MARGIN } from '../../ui/theme/metrics';
import { Touchable } from '../../ui/Touchable';
import { useCopyText } from '../useCopyText';

export const VALUE_ICON_SIZE = 34;
const ACTION_WIDTH = 62;
/** Two columns of this width fit the detail pane of a tablet, and one fits a phone. */
const MIN_COLUMN_WIDTH = 240;
/** A longer value takes the full width of the card. */
const MAX_COLUMN_TEXT_LENGTH = 28;

/** A card of `ValueRow` elements, in two columns where they fit. */
export function ValueCard({ children }: { children: ReactNode }) {
  return (
    <Card>
      <View style={styles.cells}>{children}</View>
    </Card>
  );
}

interface ValueRowProps {
  label: string;
  value: string;
  /** Makes the value a link. A long press then copies it. */
  onPress?(): void;
  /** A picture of the value at the trailing edge, of `VALUE_ICON_SIZE`. */
  icon?: ReactNode;
  /** An icon button at the trailing edge. It needs `onPress`. */
  secondaryAction?: { label: string; glyph: IconGlyph; onPress(): void };
}

/** A labelled value in a `ValueCard`. */
export function ValueRow({ label, value, onPress, icon, secondaryAction }: ValueRowProps) {
  const copyText = useCopyText();
  const copyValue = () => void copyText(label, value);
  const content = (
    <View style={[styles.row, Boolean(icon ?? secondaryAction) && styles.rowWithAction]}>
      <Text variant="footnote" color="secondaryText">
        {label}
      </Text>
      <Text color={onPress ? 'accent' : 'text'} selectable={!onPress}>
        {value}
      </Text>
      {icon !== undefined && <View style={styles.action}>{icon}</View>}
    </View>
  );
  const isFullWidth = value.length > MAX_COLUMN_TEXT_LENGTH || value.includes('\n');
  return (
    <View accessible={!onPress} style={styles.cell(isFullWidth)}>
      {onPress ? (
        <Touchable
          label={`${label}, ${value}`}
          feedback="highlight"
          onPress={() => onPress()}
          onLongPress={copyValue}
          accessibilityActions={[{ name: 'copy', label: 'Copy' }]}
          onAccessibilityAction={copyValue}
        >
          {content}
        </Touchable>
      ) : (
        content
      )}
      {secondaryAction && (
        <Touchable
          label={secondaryAction.label}
          onPress={() => secondaryAction.onPress()}
          style={styles.action}
        >
          <IconTile
            glyph={secondaryAction.glyph}
            hue="accent"
            shape="circle"
            size={VALUE_ICON_SIZE}
          />
        </Touchable>
      )}
      <Separator />
    </View>
  );
}

export function TagsRow({ label, tags }: { label: string; tags: string[] }) {
  const isFullWidth = tags.join(', ').length > MAX_COLUMN_TEXT_LENGTH;
  return (
    <View accessible style={styles.cell(isFullWidth)}>
      <View style={styles.row}>
        <Text variant="footnote" color="secondaryText">
          {label}
        </Text>
        <View style={styles.tags}>
          {tags.map((tag) => (
            <Badge key={tag} text={tag} hue="gray" />
          ))}
        </View>
      </View>
      <Separator />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  cells: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: (isFullWidth: boolean) => ({
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: isFullWidth ? '100%' : MIN_COLUMN_WIDTH * Math.max(1, theme.fontScale),
  }),
  row: { gap: 1, paddingHorizontal: MARGIN, paddingVertical: 10 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 2 },
  rowWithAction: { paddingRight: ACTION_WIDTH },
  action: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
