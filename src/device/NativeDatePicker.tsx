import DateTimePicker from '@react-native-community/datetimepicker';
import type { DatePickerProps } from '../services/controls';
import { useTheme } from '../ui/theme/useTheme';

export function NativeDatePicker({ label, mode, value, onChange }: DatePickerProps) {
  const theme = useTheme();
  return (
    <DateTimePicker
      aria-label={label}
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={value}
      accentColor={theme.colors.accent}
      themeVariant={theme.colorScheme}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}
