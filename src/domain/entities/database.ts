import { z } from 'zod';
import { defineEntity, SORT_BY_NAME } from '../entityDefinition';
import { createDateTimeField, createField, createRequiredTextField } from '../fields';
import { createSortKey } from '../text';

export const databaseDefinition = defineEntity(
  {
    name: createRequiredTextField('Name', 60, 'name'),
    color: createField('Color', { type: 'internal' }, z.string().default('indigo')),
    lastOpenedAt: createDateTimeField('Last opened'),
  },
  {
    singularLabel: 'database',
    pluralLabel: 'databases',
    titleFields: [],
    getTitle: (database) => database.name,
    deriveFields: (database) => ({ sortKey: createSortKey(database.name) }),
    sorts: [SORT_BY_NAME],
    indexes: [],
  },
);
