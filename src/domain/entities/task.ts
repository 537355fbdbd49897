import { lightFormat } from 'date-fns/lightFormat';
import { z } from 'zod';
import { isDateOnly, parseDateValue } from '../dates';
import { defineEntity, NO_DATE_SORT_KEY, SORT_BY_NEWEST } from '../entityDefinition';
import {
  commonRecordFields,
  createChoiceField,
  createDateTimeField,
  createField,
  createLinkField,
  createLongTextField,
  createRequiredTextField,
  instantSchema,
  isoDateSchema,
} from '../fields';
import { createSortKey } from '../text';

export const TASK_PRIORITY_LABELS = { low: 'Low', normal: 'Normal', high: 'High' };
const PRIORITY_RANKS = { high: 0, normal: 1, low: 2 };

const recurrenceSchema = z.object({
  frequency: z.enum(['daily', 'weekly', 'monthly', 'yearly']),
  /** The date that the series counts from. It restores the 31st after a shorter month. */
  anchorDate: isoDateSchema,
});

/**
 * Returns a key that orders all-day and timed tasks together in the device's time zone: by local
 * day, then timed tasks by time, then all-day tasks. It starts with the local ISO date.
 */
export function getDueSortKey(dueAt: string | null): string {
  if (dueAt === null) return NO_DATE_SORT_KEY;
  if (isDateOnly(dueAt)) return `${dueAt} all-day`;
  return lightFormat(parseDateValue(dueAt), 'yyyy-MM-dd HH:mm');
}

export const taskDefinition = defineEntity(
  {
    title: createRequiredTextField('Title'),
    dueAt: createField(
      'Due',
      { type: 'dueDate' },
      z.union([isoDateSchema, instantSchema], 'Choose a date').nullable().default(null),
    ),
    status: createChoiceField('Status', { open: 'Open', done: 'Done' }, 'open'),
    priority: createChoiceField('Priority', TASK_PRIORITY_LABELS, 'normal'),
    contactId: createLinkField('Contact', 'contact'),
    organizationId: createLinkField('Organization', 'organization'),
    opportunityId: createLinkField('Opportunity', 'opportunity'),
    caseId: createLinkField('Case', 'case'),
    notes: createLongTextField('Notes'),
    completedAt: createDateTimeField('Completed'),
    recurrence: createField(
      'Repeat',
      { type: 'internal' },
      recurrenceSchema.nullable().default(null),
    ),
    calendarEventId: createField(
      'Calendar event',
      { type: 'internal' },
      z.string().nullable().default(null),
    ),
    ...commonRecordFields,
  },
  {
    singularLabel: 'task',
    pluralLabel: 'tasks',
    titleFields: ['title'],
    getTitle: (task) => task.title,
    deriveFields: (task) => ({
      sortKey: createSortKey(task.title),
      dueSortKey: getDueSortKey(task.dueAt),
      priorityRank: PRIORITY_RANKS[task.priority],
    }),
    getImpliedValues: (previous, { status }, now) => {
      if (!status || status === previous?.status) return {};
      return { completedAt: status === 'done' ? now : null };
    },
    coupledFields: [['status', 'completedAt']],
    sorts: [
      { key: 'due', label: 'Due date', fields: ['dueSortKey'], direction: 'asc' },
      {
        key: 'priority',
        label: 'Priority',
        fields: ['priorityRank', 'dueSortKey'],
        direction: 'asc',
      },
      SORT_BY_NEWEST,
    ],
    indexes: [
      ['status', 'dueSortKey'],
      ['status', 'priorityRank', 'dueSortKey'],
      ['status', 'createdAt'],
      ['status', 'completedAt'],
      ['contactId', 'status', 'dueSortKey'],
      ['organizationId', 'status', 'dueSortKey'],
      ['opportunityId', 'status', 'dueSortKey'],
      ['caseId', 'status', 'dueSortKey'],
    ],
  },
);
