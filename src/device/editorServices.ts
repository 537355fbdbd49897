import type { EditorServices } from '../services/editorServices';

export function createDeviceEditorServices(): EditorServices {
  return {};
}
