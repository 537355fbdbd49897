import { openTestDatabase } from '../../../../test/support/testStore';
import { countRecords } from '../../../data/readRecords';
import { createFormatter } from '../../../ui/format/formatter';
import { buildForecastPeriods, buildWonPeriods } from './periods';

const createTestFormatter = () => createFormatter('en-US', '2027-01-12');

/** Returns the labels of those of `periods` that select an opportunity with `values`. */
async function findPeriodLabels(periods, values) {
  const { store, databaseId, createRecord } = await openTestDatabase();
  await createRecord('opportunity', { name: 'Deal', currency: 'USD', ...values });
  const counts = await Promise.all(
    periods.map(({ selector }) =>
      countRecords(store, { entityType: 'opportunity', databaseId, selector }),
    ),
  );
  return periods.filter((_period, index) => counts[index] > 0).map((period) => period.label);
}

test.each([
  ['2027-01-11', 'Past close date'],
  ['2027-01-12', 'Closing in January 2027'],
  ['2027-02-01', 'Closing in February 2027'],
  ['2027-06-30', 'Closing in June 2027'],
  ['2027-07-01', 'Closing later'],
  [null, 'No close date'],
])('the close date %s is only in the period "%s"', async (closeDate, expectedLabel) => {
  const { months, remainders } = buildForecastPeriods(createTestFormatter());

  expect(await findPeriodLabels([...months, ...remainders], { closeDate })).toEqual([
    expectedLabel,
  ]);
});

test.each([
  ['America/Los_Angeles', 'Won in December 2026'],
  ['Asia/Tokyo', 'Won in January 2027'],
])('a win counts in its local month in %s', async (timeZone, expectedLabel) => {
  setTimeZone(timeZone);

  const labels = await findPeriodLabels(buildWonPeriods(createTestFormatter(), 6), {
    stage: 'won',
    closedAt: '2027-01-01T03:00:00Z',
  });

  expect(labels).toEqual([expectedLabel]);
});
