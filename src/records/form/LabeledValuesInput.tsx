import CircleMinus from 'lucide-react-native/icons/circle-minus';
import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Separator } from '../../ui/Card';
import { MenuChip } from '../../ui/Chip';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';
import { FormTextInput, KEYBOARDS } from './TextInputs';

const LABELS = { email: ['Work', 'Home', 'Other'], phone: ['Mobile', 'Work', 'Home', 'Other'] };

type LabeledValue = { label: string; value: string };

/** Returns a function that appends an empty entry to the list at `path`. */
export function useAppendLabeledValue() {
  const { getValues, setValue } = useFormContext();
  return (path: string, format: 'email' | 'phone') =>
    setValue(path, [...getValues(path), { label: LABELS[format][0], value: '' }]);
}

/** One row per additional email address or phone number. */
export function LabeledValuesInput({ path, format }: { path: string; format: 'email' | 'phone' }) {
  const { setValue, clearErrors } = useFormContext();
  const entries: LabeledValue[] = useWatch({ name: path });

  function removeEntry(removedIndex: number) {
    clearErrors(path);
    setValue(
      path,
      entries.filter((_entry, index) => index !== removedIndex),
    );
  }

  return entries.map((entry, index) => {
    const label = `${entry.label || 'Other'} ${format}`;
    const items = LABELS[format].map((option) => ({
      label: option,
      isSelected: option === entry.label,
      onSelect: () => setValue(`${path}.${index}.label`, option),
    }));
    return (
      <View key={index} style={styles.row}>
        <View style={styles.input}>
          <FormTextInput
            path={`${path}.${index}.value`}
            label={label}
            hasSeparator={false}
            autoFocus={entry.value === ''}
            {...KEYBOARDS[format]}
          />
        </View>
        <MenuChip text={entry.label || 'Other'} label={`Label of ${label}`} items={items} />
        <Touchable
          label={`Remove ${label}`}
          onPress={() => removeEntry(index)}
          style={styles.remove}
        >
          <Icon glyph={CircleMinus} color="red" />
        </Touchable>
        <Separator />
      </View>
    );
  });
}

const styles = StyleSheet.create((theme) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingRight: 4,
  },
  input: { flexGrow: 1, flexBasis: 150 * theme.fontScale },
  remove: { alignItems: 'center', justifyContent: 'center' },
}));
