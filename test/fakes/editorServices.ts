import type { EditorServices } from '../../src/services/editorServices';
import type { FakeCoreServices } from './coreServices';
import { FakeRichTextView } from './richTextView';

export function createFakeEditorServices(_core: FakeCoreServices) {
  return { RichTextView: FakeRichTextView } satisfies EditorServices;
}
