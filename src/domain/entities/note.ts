import { defineEntity, SORT_BY_NAME } from '../entityDefinition';
import { createLinkField, createNonNullTextField, createRichTextField } from '../fields';
import { createSortKey } from '../text';

export const noteDefinition = defineEntity(
  {
    title: createNonNullTextField('Title', 'sentence'),
    contentHtml: createRichTextField('Note'),
    folderId: createLinkField('Folder', 'noteFolder'),
  },
  {
    singularLabel: 'note',
    pluralLabel: 'notes',
    titleFields: ['title'],
    getTitle: (note) => note.title || 'Untitled note',
    deriveFields: (note) => ({ sortKey: createSortKey(note.title) }),
    sorts: [SORT_BY_NAME],
    indexes: [['sortKey'], ['folderId', 'sortKey']],
  },
);
