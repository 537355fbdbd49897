import { createFormatter } from './formatter';

const formatter = createFormatter('en-US', '2027-01-12');

test.each([
  ['2027-01-11', 'Yesterday'],
  ['2027-01-15', 'Fri'],
  ['2027-01-29', 'Jan 29'],
  ['2026-12-16', 'Dec 16'],
  ['2026-03-02', 'Mar 2, 2026'],
])('%s reads as %s', (date, expected) => {
  expect(formatter.formatDay(date)).toBe(expected);
});

test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'a date is the same day in %s',
  (timeZone) => {
    setTimeZone(timeZone);

    expect(createFormatter('en-US', '2027-01-12').formatDate('2027-01-15')).toBe('Jan 15, 2027');
  },
);

test.each([
  ['38000', 'USD', '$38,000'],
  ['0.3', 'USD', '$0.30'],
  ['1500', 'JPY', '¥1,500'],
  ['1.005', 'KWD', 'KWD\u00a01.005'],
])('%s %s reads as %s', (amount, currency, expected) => {
  expect(formatter.formatMoney(amount, currency)).toBe(expected);
});
