import { applyCreate, applyUpdate } from '../applyChange';
import { buildCreateChange, buildUpdateChange } from '../changes';
import { validateRecord } from '../validation';

const CREATED_AT = new Date('2027-01-12T10:00:00.000Z');
const EDITED_AT = new Date('2027-01-20T10:00:00.000Z');
const IDENTITY = { id: 'deal', databaseId: 'sales' };

function createOpportunity(values) {
  return applyCreate(
    buildCreateChange('opportunity', IDENTITY, { name: 'Deal', currency: 'USD', ...values }),
    CREATED_AT,
  );
}

function editOpportunity(values, edit) {
  return applyUpdate(
    createOpportunity(values),
    buildUpdateChange('opportunity', 'deal', edit),
    EDITED_AT,
  ).record;
}

function validateOpportunity(values, isNew = true) {
  return validateRecord(
    'opportunity',
    { name: 'Deal', currency: 'USD', ...values },
    { isNew, customFields: [] },
  );
}

test.each([
  ['prospect', 10],
  ['qualified', 30],
  ['proposal', 60],
  ['won', 100],
  ['lost', 0],
])('a new opportunity at %s has probability %i', (stage, probability) => {
  expect(createOpportunity({ stage })).toMatchObject({ probability });
});

test('the default probability follows the stage', () => {
  expect(editOpportunity({ stage: 'prospect' }, { stage: 'proposal' })).toMatchObject({
    probability: 60,
  });
});

test('an overridden probability survives a move between open stages', () => {
  expect(
    editOpportunity({ stage: 'prospect', probability: 45 }, { stage: 'proposal' }),
  ).toMatchObject({ probability: 45 });
});

test.each([
  ['won', 100],
  ['lost', 0],
])('moving to %s replaces an override with %i and sets closedAt', (stage, probability) => {
  expect(editOpportunity({ stage: 'proposal', probability: 45 }, { stage })).toMatchObject({
    probability,
    closedAt: EDITED_AT.toISOString(),
  });
});

test('reopening restores the default probability and clears closedAt', () => {
  expect(editOpportunity({ stage: 'won' }, { stage: 'qualified' })).toMatchObject({
    probability: 30,
    closedAt: null,
  });
});

test('an edit that repeats the stage keeps closedAt', () => {
  expect(editOpportunity({ stage: 'won' }, { stage: 'won', name: 'Renamed' })).toMatchObject({
    closedAt: CREATED_AT.toISOString(),
  });
});

test('a new opportunity requires an organization or a contact', () => {
  expect(validateOpportunity({})).toEqual({
    organizationId: 'Choose an organization or a contact',
  });
});

test('a contact without an organization is enough for a new opportunity', () => {
  expect(validateOpportunity({ contactId: 'sam' })).toEqual({});
});

test('an unlinked opportunity stays valid for editing', () => {
  expect(validateOpportunity({}, false)).toEqual({});
});

test('an amount cannot have more decimal places than its currency', () => {
  expect(validateOpportunity({ amount: '10.5', currency: 'JPY' }, false)).toEqual({
    amount: 'JPY amounts have no decimal places',
  });
});
