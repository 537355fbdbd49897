import {
  defineEntity,
  NO_DATE_SORT_KEY,
  SORT_BY_NAME,
  SORT_BY_NEWEST,
  validateCustomerLink,
} from '../entityDefinition';
import {
  commonRecordFields,
  createChoiceField,
  createDateField,
  createLinkField,
  createLongTextField,
  createRequiredTextField,
  createTextField,
} from '../fields';
import { createSortKey } from '../text';

export const assetDefinition = defineEntity(
  {
    name: createRequiredTextField('Name'),
    serial: createTextField('Serial number', 'serial'),
    organizationId: createLinkField('Organization', 'organization'),
    contactId: createLinkField('Contact', 'contact'),
    status: createChoiceField('Status', { active: 'Active', retired: 'Retired' }, 'active'),
    purchaseDate: createDateField('Purchase date'),
    warrantyEndDate: createDateField('Warranty ends'),
    notes: createLongTextField('Notes'),
    ...commonRecordFields,
  },
  {
    singularLabel: 'asset',
    pluralLabel: 'assets',
    titleFields: ['name'],
    getTitle: (asset) => asset.name,
    deriveFields: (asset) => ({
      sortKey: createSortKey(asset.name),
      warrantySortKey: asset.warrantyEndDate ?? NO_DATE_SORT_KEY,
    }),
    validate: validateCustomerLink,
    sorts: [
      SORT_BY_NAME,
      { key: 'warranty', label: 'Warranty end', fields: ['warrantySortKey'], direction: 'asc' },
      SORT_BY_NEWEST,
    ],
    indexes: [
      ['sortKey'],
      ['warrantySortKey'],
      ['createdAt'],
      ['organizationId', 'sortKey'],
      ['contactId', 'sortKey'],
    ],
  },
);
