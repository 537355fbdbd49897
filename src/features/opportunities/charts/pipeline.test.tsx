import { screen } from '@testing-library/react-native';
import { press, renderApp } from '../../../../test/support/renderApp';

const findButton = (name) => screen.findByRole('button', { name });

const addEuroOpportunity = ({ createRecord }) =>
  createRecord('opportunity', {
    name: 'Lyon depot',
    amount: '1000',
    currency: 'EUR',
    stage: 'proposal',
  });

async function openSampleCharts(options = {}) {
  await renderApp({ database: 'sample', ...options });
  await press(/^\$.* weighted of/);
}

describe('Dashboard', () => {
  test('each currency has its own weighted total', async () => {
    await renderApp({ database: 'sample', arrange: addEuroOpportunity });

    expect(await findButton('$64,350 weighted of $171,500')).toBeOnTheScreen();
    expect(await findButton('€600 weighted of €1,000')).toBeOnTheScreen();
  });

  test('the charts stay reachable once every opportunity is closed', async () => {
    await renderApp({
      arrange: ({ createRecord }) =>
        createRecord('opportunity', { name: 'Refit', currency: 'USD', stage: 'won' }),
    });

    await press('Pipeline charts');

    expect(await screen.findByRole('img', { name: /^Win rate/ })).toBeOnTheScreen();
  });

  test('a bar opens the opportunities of its stage and currency', async () => {
    await renderApp({ database: 'sample', arrange: addEuroOpportunity });

    await press('Proposal, 1 opportunity, €1,000');

    await findButton(/^Lyon depot/);
    expect(
      screen.getAllByRole('button', { name: /, (Prospect|Qualified|Proposal), / }),
    ).toHaveLength(1);
  });

  test('the stage filter of a bar can be removed', async () => {
    await renderApp({ database: 'sample' });
    await press(/^Proposal, /);

    await press('Remove filter Stage: Proposal');

    expect(await findButton(/^Dust extraction, Qualified/)).toBeOnTheScreen();
  });
});

describe('charts', () => {
  test('the forecast weighs the amounts that close in each month', async () => {
    await openSampleCharts();

    expect(
      await findButton('Closing in February 2027, 2 opportunities, $20,850'),
    ).toBeOnTheScreen();
  });

  test('the forecast lists opportunities past their close date separately', async () => {
    await openSampleCharts();

    expect(await findButton('Past close date, 1 opportunity, $4,200')).toBeOnTheScreen();
  });

  test('a month of won amounts opens its opportunities under a removable filter', async () => {
    await openSampleCharts();

    await press('Won in December 2026, 1 opportunity, $16,200');

    expect(await findButton(/^Compressor replacement/)).toBeOnTheScreen();
    expect(await findButton('Remove filter Won in December 2026')).toBeOnTheScreen();
  });

  test('the win rate is the share of won among closed opportunities', async () => {
    await openSampleCharts();

    expect(await screen.findByRole('img', { name: 'Win rate, 80%' })).toBeOnTheScreen();
  });

  test('a longer period includes older outcomes in the win rate', async () => {
    await openSampleCharts({
      arrange: ({ createRecord }) =>
        createRecord('opportunity', {
          name: 'Old',
          currency: 'USD',
          stage: 'lost',
          closedAt: '2026-03-15T12:00:00Z',
        }),
    });

    await press('Last 12 months', 'radio');

    expect(await screen.findByRole('img', { name: 'Win rate, 67%' })).toBeOnTheScreen();
  });

  test('choosing a currency charts only its amounts', async () => {
    await openSampleCharts({ arrange: addEuroOpportunity });

    await press('EUR', 'radio');

    expect(await findButton('No close date, 1 opportunity, €600')).toBeOnTheScreen();
  });
});
