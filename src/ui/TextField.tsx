import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type Ref } from 'react';
import { TextInput, View, type TextInputInstance, type TextInputProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Separator } from './Card';
import { InlineIcon } from './InlineIcon';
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
      <InlineIcon glyph={CircleAlert} size={14} color="red" />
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
  hasSeparator?: boolean;
  ref?: Ref<TextInputInstance>;
}

/** A labelled text input, as a row of a `Card`. While it is idle and blank, the label fills the row. */
export function TextField({
  label,
  isLabelHidden,
  error,
  hasSeparator = true,
  ...props
}: TextFieldProps) {
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const labelColor = error ? 'red' : 'secondaryText';
  const isLabelEnlarged = !isFocused && !props.value && !props.placeholder;
  return (
    <View>
      <View>
        {!isLabelHidden && (
          <Text
            aria-hidden
            variant="footnote"
            color={labelColor}
            style={[styles.label, isLabelEnlarged && styles.hidden]}
          >
            {label}
          </Text>
        )}
        {!isLabelHidden && isLabelEnlarged && (
          <View aria-hidden style={[styles.enlargedLabel, props.multiline && styles.topAligned]}>
            <Text color={labelColor} numberOfLines={2}>
              {label}
            </Text>
          </View>
        )}
        <TextInput
          placeholder={isLabelHidden ? label : undefined}
          placeholderTextColor={theme.colors.secondaryText}
          selectionColor={theme.colors.accent}
          {...props}
          aria-label={label}
          onFocus={(event) => {
            setIsFocused(true);
            props.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            props.onBlur?.(event);
          }}
          style={[
            styles.input,
            !isLabelHidden && styles.labelledInput,
            props.multiline && styles.multiline,
          ]}
        />
      </View>
      <FieldError message={error} />
      {hasSeparator && <Separator />}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  label: { paddingHorizontal: MARGIN, paddingTop: 10 },
  // The small label keeps its space, so that focusing a field moves nothing.
  hidden: { opacity: 0 },
  enlargedLabel: {
    position: 'absolute',
    top: 0,
    right: MARGIN,
    bottom: 0,
    left: MARGIN,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  topAligned: { justifyContent: 'flex-start', paddingTop: 14 },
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
