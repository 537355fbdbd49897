import mapValues from 'lodash/mapValues';
import times from 'lodash/times';
import { buildCreateChange, type CreateChange } from '../../src/domain/changes';
import { OPEN_STAGES } from '../../src/domain/entities/opportunity';
import { RECORD_TYPES, type RecordType } from '../../src/domain/entityTypes';
import type { ValuesOf } from '../../src/domain/records';
import { foldText } from '../../src/domain/text';
import {
  generateAddress,
  generateFirstName,
  generateLastName,
  generatePhone,
  generateSentence,
} from './generateText';
import { createRandom } from './random';

export type RecordCounts = Record<RecordType, number>;

const TYPICAL_COUNTS: RecordCounts = {
  organization: 1000,
  contact: 5000,
  history: 20_000,
  task: 3000,
  opportunity: 1000,
  case: 500,
  asset: 500,
};

/** Returns the record counts of a database `factor` times the typical size. */
export function scaleRecordCounts(factor: number): RecordCounts {
  return mapValues(TYPICAL_COUNTS, (count) => Math.ceil(count * factor));
}

export const RECORD_COUNTS = { typical: TYPICAL_COUNTS, large: scaleRecordCounts(10) };

/** The day that generated dates are relative to. */
export const GENERATED_TODAY = '2027-01-12';
/** From the most to the least frequent. */
export const GENERATED_TAGS = ['customer', 'lead', 'newsletter', 'partner', 'Trade show', 'VIP'];
/** The values of the custom field `region`. */
export const GENERATED_REGIONS = ['West', 'East', 'North', 'South', 'Overseas'];

const INDUSTRIES = ['Manufacturing', 'Retail', 'Software', 'Health care', 'Logistics', 'Energy'];
const JOB_TITLES = ['Owner', 'Buyer', 'Operations manager', 'Engineer', 'Head of sales', 'CFO'];
const COMPANY_SUFFIXES = ['Tools', 'Group', 'Labs', 'Supply', '& Sons', 'GmbH', 'Partners'];
const MINUTES_PER_DAY = 1440;

