import type { EditorServices } from '../../src/services/editorServices';
import type { PreviewCoreServices } from './coreServices';

export function createPreviewEditorServices(_core: PreviewCoreServices) {
  return {} satisfies EditorServices;
}
