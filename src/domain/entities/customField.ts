import { z } from 'zod';
import { defineEntity, SORT_BY_POSITION } from '../entityDefinition';
import { RECORD_TYPES } from '../entityTypes';
import {
  createChoiceField,
  createField,
  createRequiredTextField,
  createSortIndexField,
  CUSTOM_KEY_PATTERN,
} from '../fields';
import { createSortKey } from '../text';

export const CUSTOM_FIELD_TYPE_LABELS = {
  text: 'Text',
  number: 'Number',
  date: 'Date',
  boolean: 'Yes or no',
  choice: 'Choice',
};

export const customFieldDefinition = defineEntity(
  {
    entityType: createField('Record type', { type: 'internal' }, z.enum(RECORD_TYPES)),
    key: createField('Key', { type: 'internal' }, z.string().regex(CUSTOM_KEY_PATTERN)),
    label: createRequiredTextField('Name', 120),
    type: createChoiceField('Type', CUSTOM_FIELD_TYPE_LABELS, 'text'),
    choices: createField(
      'Choices',
      { type: 'internal' },
      z.array(z.string().min(1)).nullable().default(null),
    ),
    required: createField('Required', { type: 'boolean' }, z.boolean().default(false)),
    sortIndex: createSortIndexField(),
  },
  {
    singularLabel: 'custom field',
    pluralLabel: 'custom fields',
    titleFields: [],
    getTitle: (customField) => customField.label,
    deriveFields: (customField) => ({ sortKey: createSortKey(customField.label) }),
    sorts: [SORT_BY_POSITION],
    indexes: [['entityType', 'sortIndex', 'sortKey']],
  },
);
