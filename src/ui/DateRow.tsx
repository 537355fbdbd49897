import { set } from 'date-fns/set';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { formatIsoDate, isDateOnly, parseDateValue } from '../domain/dates';
import { useServices } from '../services/ServicesContext';
import { Button } from './Button';
import { Chip, ChipGroup } from './Chip';
import { useFormatter } from './format/FormatterContext';
import { Icon } from './Icon';
import { Text } from './Text';
import { MARGIN } from './theme/metrics';
import { Touchable } from './Touchable';

const DEFAULT_HOUR = 9;

interface DateRowProps {
  label: string;
  /** An ISO date, or an ISO instant when it has a time. */
  value: string | null;
  time: 'never' | 'optional' | 'always';
  isClearable?: boolean;
  hasError?: boolean;
  onChange(value: string | null): void;
}

/** A form row whose date and time chips expand into the native pickers. A date is never typed. */
export function DateRow({ label, value, time, isClearable, hasError, onChange }: DateRowProps) {
  const { controls, clock } = useServices();
  const formatter = useFormatter();
  const [pickerMode, setPickerMode] = useState<'date' | 'time' | null>(null);
  const hasTime = value !== null && !isDateOnly(value);

  function togglePicker(mode: 'date' | 'time') {
    Keyboard.dismiss();
    setPickerMode(pickerMode === mode ? null : mode);
  }

  function addDate() {
    onChange(time === 'always' ? clock.getNow().toISOString() : formatter.today);
    togglePicker('date');
  }

  function addTime(date: string) {
    const hours =
      date === formatter.today ? Math.min(clock.getNow().getHours() + 1, 23) : DEFAULT_HOUR;
    onChange(set(parseDateValue(date), { hours }).toISOString());
    togglePicker('time');
  }

  function replaceValue(replacement: string | null) {
    setPickerMode(null);
    onChange(replacement);
  }

  const dayText = value === null ? '' : formatter.formatDay(value);
  const timeText = hasTime ? formatter.formatDate(value, 'time') : '';
  return (
    <View>
      <View style={styles.row}>
        <Text color={hasError ? 'red' : 'text'} style={styles.label}>
          {label}
        </Text>
        <ChipGroup>
          {value === null && (
            <Chip text="Add date" label={`${label}, add date`} onPress={addDate} />
          )}
          {value !== null && (
            <Chip
              text={dayText}
              label={`${label} date, ${dayText}`}
              isSelected={pickerMode === 'date'}
              onPress={() => togglePicker('date')}
            />
          )}
          {hasTime && (
            <Chip
              text={timeText}
              label={`${label} time, ${timeText}`}
              isSelected={pickerMode === 'time'}
              onPress={() => togglePicker('time')}
            />
          )}
          {value !== null && !hasTime && time === 'optional' && (
            <Chip text="Add time" label={`${label}, add time`} onPress={() => addTime(value)} />
          )}
          {value !== null && isClearable && (
            <Touchable
              label={`Clear ${label}`}
              onPress={() => replaceValue(null)}
              style={styles.clear}
            >
              <Icon glyph={X} size={18} color="secondaryText" />
            </Touchable>
          )}
        </ChipGroup>
      </View>
      {value !== null && pickerMode && (
        <View style={styles.picker}>
          <controls.DatePicker
            label={label}
            mode={pickerMode}
            value={parseDateValue(value)}
            onChange={(date) => onChange(hasTime ? date.toISOString() : formatIsoDate(date))}
          />
          {pickerMode === 'time' && time === 'optional' && (
            <Button
              variant="plain"
              label="Remove time"
              onPress={() => replaceValue(formatIsoDate(parseDateValue(value)))}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    paddingHorizontal: MARGIN,
    paddingVertical: 4,
  },
  label: { flexGrow: 1, flexShrink: 1, paddingVertical: 8 },
  clear: { alignItems: 'center', justifyContent: 'center', marginLeft: -8, marginRight: -12 },
  picker: { alignItems: 'center', paddingHorizontal: 8, paddingBottom: 8 },
});
