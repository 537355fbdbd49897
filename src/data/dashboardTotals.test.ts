import { openTestDatabase } from '../../test/support/testStore';
import { getDueTaskCounts, getOpenCaseCounts, getPipelineTotals } from './dashboardTotals';

async function getTotals(opportunities) {
  const { store, databaseId, createRecord } = await openTestDatabase();
  for (const values of opportunities)
    await createRecord('opportunity', { name: 'Deal', currency: 'USD', ...values });
  return getPipelineTotals(store, databaseId);
}

test('an amount of 1000 at the proposal stage weighs 600', async () => {
  expect(await getTotals([{ amount: '1000', stage: 'proposal' }])).toEqual([
    { stage: 'proposal', currency: 'USD', count: 1, amount: '1000', weightedAmount: '600' },
  ]);
});

test.each([
  ['USD', ['0.1', '0.2'], '0.3', '0.03'],
  ['JPY', ['1001', '2002'], '3003', '300.3'],
  ['KWD', ['1.001', '2.002'], '3.003', '0.3003'],
  ['KWD', Array(11).fill('999999999999.999'), '10999999999999.989', '1099999999999.9989'],
])('%s amounts %j have an exact sum', async (currency, amounts, amount, weightedAmount) => {
  const totals = await getTotals(amounts.map((value) => ({ amount: value, currency })));

  expect(totals).toMatchObject([{ amount, weightedAmount }]);
});

test('totals are separate per currency and in stage order', async () => {
  const totals = await getTotals([
    { amount: '4', stage: 'lost' },
    { amount: '3', stage: 'won' },
    { amount: '2', currency: 'USD' },
    { amount: '1', currency: 'EUR' },
  ]);

  expect(totals).toMatchObject([
    { stage: 'prospect', currency: 'EUR', amount: '1' },
    { stage: 'prospect', currency: 'USD', amount: '2' },
    { stage: 'won', currency: 'USD', amount: '3' },
    { stage: 'lost', currency: 'USD', amount: '4' },
  ]);
});

test('only new and working cases count as open', async () => {
  const { store, databaseId, createRecord } = await openTestDatabase();
  for (const status of ['new', 'working', 'resolved', 'closed'])
    await createRecord('case', { subject: 'Leak', status, priority: 'high' });

  const counts = await getOpenCaseCounts(store, databaseId);

  expect(counts).toEqual({ urgent: 0, high: 2, normal: 0, low: 0 });
});

test('open tasks are counted by their local due day', async () => {
  const { store, databaseId, createRecord } = await openTestDatabase();
  // In Los Angeles, the two instants are 23:59 on January 11 and on January 12.
  const instants = ['2027-01-12T07:59:00Z', '2027-01-13T07:59:00Z'];
  for (const dueAt of [...instants, '2027-01-11', '2027-01-12', '2027-01-13', null])
    await createRecord('task', { title: 'Call', dueAt });
  await createRecord('task', { title: 'Call', dueAt: '2027-01-12', status: 'done' });

  const counts = await getDueTaskCounts(store, databaseId, '2027-01-12');

  expect(counts).toEqual({ overdueCount: 2, todayCount: 2 });
});

test.each([
  ['completing', { status: 'done' }, { overdueCount: 0, todayCount: 0 }],
  ['postponing', { dueAt: '2027-01-12' }, { overdueCount: 0, todayCount: 1 }],
  ['deleting', { deletedAt: '2027-01-12T17:00:00.000Z' }, { overdueCount: 0, todayCount: 0 }],
  ['renaming', { title: 'Visit' }, { overdueCount: 1, todayCount: 0 }],
])('the due counts follow %s an overdue task', async (_action, edit, expected) => {
  const { store, databaseId, createRecord, updateRecord } = await openTestDatabase();
  const task = await createRecord('task', { title: 'Call', dueAt: '2027-01-11' });

  await updateRecord('task', task.id, edit);

  expect(await getDueTaskCounts(store, databaseId, '2027-01-12')).toEqual(expected);
});

test('a case is counted under its new priority only', async () => {
  const { store, databaseId, createRecord, updateRecord } = await openTestDatabase();
  const { id } = await createRecord('case', { subject: 'Leak', priority: 'high' });

  await updateRecord('case', id, { priority: 'urgent' });

  const counts = await getOpenCaseCounts(store, databaseId);
  expect(counts).toEqual({ urgent: 1, high: 0, normal: 0, low: 0 });
});
