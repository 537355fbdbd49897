import chunk from 'lodash/chunk';
import uniq from 'lodash/uniq';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { parseDateValue, type IsoDate } from '../../domain/dates';
import { Card } from '../../ui/Card';
import { useFormatter } from '../../ui/format/FormatterContext';
import { Group } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import type { AgendaDay } from './agenda';

const DAYS_PER_ROW = 7;
const MAX_DOT_COUNT = 3;
/** Seven columns must fit a phone, so their text grows only this much. */
const MAX_TEXT_SCALE = 1.2;

interface DayGridProps {
  days: AgendaDay[];
  color: string;
  onSelect(date: IsoDate): void;
}

/** The agenda at a glance: a cell per day, with a dot per event. */
export function DayGrid({ days, color, onSelect }: DayGridProps) {
  const { today, formatDate, formatLongDay, formatCount, formatNumber } = useFormatter();
  const weeks = chunk(days, DAYS_PER_ROW);
  const months = uniq(days.map(({ date }) => formatDate(date, 'monthYear')));

  function renderDay({ date, items }: AgendaDay) {
    const isToday = date === today;
    const numberColor = items.length > 0 ? 'text' : 'secondaryText';
    return (
      <Touchable
        key={date}
        label={`${formatLongDay(date)}, ${formatCount(items.length, 'event')}`}
        onPress={() => onSelect(date)}
        style={styles.cell}
      >
        <View style={[styles.number, isToday && styles.today]}>
          <Text
            color={isToday ? 'onAccent' : numberColor}
            weight={isToday ? 'semibold' : 'medium'}
            maxScale={MAX_TEXT_SCALE}
            isTabular
          >
            {formatNumber(parseDateValue(date).getDate())}
          </Text>
        </View>
        <View style={styles.dots}>
          {items.slice(0, MAX_DOT_COUNT).map((item) => (
            <View key={item.key} style={styles.dot(color)} />
          ))}
        </View>
      </Touchable>
    );
  }

  return (
    <Group title={months.join(' – ')}>
      <Card>
        <View style={styles.grid}>
          <View aria-hidden style={styles.week}>
            {weeks[0]?.map(({ date }) => (
              <Text
                key={date}
                variant="footnote"
                color="secondaryText"
                maxScale={MAX_TEXT_SCALE}
                numberOfLines={1}
                isCentered
                style={styles.weekday}
              >
                {formatDate(date, 'weekday')}
              </Text>
            ))}
          </View>
          {weeks.map((week, index) => (
            <View key={index} style={styles.week}>
              {week.map(renderDay)}
            </View>
          ))}
        </View>
      </Card>
    </Group>
  );
}

const styles = StyleSheet.create((theme) => ({
  grid: { gap: 4, paddingHorizontal: 4, paddingTop: 12, paddingBottom: 6 },
  week: { flexDirection: 'row' },
  weekday: { flex: 1 },
  cell: { flex: 1, minWidth: 0, alignItems: 'center', gap: 2, paddingBottom: 6 },
  number: {
    width: 36,
    height: 36,
    borderRadius: 18,
    alignItems: 'center',
    justifyContent: 'center',
  },
  today: { backgroundColor: theme.colors.accent },
  dots: { height: 5, flexDirection: 'row', gap: 3 },
  dot: (color: string) => ({ width: 5, height: 5, borderRadius: 3, backgroundColor: color }),
}));
