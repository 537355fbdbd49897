export type NotesParameters = {
  Notes: undefined;
  /** With `newNote`, the first text that the user types creates the note under `id`. */
  NoteDetail: { id: string; newNote?: { folderId: string | null } };
  /** Renames `folder`, or creates a folder in `parentId`. */
  NoteFolderForm: { folder?: { id: string; name: string }; parentId?: string | null };
  MoveToFolder: { entityType: 'note' | 'noteFolder'; id: string };
  Glossary: undefined;
  GlossaryTermDetail: { id: string };
  /** Renames `glossaryTerm`, or creates a term. */
  GlossaryTermForm: { glossaryTerm?: { id: string; term: string } };
};
