import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { parseLinkAddress } from '../../domain/linkAddress';
import { FieldError } from '../TextField';
import { useTheme } from '../theme/useTheme';
import { ToolbarButton } from './ToolbarButton';

interface LinkAddressInputProps {
  initialUrl: string;
  /** `url` is null on cancel, and empty when the user cleared the address. */
  onClose(url: string | null): void;
}

export function LinkAddressInput({ initialUrl, onClose }: LinkAddressInputProps) {
  const { colors } = useTheme();
  const [address, setAddress] = useState(initialUrl);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const url = address.trim() === '' ? '' : parseLinkAddress(address);

  function submitAddress() {
    setIsSubmitted(true);
    if (url !== null) onClose(url);
  }

  return (
    <>
      <View style={styles.line}>
        <ToolbarButton label="Cancel link" glyph={X} onPress={() => onClose(null)} />
        <TextInput
          aria-label="Link address"
          placeholder="Website, email or phone"
          placeholderTextColor={colors.secondaryText}
          selectionColor={colors.accent}
          value={address}
          onChangeText={setAddress}
          onSubmitEditing={submitAddress}
          submitBehavior="submit"
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          inputMode="url"
          enterKeyHint="done"
          style={styles.input}
        />
        <ToolbarButton label="Apply link" glyph={Check} isProminent onPress={submitAddress} />
      </View>
      {isSubmitted && url === null && (
        <FieldError message="Enter a website, email address or phone number" />
      )}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  line: { flexDirection: 'row', alignItems: 'center' },
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: 10,
    fontSize: theme.text.body.fontSize,
    color: theme.colors.text,
  },
}));
