import sumBy from 'lodash/sumBy';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useDatabaseId } from '../../data/hooks/contexts';
import { useLiveQuery } from '../../data/hooks/useLiveQuery';
import {
  getCurrencies,
  observeStageTotals,
  sumTotals,
  type StageTotal,
} from '../../data/opportunityTotals';
import { OPEN_STAGES, STAGE_LABELS } from '../../domain/entities/opportunity';
import { STAGE_HUES } from '../../records/stagePresentation';
import { useAddRecord } from '../../records/useAddRecord';
import { formatRecordCount } from '../../records/formatRecordCount';
import { useNavigator } from '../../routes/NavigatorContext';
import { useServices } from '../../services/ServicesContext';
import { Card, Separator } from '../../ui/Card';
import { BarChart } from '../../ui/charts/BarChart';
import type { Bar } from '../../ui/charts/bars';
import { KeyFigure } from '../../ui/charts/KeyFigure';
import { ErrorState } from '../../ui/EmptyState';
import { useFormatter } from '../../ui/format/FormatterContext';
import { Icon } from '../../ui/Icon';
import { Section } from '../../ui/Section';
import { MARGIN } from '../../ui/theme/metrics';
import { Touchable } from '../../ui/Touchable';
import { EmptyRow } from './EmptyRow';

interface CurrencyPipelineProps {
  /** The totals of the open stages, in every currency. */
  totals: StageTotal[];
  currency: string;
  isOnlyCurrency: boolean;
}

function CurrencyPipeline({ totals, currency, isOnlyCurrency }: CurrencyPipelineProps) {
  const { openScreen } = useNavigator();
  const formatter = useFormatter();
  const total = sumTotals(totals, currency);
  const weightedText = formatter.formatMoney(total.weightedAmount, currency);
  const caption = `weighted of ${formatter.formatMoney(total.amount, currency)}`;

  // Several currencies would fill the Dashboard with empty bars.
  const stages = OPEN_STAGES.filter(
    (stage) =>
      isOnlyCurrency || totals.some((item) => item.stage === stage && item.currency === currency),
  );
  const bars = stages.map((stage): Bar => {
    const { count, amount } = sumTotals(
      totals.filter((stageTotal) => stageTotal.stage === stage),
      currency,
    );
    const valueText = formatter.formatMoney(amount, currency);
    const filters = { stage, ...(!isOnlyCurrency && { currency }) };
    return {
      title: STAGE_LABELS[stage],
      detail: formatter.formatNumber(count),
      value: Number(amount),
      valueText,
      hue: STAGE_HUES[stage],
      label: `${STAGE_LABELS[stage]}, ${formatRecordCount(formatter, 'opportunity', count)}, ${valueText}`,
      onPress: () => openScreen('OpportunityList', { preset: 'open', filters }),
    };
  });

  return (
    <View style={styles.pipeline}>
      <Touchable
        label={`${weightedText} ${caption}`}
        accessibilityHint="Opens the charts"
        onPress={() => openScreen('PipelineCharts', { currency })}
        style={styles.total}
      >
        <KeyFigure value={weightedText} caption={caption} />
        <Icon glyph={ChevronRight} size={18} color="secondaryText" />
      </Touchable>
      <BarChart bars={bars} />
      <Separator />
    </View>
  );
}

/** The open opportunities by stage, with one total per currency. */
export function PipelineSection() {
  const { openScreen } = useNavigator();
  const { locale } = useServices();
  const { formatNumber } = useFormatter();
  const addRecord = useAddRecord();
  const { data, error, retry } = useLiveQuery(observeStageTotals, {
    entityType: 'opportunity',
    databaseId: useDatabaseId(),
  });
  if (error) return <ErrorState onRetry={retry} />;
  if (!data) return null;

  const totals = data.filter((total) => OPEN_STAGES.includes(total.stage));

  if (totals.length === 0) {
    const chartsAction = {
      text: 'Charts',
      label: 'Pipeline charts',
      onPress: () => openScreen('PipelineCharts'),
    };
    const addAction = {
      text: 'Add',
      label: 'Add to the pipeline',
      onPress: () => void addRecord('opportunity'),
    };
    return (
      <Section title="Pipeline" actions={data.length > 0 ? [chartsAction, addAction] : [addAction]}>
        <Card>
          <EmptyRow title="No open opportunities" glyph={TrendingUp} hue="violet" />
        </Card>
      </Section>
    );
  }

  const currencies = getCurrencies(totals, locale.currencyCode);
  const openText = `${formatNumber(sumBy(totals, 'count'))} open`;
  const openList = () => openScreen('OpportunityList', { preset: 'open' });
  return (
    <Section
      title="Pipeline"
      actions={[{ text: openText, label: `${openText} opportunities`, onPress: openList }]}
    >
      <Card>
        {currencies.map((currency) => (
          <CurrencyPipeline
            key={currency}
            totals={totals}
            currency={currency}
            isOnlyCurrency={currencies.length === 1}
          />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  pipeline: { paddingHorizontal: MARGIN, paddingTop: 10, paddingBottom: 8 },
  total: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 4 },
});
