import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { AttentionCount } from '../../data/attention';
import {
  ATTENTION_LISTS,
  formatAttentionCount,
  useAttentionCounts,
} from '../../records/attention/attentionLists';
import { useNavigator } from '../../routes/NavigatorContext';
import type { ScreenProps } from '../../routes/screens';
import { Card } from '../../ui/Card';
import { EmptyState, ErrorState } from '../../ui/EmptyState';
import { ReadableColumn } from '../../ui/ReadableColumn';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';
import { Section } from '../../ui/Section';

const SECTION_ROW_COUNT = 5;

function ReasonSection({ reason, count }: AttentionCount) {
  const { openScreen } = useNavigator();
  const { label, FirstRows } = ATTENTION_LISTS[reason];
  const allText = `All ${formatAttentionCount(count)}`;
  const allAction = {
    text: allText,
    label: `${allText} in ${label}`,
    onPress: () => openScreen('NeedsAttention', { reason }),
  };
  return (
    <Section title={label} actions={count > SECTION_ROW_COUNT ? [allAction] : []}>
      <Card>
        <FirstRows limit={SECTION_ROW_COUNT} />
      </Card>
    </Section>
  );
}

function ReasonSections() {
  const { data: counts, error, retry } = useAttentionCounts();
  if (error) return <ErrorState onRetry={retry} />;
  if (counts?.length === 0) {
    return (
      <EmptyState
        glyph={CircleCheck}
        hue="green"
        title="Nothing needs attention"
        message="Quiet contacts, stalled opportunities and ending warranties show up here."
      />
    );
  }
  return counts?.map((count) => <ReasonSection key={count.reason} {...count} />);
}

/** The first records of every reason, or all the records of the route's `reason`. */
export function NeedsAttentionScreen({ route }: ScreenProps<'NeedsAttention'>) {
  const reason = route.params?.reason;
  if (!reason) {
    return (
      <Screen title="Needs attention">
        <ScrollContent>
          <ReasonSections />
        </ScrollContent>
      </Screen>
    );
  }

  const { label, FullList } = ATTENTION_LISTS[reason];
  return (
    <Screen title={label}>
      <ReadableColumn>
        <FullList
          emptyState={
            <EmptyState
              glyph={CircleCheck}
              hue="green"
              title="All caught up"
              message="Nothing is left in this list."
            />
          }
        />
      </ReadableColumn>
    </Screen>
  );
}
