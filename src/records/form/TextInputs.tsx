import { useEffect, useState } from 'react';
import { useController } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import type { TextFormat } from '../../domain/fields';
import { useServices } from '../../services/ServicesContext';
import { TextField, type TextFieldProps } from '../../ui/TextField';
import { parseDecimal } from './parseDecimal';
import { useRecordFormInfo } from './RecordFormContext';

export const KEYBOARDS: Record<TextFormat, TextInputProps> = {
  sentence: { autoCapitalize: 'sentences' },
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel' },
  url: { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false },
  serial: { autoCapitalize: 'characters', autoCorrect: false },
};

type FormTextInputProps = TextFieldProps & { path: string };

/** A text input that is bound to `path`, and whose Next key moves to the following one. */
export function FormTextInput({ path, ...props }: FormTextInputProps) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ name: path });
  const { textInputPaths, setFocus } = useRecordFormInfo();

  useEffect(() => {
    textInputPaths.add(path);
    return () => void textInputPaths.delete(path);
  }, [textInputPaths, path]);

  function focusNextInput() {
    const paths = [...textInputPaths];
    const nextPath = paths[paths.indexOf(path) + 1];
    if (nextPath) setFocus(nextPath);
  }

  return (
    <TextField
      ref={ref}
      value={String(value ?? '')}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...(!props.multiline && {
        enterKeyHint: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: focusNextInput,
      })}
      {...props}
    />
  );
}

/**
 * Accepts the locale's decimal separator. The form's value is a number, or with `isExact` a decimal
 * string. Text that is neither becomes NaN, which validation reports.
 */
export function DecimalInput({ isExact, ...props }: FormTextInputProps & { isExact?: boolean }) {
  const { decimalSeparator } = useServices().locale;
  const { field } = useController({ name: props.path });
  const [typed, setTyped] = useState<{ text: string; value: unknown } | null>(null);

  function parseText(text: string) {
    if (text.trim() === '') return null;
    const decimal = parseDecimal(text, decimalSeparator);
    if (decimal === null) return NaN;
    return isExact ? decimal : Number(decimal);
  }

  function handleChangeText(text: string) {
    const value = parseText(text);
    setTyped({ text, value });
    field.onChange(value);
  }

  // The typed text shows while it still stands for the value, so "1," keeps its separator.
  const text =
    typed && Object.is(typed.value, field.value)
      ? typed.text
      : String(field.value ?? '').replace('.', decimalSeparator);
  return (
    <FormTextInput
      keyboardType={isExact ? 'decimal-pad' : 'numbers-and-punctuation'}
      selectTextOnFocus
      {...props}
      value={text}
      onChangeText={handleChangeText}
    />
  );
}
