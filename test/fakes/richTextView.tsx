import type { EditorBridge } from '@10play/tentap-editor';
import { useEffect, useEffectEvent, useImperativeHandle, useState, type Ref } from 'react';
import { TextInput } from 'react-native';
import type { WebView } from 'react-native-webview';
import type { RichTextViewProps } from '../../src/services/richTextView';
import type { PageMessage } from '../../src/ui/editor/editorPage';

/** The WebView methods that tentap calls. */
type WebViewHandle = Pick<WebView, 'postMessage' | 'injectJavaScript' | 'requestFocus'>;

/** Puts `handle` in the place of the WebView that `editor` talks to. */
export function useWebViewHandle(editor: EditorBridge, handle: WebViewHandle): void {
  const [initialHandle] = useState(handle);
  useImperativeHandle(editor.webviewRef as Ref<WebViewHandle>, () => initialHandle);
}

const doNothing = () => undefined;

/** An input whose text is the editor's HTML. It ignores formatting commands. */
export function FakeRichTextView({ label, editor, onMessage }: RichTextViewProps) {
  const [html, setHtml] = useState(String(editor.initialContent));
  const postMessage = (message: PageMessage) => onMessage(JSON.stringify(message));
  const reportReady = useEffectEvent(() => postMessage({ type: 'page-ready' }));
  useEffect(() => reportReady(), []);
  useWebViewHandle(editor, {
    postMessage: doNothing,
    injectJavaScript: doNothing,
    requestFocus: doNothing,
  });

  function handleChangeText(nextHtml: string) {
    setHtml(nextHtml);
    postMessage({ type: 'page-change', payload: nextHtml });
  }

  return (
    <TextInput
      aria-label={label}
      value={html}
      onChangeText={handleChangeText}
      onFocus={() => postMessage({ type: 'page-focus' })}
    />
  );
}
