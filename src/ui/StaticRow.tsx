import { View } from 'react-native';
import { getRowLabel, RowContent, type RowContentProps } from './Row';

/** A row without an action, which VoiceOver reads as one phrase. */
export function StaticRow(content: RowContentProps & { title: string }) {
  return (
    <View accessible role="group" aria-label={getRowLabel(content)}>
      <RowContent {...content} />
    </View>
  );
}
