import { moveSpan } from './eventSpan';

test('an all-day span keeps its day count across a daylight saving change', () => {
  expect(moveSpan({ start: '2027-01-12', end: '2027-01-14' }, '2027-03-13')).toEqual({
    start: '2027-03-13',
    end: '2027-03-15',
  });
});

test('an all-day span that gets a time lasts 30 minutes', () => {
  const span = moveSpan({ start: '2027-01-12', end: '2027-01-14' }, '2027-01-12T18:00:00.000Z');

  expect(span.end).toBe('2027-01-12T18:30:00.000Z');
});
