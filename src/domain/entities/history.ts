import { defineEntity, type FieldErrors } from '../entityDefinition';
import {
  commonRecordFields,
  createChoiceField,
  createField,
  createLinkField,
  createLongTextField,
  createRequiredTextField,
  instantSchema,
} from '../fields';
import { createSortKey } from '../text';

export const HISTORY_TYPE_LABELS = {
  call: 'Call',
  email: 'Email',
  meeting: 'Meeting',
  note: 'Note',
};
export type HistoryType = keyof typeof HISTORY_TYPE_LABELS;

export const MAX_HISTORY_SUBJECT_LENGTH = 200;

export const historyDefinition = defineEntity(
  {
    type: createChoiceField('Type', HISTORY_TYPE_LABELS, 'call'),
    subject: createRequiredTextField('Subject', MAX_HISTORY_SUBJECT_LENGTH),
    body: createLongTextField('Details'),
    occurredAt: createField('When', { type: 'dateTime' }, instantSchema),
    contactId: createLinkField('Contact', 'contact'),
    organizationId: createLinkField('Organization', 'organization'),
    opportunityId: createLinkField('Opportunity', 'opportunity'),
    caseId: createLinkField('Case', 'case'),
    ...commonRecordFields,
  },
  {
    singularLabel: 'history entry',
    pluralLabel: 'history entries',
    titleFields: ['subject'],
    getTitle: (entry) => entry.subject,
    deriveFields: (entry) => ({ sortKey: createSortKey(entry.subject) }),
    getImpliedValues: (previous, _edit, now) => (previous ? {} : { occurredAt: now }),
    validate: (entry): FieldErrors =>
      entry.contactId || entry.organizationId
        ? {}
        : { contactId: 'Choose a contact or an organization' },
    sorts: [
      { key: 'newest', label: 'Newest first', fields: ['occurredAt'], direction: 'desc' },
      { key: 'oldest', label: 'Oldest first', fields: ['occurredAt'], direction: 'asc' },
    ],
    indexes: [
      ['occurredAt'],
      ['type', 'occurredAt'],
      ['contactId', 'occurredAt'],
      ['organizationId', 'occurredAt'],
      ['opportunityId', 'occurredAt'],
      ['caseId', 'occurredAt'],
    ],
  },
);
