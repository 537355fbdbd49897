import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { sumTotals, type MoneyTotal } from '../../../data/opportunityTotals';
import { RingChart } from '../../../ui/charts/RingChart';
import { useFormatter } from '../../../ui/format/FormatterContext';
import { RowContent } from '../../../ui/Row';
import { Text } from '../../../ui/Text';
import type { ColorName } from '../../../ui/theme/theme';
import { ChartBody, ChartSection } from './ChartSection';
import { buildClosedSelector } from './periods';
import { useSelectorTotals } from './usePeriodBars';

/** The share of won opportunities among those closed in the last `monthCount` months, by count. */
export function WinRateSection({ currency, monthCount }: { currency: string; monthCount: number }) {
  const formatter = useFormatter();
  const { data, isCurrent, error, retry } = useSelectorTotals(currency, [
    buildClosedSelector(formatter, 'won', monthCount),
    buildClosedSelector(formatter, 'lost', monthCount),
  ]);
  const emptyTotal = sumTotals([], currency);
  const [won = emptyTotal, lost = emptyTotal] = data ?? [];
  const closedCount = won.count + lost.count;

  function renderTotal(verb: string, color: ColorName, total: MoneyTotal) {
    return (
      <View accessible>
        <Text
          weight="semibold"
          color={color}
        >{`${formatter.formatNumber(total.count)} ${verb}`}</Text>
        <Text variant="secondary" color="secondaryText" isTabular>
          {formatter.formatMoney(total.amount, total.currency)}
        </Text>
      </View>
    );
  }

  return (
    <ChartSection title="Win rate" query={{ isLoading: !isCurrent, error, retry }}>
      {closedCount === 0 ? (
        <RowContent
          title="Nothing won or lost in this period"
          titleColor="secondaryText"
          lineCount={2}
        />
      ) : (
        <ChartBody>
          <View style={styles.content}>
            <RingChart
              label="Win rate"
              percentage={Math.round((100 * won.count) / closedCount)}
              hue="green"
            />
            <View style={styles.totals}>
              {renderTotal('won', 'green', won)}
              {renderTotal('lost', 'text', lost)}
            </View>
          </View>
        </ChartBody>
      )}
    </ChartSection>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 24,
    rowGap: 12,
  },
  totals: { flexShrink: 1, gap: 10 },
});
