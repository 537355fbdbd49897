import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { TextInput, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from './Icon';
import { TOUCH_TARGET } from './theme/metrics';
import { useTheme } from './theme/useTheme';
import { Touchable } from './Touchable';

export interface SearchFieldProps {
  /** Also the accessibility label. */
  placeholder: string;
  text: string;
  autoFocus?: boolean;
  onChangeText(text: string): void;
}

/** A search input for where there is no native navigation bar to hold one. */
export function SearchField({ placeholder, text, autoFocus, onChangeText }: SearchFieldProps) {
  const theme = useTheme();
  return (
    <View style={styles.field}>
      <Icon glyph={Search} size={18} color="secondaryText" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={theme.colors.secondaryText}
        selectionColor={theme.colors.accent}
        value={text}
        onChangeText={onChangeText}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {text !== '' && (
        <Touchable label="Clear search" onPress={() => onChangeText('')} style={styles.clear}>
          <Icon glyph={CircleX} size={18} color="secondaryText" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 14,
    borderRadius: 100,
    backgroundColor: theme.colors.fill,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingVertical: 8,
    fontSize: theme.text.body.fontSize,
    color: theme.colors.text,
  },
  clear: { alignItems: 'center', justifyContent: 'center' },
}));