/** Returns a generator of varied, linked records for `databaseId`. `seed` determines them all. */
export function createRecordGenerator(seed: number, databaseId: string, counts: RecordCounts) {
  const random = createRandom(seed);
  const { createOptional, getInteger, pickItem, pickSkewedItem } = random;
  const ids = mapValues(counts, (count) => times(count, random.createId));
  const employerIds = new Map(
    ids.contact.map((id) => [id, createOptional(0.9, () => pickSkewedItem(ids.organization))]),
  );

  function generateInstant(firstDayOffset: number, lastDayOffset: number): string {
    const minutes =
      firstDayOffset * MINUTES_PER_DAY +
      getInteger((lastDayOffset - firstDayOffset) * MINUTES_PER_DAY);
    return new Date(Date.parse(`${GENERATED_TODAY}T00:00:00Z`) + minutes * 60_000).toISOString();
  }

  const generateDate = (firstDayOffset: number, lastDayOffset: number) =>
    generateInstant(firstDayOffset, lastDayOffset).slice(0, 10);
  const generateNotes = (probability: number) =>
    createOptional(probability, () => generateSentence(random, 10));

  function generateCustomerLinks() {
    const contactId = pickSkewedItem(ids.contact);
    return { contactId, organizationId: employerIds.get(contactId) ?? null };
  }

  const generateActivityLinks = () => ({
    ...generateCustomerLinks(),
    opportunityId: createOptional(0.15, () => pickItem(ids.opportunity)),
    caseId: createOptional(0.05, () => pickItem(ids.case)),
  });

  const valueGenerators: { [Type in RecordType]: (id: string) => Partial<ValuesOf<Type>> } = {
    organization: () => ({
      name: `${generateLastName(random)} ${pickItem(COMPANY_SUFFIXES)}`,
      industry: createOptional(0.8, () => pickSkewedItem(INDUSTRIES)),
      phone: createOptional(0.7, () => generatePhone(random)),
      address: createOptional(0.6, () => generateAddress(random)),
      notes: generateNotes(0.2),
    }),
    contact: (id) => {
      const firstName = generateFirstName(random);
      const lastName = generateLastName(random);
      const email = foldText(`${firstName}.${lastName}@${generateLastName(random)}.example`);
      return {
        firstName,
        lastName,
        title: createOptional(0.7, () => pickItem(JOB_TITLES)),
        organizationId: employerIds.has(id)
          ? employerIds.get(id)
          : pickSkewedItem(ids.organization),
        email: createOptional(0.9, () => email),
        phone: createOptional(0.8, () => generatePhone(random)),
        address: createOptional(0.2, () => generateAddress(random)),
        notes: generateNotes(0.15),
        followUpIntervalDays: createOptional(0.05, () => pickItem([14, 30, 90])),
      };
    },
    history: () => ({
      type: pickSkewedItem(['call', 'email', 'meeting', 'note'] as const),
      subject: generateSentence(random, 3),
      body: generateNotes(0.5),
      occurredAt: generateInstant(-1500, 0),
      ...generateActivityLinks(),
    }),
    task: () => {
      const isOpen = getInteger(4) === 0;
      const generateDueAt = pickSkewedItem([generateDate, generateInstant]);
      return {
        title: generateSentence(random, 3),
        status: isOpen ? 'open' : 'done',
        dueAt: createOptional(0.9, () =>
          isOpen ? generateDueAt(-20, 90) : generateDueAt(-1500, 0),
        ),
        completedAt: isOpen ? null : generateInstant(-1500, 0),
        priority: pickSkewedItem(['normal', 'high', 'low'] as const),
        ...generateActivityLinks(),
      };
    },
    opportunity: () => {
      const stage = pickItem(['prospect', 'qualified', 'proposal', 'won', 'lost'] as const);
      return {
        name: generateSentence(random, 2),
        amount: String(50 * (1 + getInteger(2000))),
        currency: pickSkewedItem(['USD', 'USD', 'EUR', 'GBP', 'JPY']),
        stage,
        closedAt: OPEN_STAGES.includes(stage) ? null : generateInstant(-1500, 0),
        closeDate: createOptional(0.85, () => generateDate(-700, 200)),
        notes: generateNotes(0.3),
        ...generateCustomerLinks(),
      };
    },
    case: () => ({
      subject: generateSentence(random, 3),
      description: generateNotes(0.8),
      status: pickSkewedItem(['closed', 'resolved', 'working', 'new'] as const),
      priority: pickSkewedItem(['normal', 'low', 'high', 'urgent'] as const),
      openedAt: generateInstant(-1500, 0),
      assetId: createOptional(0.4, () => pickItem(ids.asset)),
      ...generateCustomerLinks(),
    }),
    asset: () => ({
      name: generateSentence(random, 2),
      serial: `SN-${getInteger(36 ** 6).toString(36)}`.toUpperCase(),
      status: pickSkewedItem(['active', 'retired'] as const),
      purchaseDate: generateDate(-1500, 0),
      warrantyEndDate: createOptional(0.7, () => generateDate(-400, 700)),
      ...generateCustomerLinks(),
    }),
  };

  function generateChange(entityType: RecordType, id: string): CreateChange {
    const tagCount = pickItem([0, 0, 0, 0, 1, 2]);
    const region = createOptional(0.3, () => pickSkewedItem(GENERATED_REGIONS));
    return buildCreateChange(
      entityType,
      { id, databaseId, createdAt: generateInstant(-1500, 0) },
      {
        ...valueGenerators[entityType](id),
        tags: [...new Set(times(tagCount, () => pickSkewedItem(GENERATED_TAGS)))],
        custom: region ? { region } : {},
      },
    );
  }

  return {
    /** The ids of the database's records. The first organization and contact have the most links. */
    ids,
    /** Returns the changes that create the records of `ids`. */
    generateDatabase: () =>
      RECORD_TYPES.flatMap((entityType) =>
        ids[entityType].map((id) => generateChange(entityType, id)),
      ),
    /** Returns the changes that create `count` more records, which link to those of `ids`. */
    generateAdditions: (entityType: RecordType, count: number) =>
      times(count, () => generateChange(entityType, random.createId())),
  };
}
