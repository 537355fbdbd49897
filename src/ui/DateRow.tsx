import { set } from 'date-fns/set';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { formatIsoDate, isDateOnly, parseDateValue } from '../domain/dates';
import { useServices } from '../services/ServicesContext';
import { Button } from './Button';
import { Chip } from './Chip';
import { ChipRow } from './ChipRow';
import { useFormatter } from './format/FormatterContext';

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
      <ChipRow
        label={label}
        hasError={hasError}
        onClear={isClearable && value !== null ? () => replaceValue(null) : undefined}
      >
        {value === null && (
          <Chip
            text="Add date"
            trailingGlyph={Plus}
            label={`${label}, add date`}
            onPress={addDate}
          />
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
          <Chip
            text="Add time"
            trailingGlyph={Plus}
            label={`${label}, add time`}
            onPress={() => addTime(value)}
          />
        )}
      </ChipRow>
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
  picker: { alignItems: 'center', paddingHorizontal: 8, paddingBottom: 8 },
});
