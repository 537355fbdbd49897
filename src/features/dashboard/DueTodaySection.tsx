import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet } from 'react-native-unistyles';
import { observeDueTaskCounts } from '../../data/dashboardTotals';
import { useDatabaseId } from '../../data/hooks/contexts';
import { useLiveQuery } from '../../data/hooks/useLiveQuery';
import { useRecords } from '../../data/hooks/useRecords';
import { buildDueSelector } from '../../data/taskSelectors';
import { TaskRow } from '../../records/rows/TaskRow';
import { useNavigator } from '../../routes/NavigatorContext';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { ErrorState } from '../../ui/EmptyState';
import { useFormatter } from '../../ui/format/FormatterContext';
import { Section } from '../../ui/Section';
import { Touchable } from '../../ui/Touchable';
import { EmptyRow } from './EmptyRow';

const MAX_ROW_COUNT = 5;

export function DueTodaySection() {
  const { openScreen } = useNavigator();
  const { today, formatNumber } = useFormatter();
  const {
    data: tasks,
    error,
    retry,
  } = useRecords({ entityType: 'task', selector: buildDueSelector(today), limit: MAX_ROW_COUNT });
  const { overdueCount = 0, todayCount = 0 } =
    useLiveQuery(observeDueTaskCounts, useDatabaseId(), today).data ?? {};
  if (error) return <ErrorState onRetry={retry} />;
  if (!tasks) return null;

  const overdueText = `${formatNumber(overdueCount)} overdue`;
  const allText = `All ${formatNumber(overdueCount + todayCount)}`;
  const overdueBadge = overdueCount > 0 && (
    <Touchable
      label={overdueText}
      onPress={() => openScreen('TaskList', { preset: 'overdue' })}
      style={styles.badge}
    >
      <Badge text={overdueText} hue="red" />
    </Touchable>
  );
  const actions =
    tasks.length > 0
      ? [
          {
            text: allText,
            label: `${allText} due tasks`,
            onPress: () => openScreen('TaskList', { preset: 'due' }),
          },
        ]
      : [];

  return (
    <Section title="Due today" titleAccessory={overdueBadge} actions={actions}>
      <Card>
        {tasks.map((task) => (
          <TaskRow key={task.id} record={task} isTodayImplied />
        ))}
        {tasks.length === 0 && (
          <EmptyRow title="Nothing due today" glyph={CircleCheck} hue="green" />
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ badge: { justifyContent: 'center', marginVertical: -4 } });
