import { useNavigator } from '../../routes/NavigatorContext';
import { useServices } from '../../services/ServicesContext';

/** Returns the functions that start a note or a folder. A `folderId` of null is the root. */
export function useAddToFolder(folderId: string | null) {
  const { openScreen } = useNavigator();
  const { createId } = useServices();
  return {
    addNote: () => openScreen('NoteDetail', { id: createId(), newNote: { folderId } }),
    addFolder: () => openScreen('NoteFolderForm', { parentId: folderId }),
  };
}
