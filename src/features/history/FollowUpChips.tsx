import { useController } from 'react-hook-form';
import { addDaysToDate, type IsoDate } from '../../domain/dates';
import { usePickers } from '../../records/usePickers';
import { Chip, ChipGroup } from '../../ui/Chip';
import { useFormatter } from '../../ui/format/FormatterContext';
import { Group } from '../../ui/Section';

/** Sets the form-only value `followUpDate`. */
export function FollowUpChips() {
  const formatter = useFormatter();
  const { pickDate } = usePickers();
  const { field } = useController({ name: 'followUpDate' });
  const date: IsoDate | null = field.value ?? null;
  const tomorrow = addDaysToDate(formatter.today, 1);
  const presets = [
    { text: 'None', date: null },
    { text: 'Tomorrow', date: tomorrow },
    { text: 'Next week', date: addDaysToDate(formatter.today, 7) },
  ];
  const isOtherDate = date !== null && presets.every((preset) => preset.date !== date);

  return (
    <Group
      title="Follow up"
      footer={date ? `Adds a task for ${formatter.formatLongDay(date)}.` : undefined}
    >
      <ChipGroup>
        {presets.map((preset) => (
          <Chip
            key={preset.text}
            role="radio"
            text={preset.text}
            isSelected={preset.date === date}
            onPress={() => field.onChange(preset.date)}
          />
        ))}
        <Chip
          role="radio"
          text={isOtherDate ? formatter.formatDay(date) : 'Date…'}
          isSelected={isOtherDate}
          onPress={async () =>
            field.onChange((await pickDate('Follow up', date ?? tomorrow)) ?? date)
          }
        />
      </ChipGroup>
    </Group>
  );
}
