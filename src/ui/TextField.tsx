import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { Ref } from 'react';
import { TextInput, View, type TextInputInstance, type TextInputProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Separator } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';
import { MARGIN } from './theme/metrics';
import { useTheme } from './theme/useTheme';
import { useAnnouncement } from './useAnnouncement';

/** An error under its field. VoiceOver announces it when it appears. */
export function FieldError({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View role="alert" accessible style={styles.error}>
      <Icon glyph={CircleAlert} size={14} color="red" />
      <Text variant="footnote" color="red" style={styles.errorText}>
        {message}
      </Text>
    </View>
  );
}

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Shows `label` as the placeholder instead of above the text. */
  isLabelHidden?: boolean;
  error?: string;
  ref?: Ref<TextInputInstance>;
}

/** A labelled text input, as a row of a `Card`. */
export function TextField({ label, isLabelHidden, error, ...props }: TextFieldProps) {
  const theme = useTheme();
  return (
    <View>
      {!isLabelHidden && (
        <Text
          aria-hidden
          variant="footnote"
          color={error ? 'red' : 'secondaryText'}
          style={styles.label}
        >
          {label}
        </Text>
      )}
      <TextInput
        placeholder={isLabelHidden ? label : undefined}
        placeholderTextColor={theme.colors.secondaryText}
        selectionColor={theme.colors.accent}
        {...props}
        aria-label={label}
        style={[
          styles.input,
          !isLabelHidden && styles.labelledInput,
          props.multiline && styles.multiline,
        ]}
      />
      <FieldError message={error} />
      <Separator />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  label: { paddingHorizontal: MARGIN, paddingTop: 10 },
  input: {
    paddingHorizontal: MARGIN,
    paddingVertical: 15,
    fontSize: theme.text.body.fontSize,
    color: theme.colors.text,
  },
  // The input extends under its label, so that a tap on the label focuses it.
  labelledInput: { marginTop: -24, paddingTop: 26, paddingBottom: 10 },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  error: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: MARGIN,
    paddingBottom: 10,
    marginTop: -4,
  },
  errorText: { flexShrink: 1 },
}));
