import type { Feature } from '../../routes/screens';
import { MoveToFolderScreen } from './MoveToFolderScreen';
import { NoteDetailScreen } from './NoteDetailScreen';
import { NoteFolderFormScreen } from './NoteFolderFormScreen';
import { NotesScreen } from './NotesScreen';

export const notesFeature: Feature = {
  screens: { Notes: NotesScreen, NoteDetail: NoteDetailScreen },
  sheets: { NoteFolderForm: NoteFolderFormScreen, MoveToFolder: MoveToFolderScreen },
};
