import sumBy from 'lodash/sumBy';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { observeOpenCaseCounts } from '../../data/dashboardTotals';
import { useDatabaseId } from '../../data/hooks/contexts';
import { useLiveQuery } from '../../data/hooks/useLiveQuery';
import { CASE_PRIORITY_LABELS, type CasePriority } from '../../domain/entities/case';
import { useNavigator } from '../../routes/NavigatorContext';
import { Card } from '../../ui/Card';
import { ErrorState } from '../../ui/EmptyState';
import { useFormatter } from '../../ui/format/FormatterContext';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import type { ColorName } from '../../ui/theme/theme';
import { useIsLargeText } from '../../ui/theme/useTheme';
import { Touchable } from '../../ui/Touchable';
import { EmptyRow } from './EmptyRow';

const PRIORITY_COLORS: Record<CasePriority, ColorName> = {
  urgent: 'red',
  high: 'amber',
  normal: 'text',
  low: 'secondaryText',
};
const PRIORITIES = Object.keys(PRIORITY_COLORS) as CasePriority[];

function PriorityTile({ priority, count }: { priority: CasePriority; count: number }) {
  const { openScreen } = useNavigator();
  const { formatNumber, formatCount } = useFormatter();
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      label={`${CASE_PRIORITY_LABELS[priority]}, ${formatCount(count, 'open case')}`}
      feedback="highlight"
      onPress={() => openScreen('CaseList', { preset: 'open', filters: { priority } })}
      style={[styles.tile, isLargeText && styles.largeTile]}
    >
      <Text
        variant="title"
        color={count > 0 ? PRIORITY_COLORS[priority] : 'secondaryText'}
        isTabular
      >
        {formatNumber(count)}
      </Text>
      <Text variant="footnote" color="secondaryText">
        {CASE_PRIORITY_LABELS[priority]}
      </Text>
    </Touchable>
  );
}

/** The number of new and working cases of each priority. */
export function OpenCasesSection() {
  const { openScreen } = useNavigator();
  const { formatNumber } = useFormatter();
  const { data: counts, error, retry } = useLiveQuery(observeOpenCaseCounts, useDatabaseId());
  if (error) return <ErrorState onRetry={retry} />;
  if (!counts) return null;

  const totalCount = sumBy(PRIORITIES, (priority) => counts[priority]);
  if (totalCount === 0) {
    return (
      <Section title="Open cases">
        <Card>
          <EmptyRow title="No open cases" glyph={CircleCheck} hue="green" />
        </Card>
      </Section>
    );
  }

  const allText = `All ${formatNumber(totalCount)}`;
  const openList = () => openScreen('CaseList', { preset: 'open' });
  return (
    <Section
      title="Open cases"
      actions={[{ text: allText, label: `${allText} open cases`, onPress: openList }]}
    >
      <Card>
        <View style={styles.tiles}>
          {PRIORITIES.map((priority) => (
            <PriorityTile key={priority} priority={priority} count={counts[priority]} />
          ))}
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap' },
  tile: { flexGrow: 1, minWidth: '25%', alignItems: 'center', paddingVertical: 12 },
  largeTile: { minWidth: '50%' },
});
