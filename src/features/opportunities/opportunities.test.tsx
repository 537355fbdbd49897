import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../test/fakes/services';
import {
  chooseMenuItem,
  fillIn,
  openArea,
  performRowAction,
  press,
  renderApp,
  searchInHeader,
  TABLET_WINDOW,
} from '../../../test/support/renderApp';

const findButton = (name) => screen.findByRole('button', { name });
const findHeading = (name) => screen.findByRole('heading', { name });

async function openSampleBoard(options = {}) {
  const app = await renderApp({ database: 'sample', ...options });
  await openArea('Opportunities');
  return app;
}

/** Opens the detail of the only opportunity, and returns a function that reads its stored values. */
async function openDetail(values = {}, options = {}) {
  let id;
  const app = await renderApp({
    ...options,
    async arrange({ createRecord }) {
      ({ id } = await createRecord('opportunity', {
        name: 'Refit',
        amount: '1000',
        currency: 'USD',
        ...values,
      }));
    },
  });
  await openArea('Opportunities');
  await press(/^Refit/);
  return async () => (await app.getDatabase()).getStoredRecord('opportunity', id);
}

async function openForm(values = {}, options = {}) {
  const getOpportunity = await openDetail(values, options);
  await press('Edit');
  return getOpportunity;
}

async function saveForm() {
  await press('Save');
  await screen.findByText('Opportunity saved');
}

function createGermanServices() {
  const locale = {
    languageTag: 'de-DE',
    regionCode: 'DE',
    currencyCode: 'EUR',
    decimalSeparator: ',',
  };
  return { ...createFakeServices(), locale };
}

describe('board', () => {
  test('an empty database offers to add an opportunity', async () => {
    await renderApp();
    await openArea('Opportunities');

    expect(await findHeading('No opportunities yet')).toBeOnTheScreen();
  });

  test('the board opens on the first stage that has a card', async () => {
    await renderApp({
      arrange: ({ createRecord }) =>
        createRecord('opportunity', { name: 'Refit', currency: 'USD', stage: 'proposal' }),
    });

    await openArea('Opportunities');

    expect(
      await screen.findByRole('radio', { name: /^Proposal 1/, checked: true }),
    ).toBeOnTheScreen();
  });

  test('a stage shows its count and one total per currency', async () => {
    await openSampleBoard({
      arrange: ({ createRecord }) =>
        createRecord('opportunity', { name: 'Lyon', amount: '900', currency: 'EUR' }),
    });

    expect(
      await screen.findByRole('radio', { name: /^Prospect 4, \$42,000\s€900$/ }),
    ).toBeOnTheScreen();
  });

  test('a card past its close date says how long ago it was due', async () => {
    await openSampleBoard();
    await press(/^Qualified/, 'radio');

    expect(await findButton(/^Dust extraction, .*Due to close 3 days ago$/)).toBeOnTheScreen();
  });

  test('a card shows its next open task', async () => {
    await openSampleBoard();
    await press(/^Proposal/, 'radio');

    expect(await findButton('Next step: Send revised quote · overdue')).toBeOnTheScreen();
  });

  test('a card without a task adds one that is linked to it', async () => {
    await openSampleBoard();
    await press(/^Proposal/, 'radio');

    await press('Add a next step for Lab benches');
    await fillIn('Title', 'Book a demo');
    await press('Save');

    expect(await findButton('Next step: Book a demo')).toBeOnTheScreen();
  });

  test('cards show no task while Tasks is hidden', async () => {
    await openSampleBoard({ preferences: { hiddenAreas: ['tasks'] } });
    await findButton(/^Dock crane inspection/);

    expect(screen.queryByRole('button', { name: /next step/i })).not.toBeOnTheScreen();
  });

  test('an accessibility action moves a card to another stage', async () => {
    await openSampleBoard();

    await performRowAction(/^Dock crane inspection/, 'Move to Proposal');

    expect(await screen.findByRole('radio', { name: 'Proposal 4, $85,000' })).toBeOnTheScreen();
  });

  test('Closed lists the lost opportunities apart from the won ones', async () => {
    await openSampleBoard();

    await press(/^Closed/, 'radio');
    await press('Lost 1, $19,000', 'radio');

    expect(await findButton(/^Fume hoods/)).toBeOnTheScreen();
  });

  test('search finds opportunities of every stage', async () => {
    await openSampleBoard();
    await findButton(/^Dock crane inspection/);

    await searchInHeader('spray');

    expect(await findButton(/^Spray booth, Won/)).toBeOnTheScreen();
  });

  test.each([
    ['landscape', TABLET_WINDOW],
    ['portrait', { ...TABLET_WINDOW, width: 820, height: 1180 }],
  ])('a tablet in %s shows a column for every stage', async (_orientation, window) => {
    await openSampleBoard({ window });
    await findHeading('Won, 4 opportunities, $59,900');

    expect(screen.getAllByRole('heading', { name: /, \d opportunit/ })).toHaveLength(5);
  });
});

