import type { EditorServices } from '../../src/services/editorServices';
import { IframeRichText } from '../controls/IframeRichText';
import type { PreviewCoreServices } from './coreServices';

export function createPreviewEditorServices(_core: PreviewCoreServices) {
  return { RichTextView: IframeRichText } satisfies EditorServices;
}
