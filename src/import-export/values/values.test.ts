import { buildInstant, parseDateParts, resolveDate } from './dates';
import { parseNumberParts, resolveNumber } from './numbers';

test.each([
  '2027-03-24',
  '2027/3/24',
  '20270324',
  '24.03.27',
  '3/24/2027',
  '24 Mar 2027',
  '24-Mar-27',
  'March 24th, 2027',
  'Wed, 3/24/2027',
  '24. März 2027',
  'mercredi 24 mars 2027',
  '24 de marzo de 2027',
  '46470',
])('%s is March 24, 2027', (text) => {
  expect(resolveDate(parseDateParts(text), undefined)).toBe('2027-03-24');
});

test.each(['2027-02-30', '13/13/2027', 'March 2027', 'soon', '2027-03-24 25:00'])(
  '%s is not a date',
  (text) => {
    expect(parseDateParts(text)).toBeNull();
  },
);

test.each([
  '2027-03-24T20:05:00Z',
  '2027-03-24T21:05:00.000+0100',
  '2027-03-24 13:05',
  '3/24/2027 1:05 PM',
  'Mar 24, 2027 at 4:05pm EDT',
  '1805918700000',
])('%s is 20:05 UTC', (text) => {
  const parts = parseDateParts(text);

  expect(buildInstant(resolveDate(parts, undefined), parts.timeParts)).toBe(
    '2027-03-24T20:05:00.000Z',
  );
});

test.each([
  ['1,234,567.50', '1234567.5'],
  ['1.234.567,50 €', '1234567.5'],
  ['1\u202f234,50', '1234.5'],
  ['CHF 1’234.50', '1234.5'],
  ['12,34,567', '1234567'],
  ['1.25E7', '12500000'],
  ['120,- €', '120'],
  ['(45.10)', '-45.1'],
  ['−3', '-3'],
  ['0.125', '0.125'],
])('%s is the number %s', (text, expected) => {
  expect(resolveNumber(parseNumberParts(text), undefined)).toBe(expected);
});
