import { defineEntity, SORT_BY_NAME, SORT_BY_NEWEST } from '../entityDefinition';
import {
  commonRecordFields,
  createLongTextField,
  createRequiredTextField,
  createTextField,
} from '../fields';
import { createSortKey } from '../text';

export const organizationDefinition = defineEntity(
  {
    name: createRequiredTextField('Name', 120, 'name'),
    industry: createTextField('Industry'),
    website: createTextField('Website', 'url'),
    phone: createTextField('Phone', 'phone'),
    address: createLongTextField('Address'),
    notes: createLongTextField('Notes'),
    ...commonRecordFields,
  },
  {
    singularLabel: 'organization',
    pluralLabel: 'organizations',
    titleFields: ['name'],
    getTitle: (organization) => organization.name,
    deriveFields: (organization) => ({ sortKey: createSortKey(organization.name) }),
    sorts: [SORT_BY_NAME, SORT_BY_NEWEST],
    indexes: [['sortKey'], ['createdAt'], ['industry', 'sortKey']],
  },
);
