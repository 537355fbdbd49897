import { useEditorBridge } from '@10play/tentap-editor';
import { useEffect, useEffectEvent, useImperativeHandle, useState, type Ref } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { isAllowedLinkUrl, sanitizeHtml } from '../../domain/richText';
import { useServices } from '../../services/ServicesContext';
import { useTheme } from '../theme/useTheme';
import { createBridgeExtensions } from './bridgeExtensions';
import { buildThemeCss } from './editorCss';
import { buildEditorPage, type PageMessage } from './editorPage';
import { EditorToolbar } from './EditorToolbar';

export interface RichTextEditorHandle {
  focus(): void;
}

interface RichTextEditorProps {
  label: string;
  /** It must contain no ASCII quote, since tentap embeds it in a script unescaped. */
  placeholder: string;
  /** The current HTML. It is read only when the page loads, so change `key` to replace the text. */
  html: string;
  /** Called after each edit by the user, and at no other time. */
  onChangeHtml(html: string): void;
  /** Called only with an http, https, mailto or tel URL. */
  onOpenLink(url: string): void;
  ref?: Ref<RichTextEditorHandle>;
}

function EditorPage({
  label,
  placeholder,
  html,
  onChangeHtml,
  onOpenLink,
  onTerminate,
  ref,
}: RichTextEditorProps & { onTerminate(): void }) {
  const { RichTextView, createId } = useServices();
  const themeCss = buildThemeCss(useTheme(), useWindowDimensions().fontScale);
  const [pageOptions] = useState(() => ({
    customSource: buildEditorPage({ label, nonce: createId(), themeCss }),
    bridgeExtensions: createBridgeExtensions(placeholder),
    // Synced content has not passed through this device's schema.
    initialContent: sanitizeHtml(html),
    disableColorHighlight: true,
  }));
  const editor = useEditorBridge(pageOptions);
  const [isReady, setIsReady] = useState(false);
  const [isEditing, setIsEditing] = useState(false);

  useImperativeHandle(ref, () => ({ focus: () => editor.focus('end') }));

  const applyTheme = useEffectEvent((css: string) => editor.injectCSS(css));
  useEffect(() => {
    if (isReady) applyTheme(themeCss);
  }, [isReady, themeCss]);

  function openLink(url: string) {
    if (isAllowedLinkUrl(url)) onOpenLink(url);
  }

  function handleMessage(data: string) {
    const message = JSON.parse(data) as PageMessage;
    switch (message.type) {
      case 'page-ready':
        return setIsReady(true);
      case 'page-focus':
        return setIsEditing(true);
      case 'page-change':
        return onChangeHtml(message.payload);
      case 'page-link-press':
        return openLink(message.payload);
    }
  }

  function stopEditing() {
    editor.blur();
    // A native input beside the editor, such as a title, may hold the focus instead.
    Keyboard.dismiss();
    setIsEditing(false);
  }

  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.fill}>
      <View style={styles.fill}>
        <RichTextView
          label={label}
          editor={editor}
          onMessage={handleMessage}
          onTerminate={onTerminate}
        />
      </View>
      {isEditing && <EditorToolbar editor={editor} onOpenLink={openLink} onDone={stopEditing} />}
    </KeyboardAvoidingView>
  );
}

/** A rich-text editor that fills its parent. While editing, its toolbar is above the keyboard. */
export function RichTextEditor(props: RichTextEditorProps) {
  const [terminationCount, setTerminationCount] = useState(0);
  return (
    <EditorPage
      key={terminationCount}
      {...props}
      onTerminate={() => setTerminationCount(terminationCount + 1)}
    />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
