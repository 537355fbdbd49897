import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Text } from '../Text';

/** A large value with a caption on its baseline. */
export function KeyFigure({ value, caption }: { value: string; caption: string }) {
  return (
    <View style={styles.figure}>
      <Text variant="title" isTabular style={styles.text}>
        {value}
      </Text>
      <Text variant="secondary" color="secondaryText" style={styles.text}>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 8,
  },
  text: { flexShrink: 1 },
});
