import type { EditorServices } from '../services/editorServices';
import { WebViewRichText } from './WebViewRichText';

export function createDeviceEditorServices(): EditorServices {
  return { RichTextView: WebViewRichText };
}
