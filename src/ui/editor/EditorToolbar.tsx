import { useBridgeState, type EditorBridge } from '@10play/tentap-editor';
import Check from 'lucide-react-native/icons/check';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Pencil from 'lucide-react-native/icons/pencil';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { MAX_BAR_TEXT_SCALE } from '../HeaderButton';
import { Text } from '../Text';
import { MARGIN } from '../theme/metrics';
import { getFormatButtons } from './formatButtons';
import { LinkAddressInput } from './LinkAddressInput';
import { ToolbarButton } from './ToolbarButton';

interface EditorToolbarProps {
  editor: EditorBridge;
  onOpenLink(url: string): void;
  onDone(): void;
}

/** The formatting controls, and the actions of the link that holds the caret. */
export function EditorToolbar({ editor, onOpenLink, onDone }: EditorToolbarProps) {
  const state = useBridgeState(editor);
  const [isEditingLink, setIsEditingLink] = useState(false);
  const { activeLink } = state;
  const editLink = () => setIsEditingLink(true);

  /** A `url` of null leaves the link unchanged, and an empty one removes it. */
  function closeLinkInput(url: string | null) {
    setIsEditingLink(false);
    editor.focus(null);
    editor.setLink(url);
  }

  if (isEditingLink) {
    return (
      <View style={styles.container}>
        <View style={styles.surface}>
          <LinkAddressInput initialUrl={activeLink ?? ''} onClose={closeLinkInput} />
        </View>
      </View>
    );
  }

  return (
    <View style={styles.container}>
      {activeLink ? (
        <View style={[styles.surface, styles.bar]}>
          <Text
            variant="secondary"
            color="accent"
            numberOfLines={1}
            maxScale={MAX_BAR_TEXT_SCALE}
            style={styles.linkUrl}
          >
            {activeLink}
          </Text>
          <ToolbarButton
            label="Open link"
            glyph={ExternalLink}
            onPress={() => onOpenLink(activeLink)}
          />
          <ToolbarButton label="Edit link" glyph={Pencil} onPress={editLink} />
          <ToolbarButton label="Remove link" glyph={Unlink} onPress={() => editor.setLink('')} />
        </View>
      ) : null}
      <View role="toolbar" aria-label="Formatting" style={[styles.surface, styles.bar]}>
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
        >
          {getFormatButtons(editor, state, editLink).map((button) => (
            <ToolbarButton key={button.label} {...button} />
          ))}
        </ScrollView>
        <View style={styles.divider} />
        <ToolbarButton label="Done editing" glyph={Check} isProminent onPress={onDone} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: { width: '100%', maxWidth: 656, alignSelf: 'center', gap: 6, padding: 8 },
  surface: {
    overflow: 'hidden',
    padding: 2,
    borderRadius: 25,
    borderWidth: 1,
    borderColor: theme.colors.separator,
    backgroundColor: theme.colors.surface,
    boxShadow: '0 2px 8px rgba(0, 0, 0, 0.1)',
  },
  bar: { flexDirection: 'row', alignItems: 'center' },
  divider: { width: 1, height: 28, marginRight: 8, backgroundColor: theme.colors.separator },
  linkUrl: { flex: 1, paddingLeft: MARGIN },
}));
