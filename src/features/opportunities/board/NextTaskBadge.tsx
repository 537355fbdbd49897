import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native-unistyles';
import type { Observable } from 'rxjs';
import { useLiveQuery } from '../../../data/hooks/useLiveQuery';
import type { LinkedRecord } from '../../../data/links';
import { observeRead } from '../../../data/liveQueries';
import { findRecords } from '../../../data/readRecords';
import type { Store } from '../../../data/store';
import type { RecordOf } from '../../../domain/records';
import { joinParts } from '../../../domain/text';
import { getLinkValues } from '../../../records/linkValues';
import { useNavigator } from '../../../routes/NavigatorContext';
import { Badge } from '../../../ui/Badge';
import type { Formatter } from '../../../ui/format/formatter';
import { useFormatter } from '../../../ui/format/FormatterContext';
import type { IconGlyph } from '../../../ui/Icon';
import type { Hue } from '../../../ui/theme/theme';
import { Touchable } from '../../../ui/Touchable';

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

function describeTask(
  formatter: Formatter,
  { title, dueAt }: RecordOf<'task'>,
): { text: string; hue: Hue; glyph: IconGlyph } {
  if (dueAt === null) return { text: title, hue: 'gray', glyph: CircleCheck };
  const dayCount = formatter.getDaysFromToday(dueAt);
  if (dayCount < 0) return { text: joinParts(title, 'overdue'), hue: 'red', glyph: CircleAlert };
  if (dayCount === 0) return { text: joinParts(title, 'today'), hue: 'green', glyph: CircleCheck };
  return { text: joinParts(title, formatter.formatDay(dueAt)), hue: 'gray', glyph: CircleCheck };
}

/** Opens the next task of `opportunity`, or adds one if it has none. */
export function NextTaskBadge({ opportunity }: { opportunity: LinkedRecord<'opportunity'> }) {
  const { openScreen, openRecord } = useNavigator();
  const formatter = useFormatter();
  const { data: task } = useLiveQuery(observeNextTask, opportunity.databaseId, opportunity.id);
  if (task === undefined) return null;

  if (task === null) {
    const initialValues = getLinkValues('opportunity', opportunity);
    return (
      <Touchable
        label={`Add a next step for ${opportunity.name}`}
        onPress={() => openScreen('TaskForm', { initialValues })}
        style={styles.target}
      >
        <Badge text="Add a next step" hue="amber" glyph={Plus} />
      </Touchable>
    );
  }
  const badge = describeTask(formatter, task);
  return (
    <Touchable
      label={`Next step: ${badge.text}`}
      onPress={() => openRecord('task', task.id)}
      style={styles.target}
    >
      <Badge {...badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', justifyContent: 'center', alignItems: 'flex-start' },
});
