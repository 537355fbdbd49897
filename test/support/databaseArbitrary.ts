import fc from 'fast-check';
import { commitChanges } from '../../src/data/commitChanges';
import { isRecordType, RECORD_TYPES } from '../../src/domain/entityTypes';
import { getLinkFields } from '../../src/domain/records';
import { CONTENT_TYPES } from '../../src/import-export/json/format';
import type { DatabaseFixture } from './testStore';

const FRAGMENTS = [
  'Ada',
  'Zoë',
  '霧島',
  '🚀',
  'a, b',
  'x; y',
  '"quoted"',
  "'",
  '=1+1',
  '+44',
  '-',
  '@',
  '007',
  '\\',
  '<b>',
];
const text = fc
  .array(fc.constantFrom(...FRAGMENTS), { minLength: 1, maxLength: 3 })
  .map((parts) => parts.join(' '));
const longText = fc.array(text, { minLength: 1, maxLength: 3 }).map((lines) => lines.join('\n'));
const instant = fc
  .date({ min: new Date('2001-01-01'), max: new Date('2026-12-31'), noInvalidDate: true })
  .map((date) => date.toISOString());
const date = instant.map((value) => value.slice(0, 10));
const email = fc.nat(9999).map((number) => `user${number}@example.com`);
const phone = fc.nat(9999).map((number) => `+44 20 7946 ${number}`);
const html = fc.constantFrom('', '<p>Plain</p>', '<p><strong>Zoë</strong> &amp; 🚀</p>');
const optional = (arbitrary) => fc.option(arbitrary, { freq: 3 });
const labeledValues = (value) =>
  fc.array(fc.record({ label: fc.constantFrom('', 'Work', 'Büro'), value }), { maxLength: 2 });

const CUSTOM_FIELDS = [
  { key: 'region', label: 'Region', type: 'choice', choices: ['North', 'South'] },
  { key: 'notes', label: 'Tags', type: 'text' },
  { key: 'score', label: 'Score', type: 'number' },
  { key: 'renewal', label: 'Renewal', type: 'date' },
  { key: 'vip', label: 'VIP', type: 'boolean' },
];
const common = {
  tags: fc.uniqueArray(text, { maxLength: 2 }),
  custom: fc.record(
    {
      region: fc.constantFrom('North', 'South'),
      notes: text,
      score: fc.integer({ min: -99_999, max: 99_999 }).map((number) => number / 1000),
      renewal: date,
      vip: fc.boolean(),
    },
    { requiredKeys: [], noNullPrototype: true },
  ),
};

const merge = (fields, ...variants) =>
  fc
    .tuple(fc.record(fields), fc.oneof(...variants.map((variant) => fc.record(variant))))
    .map(([left, right]) => ({ ...left, ...right }));

const VALUES = {
  organization: fc.record({
    name: text,
    industry: optional(text),
    website: optional(text),
    phone: optional(phone),
    address: optional(longText),
    notes: optional(longText),
    ...common,
  }),
  contact: fc.record({
    firstName: text,
    lastName: fc.oneof(fc.constant(''), text),
    title: optional(text),
    email: optional(email),
    phone: optional(phone),
    additionalEmails: labeledValues(email),
    additionalPhones: labeledValues(phone),
    address: optional(longText),
    notes: optional(longText),
    followUpIntervalDays: optional(fc.integer({ min: 1, max: 3650 })),
    ...common,
  }),
  opportunity: merge(
    {
      name: text,
      amount: fc.nat(99_999_999).map((cents) => String(cents / 100)),
      currency: fc.constantFrom('USD', 'EUR', 'KWD'),
      probability: fc.nat(100),
      closeDate: optional(date),
      notes: optional(longText),
      ...common,
    },
    { stage: fc.constantFrom('prospect', 'qualified', 'proposal') },
    { stage: fc.constantFrom('won', 'lost'), closedAt: instant },
  ),
  asset: fc.record({
    name: text,
    serial: optional(text),
    status: fc.constantFrom('active', 'retired'),
    purchaseDate: optional(date),
    warrantyEndDate: optional(date),
    notes: optional(longText),
    ...common,
  }),
  case: merge(
    {
      subject: text,
      description: optional(longText),
      priority: fc.constantFrom('low', 'normal', 'high', 'urgent'),
      openedAt: instant,
      resolution: optional(longText),
      ...common,
    },
    { status: fc.constantFrom('new', 'working') },
    { status: fc.constantFrom('resolved', 'closed'), resolvedAt: instant },
  ),
  history: fc.record({
    type: fc.constantFrom('call', 'email', 'meeting', 'note'),
    subject: text,
    body: optional(longText),
    occurredAt: instant,
    ...common,
  }),
  task: merge(
    {
      title: text,
      dueAt: optional(fc.oneof(date, instant)),
      priority: fc.constantFrom('low', 'normal', 'high'),
      notes: optional(longText),
      recurrence: optional(
        fc.record({ frequency: fc.constantFrom('daily', 'monthly'), anchorDate: date }),
      ),
      calendarEventId: optional(fc.uuid()),
      ...common,
    },
    { status: fc.constant('open') },
    { status: fc.constant('done'), completedAt: instant },
  ),
  noteFolder: fc.record({ name: text, sortIndex: fc.nat(9) }),
  note: fc.record({ title: text, contentHtml: html }),
  glossaryTerm: fc.record({ term: text, definitionHtml: html }),
};

/** Records by type. Each has one number per link field, which picks its target, or null for none. */
export const databaseArbitrary = fc.record(
  Object.fromEntries(
    Object.entries(VALUES).map(([entityType, values]) => [
      entityType,
      fc.array(
        fc.record({
          values,
          createdAt: instant,
          linkIndexes: fc.array(optional(fc.nat()), { minLength: 4, maxLength: 4 }),
        }),
        { minLength: 1, maxLength: 4 },
      ),
    ]),
  ),
);

export function addCustomFields({ store, databaseId }: DatabaseFixture) {
  const changes = RECORD_TYPES.flatMap((entityType) =>
    CUSTOM_FIELDS.map((field, sortIndex) => ({
      kind: 'create',
      entityType: 'customField',
      id: store.createId(),
      databaseId,
      values: { ...field, entityType, sortIndex },
    })),
  );
  return commitChanges(store, changes);
}

/** Stores a value of `databaseArbitrary`. With `hasOwners`, each record links to an organization. */
export async function fillDatabase(
  database: DatabaseFixture,
  recordsByType,
  { hasOwners = false } = {},
) {
  const { store, databaseId } = database;
  await addCustomFields(database);
  const idsByType = Object.fromEntries(CONTENT_TYPES.map((entityType) => [entityType, []]));
  const changes = CONTENT_TYPES.flatMap((entityType) =>
    (recordsByType[entityType] ?? []).map(({ values, createdAt, linkIndexes }) => {
      const links = getLinkFields(entityType).map((link, position) => {
        const targetIds = idsByType[link.entityType];
        const index =
          linkIndexes[position] ?? (hasOwners && link.entityType === 'organization' ? 0 : null);
        return [
          link.fieldName,
          index === null ? null : (targetIds[index % targetIds.length] ?? null),
        ];
      });
      const id = store.createId();
      idsByType[entityType].push(id);
      const externalId = isRecordType(entityType) && { externalId: store.createId() };
      return {
        kind: 'create',
        entityType,
        id,
        databaseId,
        createdAt,
        values: { ...values, ...externalId, ...Object.fromEntries(links) },
      };
    }),
  );
  await commitChanges(store, changes);
}
