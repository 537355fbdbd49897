import { useRecords } from '../../data/hooks/useRecords';
import { HistoryTimeline } from '../../records/rows/HistoryTimeline';
import { useNavigator } from '../../routes/NavigatorContext';
import { Card } from '../../ui/Card';
import { ErrorState } from '../../ui/EmptyState';
import { Section } from '../../ui/Section';

const MAX_ROW_COUNT = 10;

export function LatestHistorySection() {
  const { openScreen } = useNavigator();
  const {
    data: entries,
    error,
    retry,
  } = useRecords({ entityType: 'history', limit: MAX_ROW_COUNT });
  if (error) return <ErrorState onRetry={retry} />;
  if (!entries?.length) return null;
  return (
    <Section
      title="Latest history"
      actions={[{ text: 'All', label: 'All history', onPress: () => openScreen('HistoryList') }]}
    >
      <Card>
        <HistoryTimeline records={entries} />
      </Card>
    </Section>
  );
}
