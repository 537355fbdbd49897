export type NotesParameters = {
  Notes: undefined;
  NoteDetail: { id: string };
  Glossary: undefined;
  GlossaryTermDetail: { id: string };
};
