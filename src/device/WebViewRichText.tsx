import { RichText } from '@10play/tentap-editor';
import { StyleSheet } from 'react-native';
import type { RichTextViewProps } from '../services/richTextView';

/** The URL that WKWebView gives a page that is loaded from a string. */
const EDITOR_PAGE_URL = 'about:blank';

/** react-native-webview opens a URL outside this list in another app, before any handler runs. */
const ALL_ORIGINS = ['*'];

export function WebViewRichText({ editor, onMessage, onTerminate }: RichTextViewProps) {
  return (
    <RichText
      editor={editor}
      exclusivelyUseCustomOnMessage={false}
      onMessage={(event) => onMessage(event.nativeEvent.data)}
      onContentProcessDidTerminate={onTerminate}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={({ url }) => url === EDITOR_PAGE_URL}
      allowsLinkPreview={false}
      dataDetectorTypes="none"
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({ webView: { flex: 1, backgroundColor: 'transparent' } });
