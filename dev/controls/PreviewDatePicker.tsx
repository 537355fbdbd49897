import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { set } from 'date-fns/set';
import { startOfMonth } from 'date-fns/startOfMonth';
import range from 'lodash/range';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatIsoDate } from '../../src/domain/dates';
import type { DatePickerProps } from '../../src/services/controls';
import { useFormatter } from '../../src/ui/format/FormatterContext';
import { Icon } from '../../src/ui/Icon';
import { Text } from '../../src/ui/Text';
import { useTheme } from '../../src/ui/theme/useTheme';
import { Touchable } from '../../src/ui/Touchable';
import { TimeWheels } from './TimeWheels';

function Calendar({ value, onChange }: DatePickerProps) {
  const { formatDate, today } = useFormatter();
  const { colors } = useTheme();
  const [month, setMonth] = useState(() => startOfMonth(value));
  const firstWeekday = month.getDay();

  function renderDay(dayNumber: number) {
    const day = set(value, { year: month.getFullYear(), month: month.getMonth(), date: dayNumber });
    const date = formatIsoDate(day);
    const isSelected = date === formatIsoDate(value);
    const unselectedColor = date === today ? 'accent' : 'text';
    return (
      <Touchable
        key={dayNumber}
        role="radio"
        label={formatDate(date, 'longDate')}
        aria-checked={isSelected}
        onPress={() => onChange(day)}
        style={styles.cell}
      >
        <View style={[styles.day, isSelected && { backgroundColor: colors.accent }]}>
          <Text
            color={isSelected ? 'onAccent' : unselectedColor}
            weight={isSelected ? 'semibold' : 'regular'}
            maxScale={1.2}
          >
            {dayNumber}
          </Text>
        </View>
      </Touchable>
    );
  }

  return (
    <View style={styles.calendar}>
      <View style={styles.header}>
        <Text weight="semibold" maxScale={1.2} style={styles.month}>
          {formatDate(formatIsoDate(month), 'monthYear')}
        </Text>
        <Touchable
          label="Previous month"
          onPress={() => setMonth(addMonths(month, -1))}
          style={styles.arrow}
        >
          <Icon glyph={ChevronLeft} color="accent" size={24} />
        </Touchable>
        <Touchable
          label="Next month"
          onPress={() => setMonth(addMonths(month, 1))}
          style={styles.arrow}
        >
          <Icon glyph={ChevronRight} color="accent" size={24} />
        </Touchable>
      </View>
      <View style={styles.grid}>
        {range(7).map((weekday) => (
          <Text
            key={weekday}
            variant="footnote"
            weight="semibold"
            color="secondaryText"
            maxScale={1}
            isCentered
            style={styles.cell}
          >
            {formatDate(formatIsoDate(addDays(month, weekday - firstWeekday)), 'weekday')}
          </Text>
        ))}
      </View>
      <View style={styles.grid}>
        <View style={{ width: `${(firstWeekday * 100) / 7}%` }} />
        {range(1, getDaysInMonth(month) + 1).map(renderDay)}
      </View>
    </View>
  );
}

export function PreviewDatePicker(props: DatePickerProps) {
  return props.mode === 'date' ? <Calendar {...props} /> : <TimeWheels {...props} />;
}

const styles = StyleSheet.create({
  calendar: { width: '100%', maxWidth: 360, alignSelf: 'center' },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: 8 },
  month: { flex: 1 },
  arrow: { alignItems: 'center', justifyContent: 'center' },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '14.28%', minWidth: 0, alignItems: 'center', justifyContent: 'center' },
  day: { width: 38, height: 38, alignItems: 'center', justifyContent: 'center', borderRadius: 19 },
});
