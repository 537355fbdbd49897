import { useEffect } from 'react';
import { useFormContext } from 'react-hook-form';
import { getLocalDate } from '../../domain/dates';
import { FREQUENCY_LABELS, type Frequency, type Recurrence } from '../../domain/recurrence';
import { FieldFrame } from '../../records/form/FieldFrame';
import { useFormatter } from '../../ui/format/FormatterContext';
import { MenuRow } from '../../ui/SettingRows';

const FREQUENCIES = Object.keys(FREQUENCY_LABELS) as Frequency[];

/** Moves the series to the due date when the user picks another day. Clearing it ends the series. */
function useAnchorAtDueDate(): void {
  const { subscribe, getValues, setValue } = useFormContext();
  useEffect(() => {
    const getDueDate = (dueAt: string | null) => dueAt && getLocalDate(dueAt);
    let previousDate = getDueDate(getValues('dueAt'));
    return subscribe({
      name: 'dueAt',
      formState: { values: true },
      callback: ({ values: { dueAt, recurrence } }) => {
        const anchorDate = getDueDate(dueAt);
        if (anchorDate === previousDate) return;
        previousDate = anchorDate;
        if (recurrence) setValue('recurrence', anchorDate && { ...recurrence, anchorDate });
      },
    });
  }, [subscribe, getValues, setValue]);
}

/** Sets `recurrence`. A task without a due date becomes due today. */
export function RepeatInput() {
  const { today } = useFormatter();
  const form = useFormContext();
  useAnchorAtDueDate();

  function selectFrequency(frequency: Frequency) {
    const dueAt: string = form.getValues('dueAt') ?? today;
    form.setValue('dueAt', dueAt);
    if (frequency !== form.getValues('recurrence')?.frequency)
      form.setValue('recurrence', { frequency, anchorDate: getLocalDate(dueAt) });
  }

  return (
    <FieldFrame<Recurrence> path="recurrence">
      {({ value, setValue }) => (
        <MenuRow
          title="Repeat"
          value={value ? FREQUENCY_LABELS[value.frequency] : 'Never'}
          items={[
            { label: 'Never', isSelected: value === null, onSelect: () => setValue(null) },
            ...FREQUENCIES.map((frequency) => ({
              label: FREQUENCY_LABELS[frequency],
              isSelected: frequency === value?.frequency,
              onSelect: () => selectFrequency(frequency),
            })),
          ]}
          hasSeparator={false}
        />
      )}
    </FieldFrame>
  );
}
