import sumBy from 'lodash/sumBy';
import {
  ATTENTION_LISTS,
  formatAttentionCount,
  useAttentionCounts,
} from '../../records/attention/attentionLists';
import { useNavigator } from '../../routes/NavigatorContext';
import { Card } from '../../ui/Card';
import { ErrorState } from '../../ui/EmptyState';
import { Section } from '../../ui/Section';

const MAX_ROW_COUNT = 6;

/** The reasons share the rows equally. The section is absent while nothing needs attention. */
export function NeedsAttentionSection() {
  const { openScreen } = useNavigator();
  const { data: counts, error, retry } = useAttentionCounts();
  if (error) return <ErrorState onRetry={retry} />;
  if (!counts?.length) return null;

  const totalCount = sumBy(counts, 'count');
  const limit =
    totalCount <= MAX_ROW_COUNT ? MAX_ROW_COUNT : Math.floor(MAX_ROW_COUNT / counts.length);
  const allText = `All ${formatAttentionCount(totalCount)}`;
  const allAction = {
    text: allText,
    label: `${allText} that need attention`,
    onPress: () => openScreen('NeedsAttention'),
  };
  return (
    <Section title="Needs attention" actions={[allAction]}>
      <Card>
        {counts.map(({ reason }) => {
          const { FirstRows } = ATTENTION_LISTS[reason];
          return <FirstRows key={reason} limit={limit} />;
        })}
      </Card>
    </Section>
  );
}
