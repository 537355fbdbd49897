import { applyCreate, applyUpdate } from '../applyChange';
import { buildCreateChange, buildUpdateChange } from '../changes';

const CREATED_AT = '2027-01-12T10:00:00.000Z';
const EDITED_AT = '2027-01-20T10:00:00.000Z';

function createCase(status) {
  const change = buildCreateChange(
    'case',
    { id: 'leak', databaseId: 'support' },
    { subject: 'Leak', status },
  );
  return applyCreate(change, new Date(CREATED_AT));
}

function getResolvedAtAfterMove(previousStatus, status) {
  const change = buildUpdateChange('case', 'leak', { status });
  return applyUpdate(createCase(previousStatus), change, new Date(EDITED_AT)).record.resolvedAt;
}

test('a new case opens at its creation time and is unresolved', () => {
  expect(createCase('new')).toMatchObject({ openedAt: CREATED_AT, resolvedAt: null });
});

test('resolving sets resolvedAt to now', () => {
  expect(getResolvedAtAfterMove('working', 'resolved')).toBe(EDITED_AT);
});

test.each([
  ['resolved', 'new'],
  ['resolved', 'working'],
  ['closed', 'working'],
])('reopening from %s to %s clears resolvedAt', (previousStatus, status) => {
  expect(getResolvedAtAfterMove(previousStatus, status)).toBeNull();
});

test('closing a resolved case keeps resolvedAt', () => {
  expect(getResolvedAtAfterMove('resolved', 'closed')).toBe(CREATED_AT);
});

test('closing an open case sets resolvedAt', () => {
  expect(getResolvedAtAfterMove('new', 'closed')).toBe(EDITED_AT);
});
