import Big from 'big.js';
import { z } from 'zod';
import {
  defineEntity,
  NO_DATE_SORT_KEY,
  SORT_BY_NAME,
  validateCustomerLink,
} from '../entityDefinition';
import {
  commonRecordFields,
  createChoiceField,
  createDateField,
  createDateTimeField,
  createField,
  createLinkField,
  createLongTextField,
  createRequiredTextField,
} from '../fields';
import { convertToMinorUnits, getFractionDigits } from '../money';
import { createSortKey } from '../text';

export const STAGE_LABELS = {
  prospect: 'Prospect',
  qualified: 'Qualified',
  proposal: 'Proposal',
  won: 'Won',
  lost: 'Lost',
};
export type Stage = keyof typeof STAGE_LABELS;

export const OPEN_STAGES: Stage[] = ['prospect', 'qualified', 'proposal'];
export const DEFAULT_PROBABILITIES: Record<Stage, number> = {
  prospect: 10,
  qualified: 30,
  proposal: 60,
  won: 100,
  lost: 0,
};

const PROBABILITY_MESSAGE = 'Enter a whole number from 0 to 100';
const AMOUNT_MESSAGE = 'Enter an amount from 0 to 999,999,999,999';

/**
 * Returns the `probability` and `closedAt` of a move to `stage`. A probability that differs from
 * the default of an open `previous.stage` is an override, which survives a move to an open stage.
 */
export function getStageValues(
  previous: { stage: Stage; probability: number } | null,
  stage: Stage,
  now: string,
) {
  if (!OPEN_STAGES.includes(stage))
    return { probability: DEFAULT_PROBABILITIES[stage], closedAt: now };
  const isOverridden =
    previous &&
    OPEN_STAGES.includes(previous.stage) &&
    previous.probability !== DEFAULT_PROBABILITIES[previous.stage];
  return {
    probability: isOverridden ? previous.probability : DEFAULT_PROBABILITIES[stage],
    closedAt: null,
  };
}

function validateAmountPrecision(amount: string, currency: string): Record<string, string> {
  const fractionDigits = getFractionDigits(currency);
  if (new Big(amount).round(fractionDigits).eq(amount)) return {};
  return { amount: `${currency} amounts have ${fractionDigits || 'no'} decimal places` };
}

export const opportunityDefinition = defineEntity(
  {
    name: createRequiredTextField('Name'),
    organizationId: createLinkField('Organization', 'organization'),
    contactId: createLinkField('Contact', 'contact'),
    amount: createField(
      'Amount',
      { type: 'amount' },
      z
        .string(AMOUNT_MESSAGE)
        .regex(/^\d{1,12}(\.\d{1,6})?$/, AMOUNT_MESSAGE)
        .default('0'),
    ),
    currency: createField(
      'Currency',
      { type: 'currency' },
      z.string('Choose a currency').regex(/^[A-Z]{3}$/, 'Use a three-letter currency code'),
    ),
    stage: createChoiceField('Stage', STAGE_LABELS, 'prospect'),
    probability: createField(
      'Probability',
      { type: 'number' },
      z
        .int(PROBABILITY_MESSAGE)
        .min(0, PROBABILITY_MESSAGE)
        .max(100, PROBABILITY_MESSAGE)
        .default(DEFAULT_PROBABILITIES.prospect),
    ),
    closeDate: createDateField('Close date'),
    closedAt: createDateTimeField('Closed'),
    notes: createLongTextField('Notes'),
    ...commonRecordFields,
  },
  {
    singularLabel: 'opportunity',
    pluralLabel: 'opportunities',
    titleFields: ['name'],
    getTitle: (opportunity) => opportunity.name,
    deriveFields: (opportunity) => ({
      sortKey: createSortKey(opportunity.name),
      closeDateSortKey: opportunity.closeDate ?? NO_DATE_SORT_KEY,
      amountMinorUnits: convertToMinorUnits(opportunity.amount, opportunity.currency),
    }),
    getImpliedValues: (previous, { stage }, now) =>
      stage && stage !== previous?.stage ? getStageValues(previous, stage, now) : {},
    validate: (opportunity, isNew) => ({
      ...validateCustomerLink(opportunity, isNew),
      ...validateAmountPrecision(opportunity.amount, opportunity.currency),
    }),
    coupledFields: [['stage', 'probability', 'closedAt']],
    sorts: [
      { key: 'closeDate', label: 'Close date', fields: ['closeDateSortKey'], direction: 'asc' },
      {
        key: 'amount',
        label: 'Amount',
        fields: ['currency', 'amountMinorUnits'],
        direction: 'desc',
      },
      SORT_BY_NAME,
    ],
    indexes: [
      ['sortKey'],
      ['closeDateSortKey'],
      ['currency', 'amountMinorUnits'],
      ['stage', 'closeDateSortKey'],
      ['stage', 'closedAt'],
      ['stage', 'currency', 'amountMinorUnits', 'probability'],
      ['organizationId', 'closeDateSortKey'],
      ['contactId', 'closeDateSortKey'],
    ],
  },
);
