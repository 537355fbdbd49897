import { openTestDatabase } from '../../test/support/testStore';
import { getCurrencies, getStageTotals, sumTotals } from './opportunityTotals';

const buildTotal = (currency, amount) => ({ currency, count: 1, amount, weightedAmount: amount });

test('a sum of totals is exact and leaves out other currencies', () => {
  const totals = [buildTotal('USD', '0.1'), buildTotal('EUR', '5'), buildTotal('USD', '0.2')];

  expect(sumTotals(totals, 'USD')).toEqual({
    currency: 'USD',
    count: 2,
    amount: '0.3',
    weightedAmount: '0.3',
  });
});

test('the preferred currency comes first, and the others alphabetically', () => {
  const totals = ['JPY', 'USD', 'EUR', 'JPY'].map((currency) => buildTotal(currency, '1'));

  expect(getCurrencies(totals, 'USD')).toEqual(['USD', 'EUR', 'JPY']);
});

test('stage totals count only the opportunities of the filter', async () => {
  const { store, databaseId, createRecord } = await openTestDatabase();
  await createRecord('opportunity', {
    name: 'Kept',
    amount: '1',
    currency: 'USD',
    organizationId: 'northwind',
  });
  await createRecord('opportunity', { name: 'Other', amount: '2', currency: 'USD' });

  const totals = await getStageTotals(store, {
    entityType: 'opportunity',
    databaseId,
    selector: { organizationId: 'northwind' },
  });

  expect(totals).toMatchObject([{ count: 1, amount: '1' }]);
});
