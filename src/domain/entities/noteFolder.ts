import { defineEntity, SORT_BY_POSITION } from '../entityDefinition';
import { createLinkField, createRequiredTextField, createSortIndexField } from '../fields';
import { createSortKey } from '../text';

export const noteFolderDefinition = defineEntity(
  {
    name: createRequiredTextField('Name', 120),
    parentId: createLinkField('Folder', 'noteFolder'),
    sortIndex: createSortIndexField(),
  },
  {
    singularLabel: 'folder',
    pluralLabel: 'folders',
    titleFields: [],
    getTitle: (folder) => folder.name,
    deriveFields: (folder) => ({ sortKey: createSortKey(folder.name) }),
    sorts: [SORT_BY_POSITION],
    indexes: [['sortIndex', 'sortKey'], ['parentId']],
  },
);
