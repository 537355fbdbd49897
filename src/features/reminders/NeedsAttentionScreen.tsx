import { useNavigation, type NavigationProp } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {
  ATTENTION_LISTS,
  formatAttentionCount,
  useAttentionCounts,
} from '../../records/attention/attentionLists';
import type { ScreenParameters, ScreenProps } from '../../routes/screens';
import { Chip, ChipBar } from '../../ui/Chip';
import { EmptyState, ErrorState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';

const TITLE = 'Needs attention';

/** Every record that needs attention, one reason at a time. */
export function NeedsAttentionScreen({ route }: ScreenProps<'NeedsAttention'>) {
  const navigation = useNavigation<NavigationProp<ScreenParameters, 'NeedsAttention'>>();
  const { data: counts, error, retry } = useAttentionCounts();
  const selected = counts?.find(({ reason }) => reason === route.params?.reason) ?? counts?.[0];

  if (!selected) {
    return (
      <Screen title={TITLE}>
        <ScrollContent>
          {Boolean(error) && <ErrorState onRetry={retry} />}
          {counts && (
            <EmptyState
              glyph={CircleCheck}
              hue="green"
              title="Nothing needs attention"
              message="Quiet contacts, stalled opportunities and ending warranties show up here."
            />
          )}
        </ScrollContent>
      </Screen>
    );
  }

  const { FullList } = ATTENTION_LISTS[selected.reason];
  const chips = (
    <ChipBar>
      {counts?.map(({ reason, count }) => (
        <Chip
          key={reason}
          role="radio"
          text={`${ATTENTION_LISTS[reason].label} ${formatAttentionCount(count)}`}
          isSelected={reason === selected.reason}
          onPress={() => navigation.setParams({ reason })}
        />
      ))}
    </ChipBar>
  );
  return (
    <Screen title={TITLE}>
      <FullList header={chips} />
    </Screen>
  );
}
