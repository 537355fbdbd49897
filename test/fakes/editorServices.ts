import type { EditorServices } from '../../src/services/editorServices';
import type { FakeCoreServices } from './coreServices';

export function createFakeEditorServices(_core: FakeCoreServices) {
  return {} satisfies EditorServices;
}
