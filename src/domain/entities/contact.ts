import { z } from 'zod';
import { defineEntity, SORT_BY_NEWEST, type FieldErrors } from '../entityDefinition';
import {
  commonRecordFields,
  createField,
  createLabeledValuesField,
  createLinkField,
  createLongTextField,
  createNonNullTextField,
  createTextField,
} from '../fields';
import { createSortKey } from '../text';

export function getContactName(contact: { firstName: string; lastName: string }): string {
  return `${contact.firstName} ${contact.lastName}`.trim();
}

export const contactDefinition = defineEntity(
  {
    firstName: createNonNullTextField('First name', 'name'),
    lastName: createNonNullTextField('Last name', 'name'),
    title: createTextField('Job title'),
    organizationId: createLinkField('Organization', 'organization'),
    email: createTextField('Email', 'email'),
    phone: createTextField('Phone', 'phone'),
    additionalEmails: createLabeledValuesField('Other emails', 'email'),
    additionalPhones: createLabeledValuesField('Other phones', 'phone'),
    address: createLongTextField('Address'),
    notes: createLongTextField('Notes'),
    followUpIntervalDays: createField(
      'Keep in touch',
      { type: 'number' },
      z.int('Enter a whole number of days').min(1).max(3650).nullable().default(null),
    ),
    ...commonRecordFields,
  },
  {
    singularLabel: 'contact',
    pluralLabel: 'contacts',
    titleFields: ['firstName', 'lastName'],
    getTitle: getContactName,
    deriveFields: (contact) => ({
      sortKey: createSortKey(`${contact.lastName} ${contact.firstName}`),
      firstNameSortKey: createSortKey(getContactName(contact)),
    }),
    validate: (contact): FieldErrors =>
      getContactName(contact) ? {} : { firstName: 'A first or last name is required' },
    sorts: [
      { key: 'lastName', label: 'Last name', fields: ['sortKey'], direction: 'asc' },
      { key: 'firstName', label: 'First name', fields: ['firstNameSortKey'], direction: 'asc' },
      SORT_BY_NEWEST,
    ],
    indexes: [
      ['sortKey'],
      ['firstNameSortKey'],
      ['createdAt'],
      ['organizationId', 'sortKey'],
      ['followUpIntervalDays', 'createdAt'],
    ],
  },
);
