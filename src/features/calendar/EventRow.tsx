import CircleCheck from 'lucide-react-native/icons/circle-check';
import Repeat from 'lucide-react-native/icons/repeat';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { LinkedRecord } from '../../data/links';
import { joinParts } from '../../domain/text';
import { describeCustomer } from '../../records/linkValues';
import type { Formatter } from '../../ui/format/formatter';
import { useFormatter } from '../../ui/format/FormatterContext';
import { Icon } from '../../ui/Icon';
import { Row, RowContent } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { useIsLargeText } from '../../ui/theme/useTheme';
import type { AgendaItem } from './agenda';

const BAR_WIDTH = 4;

/** Returns one or two lines, such as "9:00 AM" and "9:30 AM", or "Until 2:00 PM". */
function formatTimes(formatter: Formatter, { startsAt, endsAt }: AgendaItem): string[] {
  const [start, end] = [startsAt, endsAt].map((time) => time && formatter.formatDate(time, 'time'));
  if (start) return end && end !== start ? [start, end] : [start];
  return [end ? `Until ${end}` : 'All day'];
}

interface EventRowProps {
  item: AgendaItem;
  /** The color of the event's calendar. */
  color: string | undefined;
  task?: LinkedRecord<'task'>;
  onPress?(): void;
}

export function EventRow({ item, color, task, onPress }: EventRowProps) {
  const isLargeText = useIsLargeText();
  const times = formatTimes(useFormatter(), item);
  const { event, dayNumber, dayCount } = item;
  const title = event.title.trim() || 'Untitled event';
  const subtitle = joinParts(
    dayCount > 1 && `Day ${dayNumber} of ${dayCount}`,
    task && describeCustomer(task.links),
    event.location,
  );
  const taskStatus = task?.status === 'done' ? 'Completed task' : 'Task';
  const traits = joinParts(event.isRecurring && 'Repeats', task && taskStatus);
  const label = [title, times.join(' to '), subtitle, traits].filter(Boolean).join(', ');

  const content = {
    title,
    // Icons do not grow with the text, so large text spells them out.
    subtitle: isLargeText ? joinParts(subtitle, traits) : subtitle,
    leadingWidth: BAR_WIDTH,
    titleAccessory: !isLargeText && (
      <>
        {task && (
          <Icon glyph={CircleCheck} size={15} color={task.status === 'done' ? 'green' : 'accent'} />
        )}
        {event.isRecurring && <Icon glyph={Repeat} size={14} color="secondaryText" />}
      </>
    ),
    trailing: (isLargeText ? [times.join(' – ')] : times).map((time, index) => (
      <Text key={time} variant="footnote" color={index === 0 ? 'text' : 'secondaryText'} isTabular>
        {time}
      </Text>
    )),
  };
  return (
    <View {...(!onPress && { accessible: true, role: 'group', 'aria-label': label })}>
      {onPress ? <Row {...content} label={label} onPress={onPress} /> : <RowContent {...content} />}
      <View style={styles.bar(color)} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: (color: string | undefined) => ({
    position: 'absolute',
    top: 12,
    bottom: 12,
    left: 16,
    width: BAR_WIDTH,
    borderRadius: BAR_WIDTH / 2,
    backgroundColor: color,
    pointerEvents: 'none',
  }),
});