describe('list', () => {
  test('the choice of the list survives a restart', async () => {
    const app = await openSampleBoard();
    await press('Show as list');

    await app.restartApp();
    await openArea('Opportunities');

    expect(
      await findButton('Workshop refit, Proposal, Northwind Tools, $38,000'),
    ).toBeOnTheScreen();
  });

  test('switching to the board closes the detail pane', async () => {
    await openSampleBoard({ window: TABLET_WINDOW });
    await press('Show as list');
    await press(/^Workshop refit/);
    await findHeading('Workshop refit');

    await press('Show as board');

    expect(await findHeading('Proposal, 3 opportunities, $71,000')).toBeOnTheScreen();
  });
});

describe('detail', () => {
  test('an unlinked opportunity says that it has no organization', async () => {
    await openDetail();
    await findHeading('Refit');

    expect(screen.getByText('No organization')).toBeOnTheScreen();
  });

  test('pressing a step of the progress changes the stage and the weighted amount', async () => {
    await openDetail();

    await press('Proposal', 'radio');

    expect(await screen.findByText('60% · $600 weighted')).toBeOnTheScreen();
  });

  test('undoing a win restores the overridden probability', async () => {
    await openDetail({ probability: 45 });
    await press('Won', 'radio');
    await screen.findByText('Won · Today');

    await press('Undo');

    expect(await screen.findByText('45% · $450 weighted')).toBeOnTheScreen();
  });
});

describe('form', () => {
  test('a new opportunity has the currency of the locale', async () => {
    await renderApp({ services: createGermanServices() });
    await openArea('Opportunities');

    await press('Add opportunity');

    expect(await findButton('Currency, EUR')).toBeOnTheScreen();
  });

  test('the amount accepts the decimal separator of the locale', async () => {
    const getOpportunity = await openForm({}, { services: createGermanServices() });

    await fillIn('Amount', '1234,5');
    await saveForm();

    expect(await getOpportunity()).toMatchObject({ amount: '1234.5' });
  });

  test('a new opportunity starts at the stage of the board page', async () => {
    await openSampleBoard();
    await press(/^Qualified/, 'radio');

    await press('New opportunity');

    expect(await screen.findByLabelText('Probability (%)')).toHaveDisplayValue('30');
  });

  test('the probability follows the stage', async () => {
    await openForm();

    await chooseMenuItem('Stage, Prospect', 'Proposal');

    expect(screen.getByLabelText('Probability (%)')).toHaveDisplayValue('60');
  });

  test('a typed probability survives a change of stage', async () => {
    await openForm();
    await fillIn('Probability (%)', '45');

    await chooseMenuItem('Stage, Prospect', 'Proposal');

    expect(screen.getByLabelText('Probability (%)')).toHaveDisplayValue('45');
  });

  test('a probability typed back to its stored value is saved with the new stage', async () => {
    const getOpportunity = await openForm();
    await chooseMenuItem('Stage, Prospect', 'Proposal');

    await fillIn('Probability (%)', '10');
    await saveForm();

    expect(await getOpportunity()).toMatchObject({ stage: 'proposal', probability: 10 });
  });

  test('a blank probability saves the default of the stage', async () => {
    const getOpportunity = await openForm({ probability: 45 });
    await chooseMenuItem('Stage, Prospect', 'Qualified');

    await fillIn('Probability (%)', '');
    await saveForm();

    expect(await getOpportunity()).toMatchObject({ probability: 30 });
  });

  test('a probability above 100 is an inline error', async () => {
    await openForm();

    await fillIn('Probability (%)', '120');
    await press('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Enter a whole number from 0 to 100',
    );
  });

  test('a win can be dated back', async () => {
    const getOpportunity = await openForm();
    await chooseMenuItem('Stage, Prospect', 'Won');

    await press('Closed date, Today');
    await fillIn('Closed date picker', '2026-11-03T12:00');
    await saveForm();

    expect(await getOpportunity()).toMatchObject({
      probability: 100,
      closedAt: '2026-11-03T20:00:00.000Z',
    });
  });
});
