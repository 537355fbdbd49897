import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useFormatter } from '../../ui/format/FormatterContext';
import { Text } from '../../ui/Text';
import { MARGIN } from '../../ui/theme/metrics';
import { useIsLargeText } from '../../ui/theme/useTheme';
import { RecordRow, type EntityRowProps, type EntityRowsProps } from '../RecordRow';
import { describeHistoryEntry, HISTORY_ICON_SIZE, HistoryIcon } from './HistoryRow';

const CONNECTOR_GAP = 4;
const TOP_CONNECTOR_HEIGHT = 5;

interface TimelineRowProps extends EntityRowProps<'history'> {
  isFirst: boolean;
  isLast: boolean;
}

function TimelineRow({ isFirst, isLast, ...props }: TimelineRowProps) {
  const isLargeText = useIsLargeText();
  const { time, ...texts } = describeHistoryEntry(useFormatter(), props);
  const timeText = (
    <Text variant="footnote" color="secondaryText" style={!isLargeText && styles.time}>
      {time}
    </Text>
  );
  return (
    <RecordRow
      {...texts}
      {...(isLargeText ? { trailing: timeText } : { titleAccessory: timeText })}
      entityType="history"
      record={props.record}
      leadingWidth={HISTORY_ICON_SIZE}
      hasSeparator={false}
      overlay={
        <View style={styles.rail}>
          <View style={[styles.connector(!isFirst), styles.topConnector]} />
          <HistoryIcon type={props.record.type} />
          <View style={[styles.connector(!isLast), styles.bottomConnector]} />
        </View>
      }
    />
  );
}

/** The history entries of a card, with a line that connects their icons. */
export function HistoryTimeline({ records, omittedTypes }: EntityRowsProps<'history'>) {
  return (
    <View style={styles.timeline}>
      {records.map((record, index) => (
        <TimelineRow
          key={record.id}
          record={record}
          omittedTypes={omittedTypes}
          isFirst={index === 0}
          isLast={index === records.length - 1}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  timeline: { paddingVertical: 4 },
  time: { flexShrink: 0, marginLeft: 'auto', paddingLeft: 6 },
  rail: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: MARGIN,
    alignItems: 'center',
    gap: CONNECTOR_GAP,
    pointerEvents: 'none',
  },
  connector: (isVisible: boolean) => ({
    width: 2,
    backgroundColor: isVisible ? theme.colors.separator : 'transparent',
  }),
  topConnector: { height: TOP_CONNECTOR_HEIGHT },
  bottomConnector: { flex: 1 },
}));
