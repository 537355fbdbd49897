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
import { Badge, type BadgeProps } from '../../../ui/Badge';
import type { Formatter } from '../../../ui/format/formatter';
import { useFormatter } from '../../../ui/format/FormatterContext';
import { TOUCH_TARGET } from '../../../ui/theme/metrics';
import { Touchable } from '../../../ui/Touchable';

const NO_TASK: BadgeProps = { text: 'Add a next step', hue: 'amber', glyph: Plus };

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

function describeTask(formatter: Formatter, { title, dueAt }: RecordOf<'task'>): BadgeProps {
  if (dueAt === null) return { text: title, hue: 'gray', glyph: CircleCheck };
  const dayCount = formatter.getDaysFromToday(dueAt);
  if (dayCount < 0) return { text: title, detail: 'overdue', hue: 'red', glyph: CircleAlert };
  const detail = formatInlineDay(formatter, dueAt);
  return { text: title, detail, hue: dayCount === 0 ? 'green' : 'gray', glyph: CircleCheck };
}

interface NextTaskBadgeProps {
  opportunity: LinkedRecord<'opportunity'>;
  isMultiline?: boolean;
}

/** Opens the next task of `opportunity`, or adds one if it has none. */
export function NextTaskBadge({ opportunity, isMultiline }: NextTaskBadgeProps) {
  const { openScreen, openRecord } = useNavigator();
  const formatter = useFormatter();
  const { data: task } = useLiveQuery(observeNextTask, opportunity.databaseId, opportunity.id);
  // The blank has the badge's height, so that the card does not grow when the task loads.
  if (task === undefined) return <View style={styles.target} />;

  const content = task ? describeTask(formatter, task) : NO_TASK;
  const text = joinParts(content.text, content.detail);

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
      <Badge {...content} isMultiline={isMultiline} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    alignItems: 'flex-start',
    paddingVertical: 8,
  },
});
