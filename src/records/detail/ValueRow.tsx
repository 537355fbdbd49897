import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Separator } from '../../ui/Card';
import type { IconGlyph } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { Text } from '../../ui/Text';
import { MARGIN } from '../../ui/theme/metrics';
import { Touchable } from '../../ui/Touchable';
import { useCopyText } from '../useOpenUrl';

const ACTION_WIDTH = 62;

interface ValueRowProps {
  label: string;
  value: string;
  /** Makes the value a link. A long press then copies it. */
  onPress?(): void;
  /** An icon button at the trailing edge. It needs `onPress`. */
  secondaryAction?: { label: string; glyph: IconGlyph; onPress(): void };
}

/** A labelled value in a detail screen's card. */
export function ValueRow({ label, value, onPress, secondaryAction }: ValueRowProps) {
  const copyText = useCopyText();
  const copyValue = () => void copyText(label, value);
  const content = (
    <View style={[styles.row, secondaryAction && styles.rowWithAction]}>
      <Text variant="footnote" color="secondaryText">
        {label}
      </Text>
      <Text color={onPress ? 'accent' : 'text'} selectable={!onPress}>
        {value}
      </Text>
      <Separator />
    </View>
  );
  if (!onPress) return <View accessible>{content}</View>;
  return (
    <View>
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
      {secondaryAction && (
        <Touchable
          label={secondaryAction.label}
          onPress={() => secondaryAction.onPress()}
          style={styles.action}
        >
          <IconTile glyph={secondaryAction.glyph} hue="accent" shape="circle" size={34} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 1, paddingHorizontal: MARGIN, paddingVertical: 10 },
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
});
