import { createFormatter } from '../ui/format/formatter';
import { formatInlineDay, formatInlineDayAndTime } from './inlineDates';

const formatter = createFormatter('en-US', '2027-01-12');

test.each([
  ['2027-01-11', 'yesterday'],
  ['2027-01-12', 'today'],
  ['2027-01-13', 'tomorrow'],
  ['2027-01-15', 'Fri'],
  ['2027-01-29', 'Jan 29'],
])('%s reads "%s" inside a phrase', (date, expected) => {
  expect(formatInlineDay(formatter, date)).toBe(expected);
});

test('an instant of today starts in lower case and keeps its time', () => {
  const instant = new Date(2027, 0, 12, 9, 38).toISOString();

  expect(formatInlineDayAndTime(formatter, instant)).toMatch(/^today, 9:38\sAM$/);
});
