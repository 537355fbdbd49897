import { useState } from 'react';
import { Pressable, Text, TextInput, View } from 'react-native';
import type { DatePickerProps, MenuProps } from '../../src/services/controls';
import { getCancelLabel } from '../../src/services/dialogs';
import { useOpenDialog, type DialogQueue } from './dialogs';

export function FakeMenu({ label, items, children }: MenuProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View>
      <Pressable role="button" aria-label={label} onPress={() => setIsOpen(true)}>
        {children}
      </Pressable>
      {isOpen &&
        items.map((item) => (
          <Pressable
            key={item.label}
            role="menuitem"
            aria-label={item.label}
            aria-selected={item.isSelected}
            onPress={() => {
              setIsOpen(false);
              item.onSelect();
            }}
          />
        ))}
    </View>
  );
}

/** An input labelled "Due date picker" or "Due time picker". Paste a local `2027-01-15T14:00` into it. */
export function FakeDatePicker({ label, mode, onChange }: DatePickerProps) {
  return (
    <TextInput
      aria-label={`${label} ${mode} picker`}
      onChangeText={(text) => onChange(new Date(text))}
    />
  );
}

/** The open dialog is modal, so role queries find only its buttons. */
export function FakeDialogHost({ queue }: { queue: DialogQueue }) {
  const dialog = useOpenDialog(queue);
  if (!dialog) return null;
  const { request, close } = dialog;
  return (
    <View aria-modal>
      <Text role="heading">{request.title}</Text>
      <Text>{request.message}</Text>
      {[...(request.actions ?? []), { value: null, label: getCancelLabel(request) }].map(
        ({ value, label }) => (
          <Pressable key={label} role="button" aria-label={label} onPress={() => close(value)} />
        ),
      )}
    </View>
  );
}
