import { getNextDueAt, moveToDate } from './recurrence';

function listOccurrences(frequency, anchorDate: string, count: number) {
  const dates = [anchorDate];
  while (dates.length <= count)
    dates.push(getNextDueAt({ frequency, anchorDate }, dates.at(-1), anchorDate));
  return dates.slice(1);
}

test.each([
  ['daily', '2027-12-31', ['2028-01-01', '2028-01-02']],
  ['weekly', '2027-03-09', ['2027-03-16', '2027-03-23']],
  ['monthly', '2027-01-31', ['2027-02-28', '2027-03-31', '2027-04-30', '2027-05-31']],
  ['yearly', '2028-02-29', ['2029-02-28', '2030-02-28', '2031-02-28', '2032-02-29']],
])('a %s series from %s continues with %j', (frequency, anchorDate, expectedDates) => {
  expect(listOccurrences(frequency, anchorDate, expectedDates.length)).toEqual(expectedDates);
});

const WEEKLY = { frequency: 'weekly', anchorDate: '2027-01-05' } as const;

test('occurrences before today are skipped', () => {
  expect(getNextDueAt(WEEKLY, '2027-01-05', '2027-01-28')).toBe('2027-02-02');
});

test('an occurrence that falls today is kept', () => {
  expect(getNextDueAt(WEEKLY, '2027-01-05', '2027-01-12')).toBe('2027-01-12');
});

test('a snoozed occurrence does not shift the series', () => {
  expect(getNextDueAt(WEEKLY, '2027-01-07', '2027-01-07')).toBe('2027-01-12');
});

test('a series without a due date continues after today', () => {
  expect(getNextDueAt(WEEKLY, null, '2027-01-12')).toBe('2027-01-19');
});

test('a moved instant keeps its local time across a daylight saving change', () => {
  expect(moveToDate('2027-03-09T22:00:00.000Z', '2027-03-16')).toBe('2027-03-16T21:00:00.000Z');
});
