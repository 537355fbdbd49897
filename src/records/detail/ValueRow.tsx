import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Separator } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { MARGIN } from '../../ui/theme/metrics';
import { Touchable } from '../../ui/Touchable';
import { useCopyText } from '../useOpenUrl';

interface ValueRowProps {
  label: string;
  value: string;
  /** Makes the value a link. A long press then copies it. */
  onPress?(): void;
}

/** A labelled value in a detail screen's card. */
export function ValueRow({ label, value, onPress }: ValueRowProps) {
  const copyText = useCopyText();
  const copyValue = () => void copyText(label, value);
  const content = (
    <View style={styles.row}>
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
  );
}

const styles = StyleSheet.create({
  row: { gap: 1, paddingHorizontal: MARGIN, paddingVertical: 10 },
});
