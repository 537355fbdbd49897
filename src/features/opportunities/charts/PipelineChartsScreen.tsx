import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useDatabaseId } from '../../../data/hooks/contexts';
import { useLiveQuery } from '../../../data/hooks/useLiveQuery';
import { getCurrencies, observeStageTotals } from '../../../data/opportunityTotals';
import type { ScreenProps } from '../../../routes/screens';
import { useServices } from '../../../services/ServicesContext';
import { ColumnChart } from '../../../ui/charts/ColumnChart';
import { KeyFigure } from '../../../ui/charts/KeyFigure';
import { Chip, ChipGroup } from '../../../ui/Chip';
import { EmptyState, ErrorState } from '../../../ui/EmptyState';
import { useFormatter } from '../../../ui/format/FormatterContext';
import { Row } from '../../../ui/Row';
import { Screen } from '../../../ui/Screen';
import { ScrollContent } from '../../../ui/ScrollContent';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { ChartBody, ChartSection } from './ChartSection';
import { buildForecastPeriods, buildWonPeriods, MAX_PAST_MONTH_COUNT } from './periods';
import { usePeriodBars, type ChartScope } from './usePeriodBars';
import { WinRateSection } from './WinRateSection';

const RANGE_OPTIONS = [MAX_PAST_MONTH_COUNT / 2, MAX_PAST_MONTH_COUNT].map((monthCount) => ({
  value: String(monthCount),
  label: `Last ${monthCount} months`,
}));

function WonSection({ scope, monthCount }: { scope: ChartScope; monthCount: number }) {
  const query = usePeriodBars(
    buildWonPeriods(useFormatter(), monthCount),
    scope,
    'amount',
    'green',
  );
  return (
    <ChartSection title="Won by month" query={query}>
      <ChartBody>
        <KeyFigure value={query.totalText} caption={`in the last ${monthCount} months`} />
        <ColumnChart bars={query.bars} />
      </ChartBody>
    </ChartSection>
  );
}

function ForecastSection({ scope }: { scope: ChartScope }) {
  const { months, remainders } = buildForecastPeriods(useFormatter());
  const query = usePeriodBars([...months, ...remainders], scope, 'weightedAmount', 'violet');
  const remainderBars = query.bars.slice(months.length).filter((bar) => bar.count > 0);
  return (
    <ChartSection title="Forecast by close month" query={query}>
      <ChartBody>
        <KeyFigure value={query.totalText} caption="weighted, still open" />
        <ColumnChart bars={query.bars.slice(0, months.length)} />
      </ChartBody>
      {remainderBars.map(({ title, label, valueText, onPress }) => (
        <Row
          key={title}
          title={title}
          label={label}
          trailing={valueText}
          hasChevron
          onPress={onPress}
        />
      ))}
    </ChartSection>
  );
}

function Charts({
  currencies,
  initialCurrency,
}: {
  currencies: string[];
  initialCurrency?: string;
}) {
  const [chosenCurrency, setChosenCurrency] = useState(initialCurrency);
  const [monthCount, setMonthCount] = useState(MAX_PAST_MONTH_COUNT / 2);
  const currency = currencies.find((code) => code === chosenCurrency) ?? currencies[0];
  if (currency === undefined) {
    return (
      <EmptyState
        glyph={ChartColumn}
        hue="violet"
        title="Nothing to chart yet"
        message="Add an opportunity to see your forecast, what you’ve won and your win rate."
      />
    );
  }

  const scope: ChartScope = { currency, filters: currencies.length > 1 ? { currency } : {} };
  return (
    <>
      {currencies.length > 1 && (
        <ChipGroup>
          {currencies.map((code) => (
            <Chip
              key={code}
              role="radio"
              text={code}
              isSelected={code === currency}
              onPress={() => setChosenCurrency(code)}
            />
          ))}
        </ChipGroup>
      )}
      <ForecastSection scope={scope} />
      <View style={styles.period}>
        <SegmentedControl
          label="Period"
          options={RANGE_OPTIONS}
          value={String(monthCount)}
          onChange={(value) => setMonthCount(Number(value))}
        />
      </View>
      <View style={styles.outcomes}>
        <View style={styles.won}>
          <WonSection scope={scope} monthCount={monthCount} />
        </View>
        <View style={styles.winRate}>
          <WinRateSection currency={currency} monthCount={monthCount} />
        </View>
      </View>
    </>
  );
}

/** The forecast, the won amounts and the win rate, for one currency at a time. */
export function PipelineChartsScreen({ route }: ScreenProps<'PipelineCharts'>) {
  const { locale } = useServices();
  const {
    data: totals,
    error,
    retry,
  } = useLiveQuery(observeStageTotals, { entityType: 'opportunity', databaseId: useDatabaseId() });
  return (
    <Screen title="Pipeline charts">
      <ScrollContent>
        {Boolean(error) && <ErrorState onRetry={retry} />}
        {totals && (
          <Charts
            currencies={getCurrencies(totals, locale.currencyCode)}
            initialCurrency={route.params?.currency}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  // The period applies to the charts below it, so it sits closer to them.
  period: { marginTop: 12, marginBottom: -8 },
  outcomes: { flexDirection: 'row', flexWrap: 'wrap', gap: 16 },
  won: { flexGrow: 2, flexShrink: 1, flexBasis: 400 * theme.fontScale },
  winRate: { flexGrow: 1, flexShrink: 1, flexBasis: 270 * theme.fontScale },
}));
