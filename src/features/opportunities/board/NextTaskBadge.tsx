import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { Observable } from 'rxjs';
import { useLiveQuery } from '../../../data/hooks/useLiveQuery';
import type { LinkedRecord } from '../../../data/links';
import { observeRead } from '../../../data/liveQueries';
import { findRecords } from '../../../data/readRecords';
import type { Store } from '../../../data/store';
import type { RecordOf } from '../../../domain/records';
import { joinParts } from '../../../domain/text';
import { formatInlineDay } from '../../../records/inlineDates';
import { getLinkValues } from '../../../records/linkValues';
import { useNavigator } from '../../../routes/NavigatorContext';
import type { Formatter } from '../../../ui/format/formatter';
import { useFormatter } from '../../../ui/format/FormatterContext';
import { Icon, type IconGlyph } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { TOUCH_TARGET } from '../../../ui/theme/metrics';
import type { Hue } from '../../../ui/theme/theme';
import { Touchable } from '../../../ui/Touchable';

interface BadgeContent {
  title: string;
  dueText?: string;
  hue: Hue;
  glyph: IconGlyph;
}

const NO_TASK: BadgeContent = { title: 'Add a next step', hue: 'amber', glyph: Plus };

/** Emits the open task of `opportunityId` that is due first, or null if it has none. */
function observeNextTask(
  store: Store,
  databaseId: string,
  opportunityId: string,
): Observable<RecordOf<'task'> | null> {
  return observeRead(store, ['task'], async () => {
    const selector = { opportunityId, status: 'open' };
    const [task] = await findRecords(store, { entityType: 'task', databaseId, selector, limit: 1 });
    return task ?? null;
  });
}

function describeTask(formatter: Formatter, { title, dueAt }: RecordOf<'task'>): BadgeContent {
  if (dueAt === null) return { title, hue: 'gray', glyph: CircleCheck };
  const dayCount = formatter.getDaysFromToday(dueAt);
  if (dayCount < 0) return { title, dueText: 'overdue', hue: 'red', glyph: CircleAlert };
  const dueText = formatInlineDay(formatter, dueAt);
  return { title, dueText, hue: dayCount === 0 ? 'green' : 'gray', glyph: CircleCheck };
}

interface NextTaskBadgeProps {
  opportunity: LinkedRecord<'opportunity'>;
  /** Fills the width and wraps. On one line, only the title is truncated, never the due day. */
  isMultiline?: boolean;
}

/** Opens the next task of `opportunity`, or adds one if it has none. */
export function NextTaskBadge({ opportunity, isMultiline }: NextTaskBadgeProps) {
  const { openScreen, openRecord } = useNavigator();
  const formatter = useFormatter();
  const { data: task } = useLiveQuery(observeNextTask, opportunity.databaseId, opportunity.id);
  // The blank has the badge's height, so that the card does not grow when the task loads.
  if (task === undefined) return <View style={[styles.target, styles.blank]} />;

  const { title, dueText, hue, glyph } = task ? describeTask(formatter, task) : NO_TASK;
  const text = joinParts(title, dueText);
  const textProps = { variant: 'footnote', weight: 'semibold', color: hue } as const;

  function openTask() {
    if (task) openRecord('task', task.id);
    else openScreen('TaskForm', { initialValues: getLinkValues('opportunity', opportunity) });
  }

  return (
    <Touchable
      label={task ? `Next step: ${text}` : `${text} for ${opportunity.name}`}
      onPress={openTask}
      style={styles.target}
    >
      <View style={[styles.badge(hue), isMultiline && styles.block]}>
        <Icon glyph={glyph} color={hue} size={13} />
        <Text {...textProps} numberOfLines={isMultiline ? 3 : 1} style={styles.text}>
          {isMultiline ? text : title}
        </Text>
        {!isMultiline && dueText !== undefined && <Text {...textProps}>· {dueText}</Text>}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  blank: { minHeight: TOUCH_TARGET },
  target: { maxWidth: '100%', justifyContent: 'center', alignItems: 'flex-start' },
  badge: (hue: Hue) => ({
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: 8,
    backgroundColor: theme.tints[hue],
  }),
  block: { alignSelf: 'stretch', gap: 6, marginVertical: 8, paddingVertical: 5 },
  text: { flexShrink: 1 },
}));
