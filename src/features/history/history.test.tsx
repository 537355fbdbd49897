import { act, screen, waitFor } from '@testing-library/react-native';
import {
  chooseMenuItem,
  fillIn,
  openArea,
  press,
  renderApp,
} from '../../../test/support/renderApp';
import { findRecords } from '../../data/readRecords';

async function openContact(options = {}) {
  const app = await renderApp({
    ...options,
    arrange: ({ createRecord }) =>
      createRecord('contact', { firstName: 'Maya', phone: '555-0132' }),
  });
  await openArea('Contacts');
  await press(/^Maya/);
  return app;
}

async function saveAndFindRecords(app, entityType = 'history') {
  await press('Save');
  await screen.findByText('History entry saved');
  const { store, databaseId } = await app.getDatabase();
  return findRecords(store, { entityType, databaseId, limit: 10 });
}

/** Counts the covered forms too. */
function countForms() {
  return screen.queryAllByLabelText('Subject', { includeHiddenElements: true }).length;
}

/** Waits until the launch jobs have run, and any form that they open has loaded. */
async function restartAndSettle(app) {
  await app.restartApp();
  await screen.findAllByRole('tab', { includeHiddenElements: true });
  await act(() => new Promise((resolve) => setTimeout(resolve, 200)));
}

describe('list and detail', () => {
  test('an entry opens with its details', async () => {
    await renderApp({ database: 'sample' });
    await openArea('History');

    await press(/^Pricing call/);

    expect(await screen.findByText(/^Wants the service plan/)).toBeOnTheScreen();
  });

  test('Follow up adds a task that is linked like its entry', async () => {
    await renderApp({ database: 'sample' });
    await openArea('History');
    await press(/^Pricing call/);

    await press('Follow up');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Follow up: Pricing call');
    expect(await screen.findByRole('button', { name: 'About, Workshop refit' })).toBeOnTheScreen();
  });

  test('the type filter narrows the list', async () => {
    await renderApp({ database: 'sample' });
    await openArea('History');
    await screen.findByRole('button', { name: /^Pricing call/ });

    await chooseMenuItem('Filter by Type', 'Note');

    await waitFor(() =>
      expect(screen.queryByRole('button', { name: /^Pricing call/ })).not.toBeOnTheScreen(),
    );
    expect(screen.getByRole('button', { name: /^Met at the lab expo/ })).toBeOnTheScreen();
  });
});

describe('form', () => {
  test('the subject follows the type', async () => {
    const app = await openContact();
    await press('Log history');

    await press('Meeting', 'radio');

    expect(await saveAndFindRecords(app)).toMatchObject([{ subject: 'Meeting with Maya' }]);
  });

  test('a typed subject survives a change of type', async () => {
    const app = await openContact();
    await press('Log history');
    await fillIn('Subject', 'Pricing');

    await press('Meeting', 'radio');

    expect(await saveAndFindRecords(app)).toMatchObject([{ subject: 'Pricing' }]);
  });

  test('a follow-up adds a task', async () => {
    const app = await openContact();
    await press('Log history');

    await press('Tomorrow', 'radio');

    expect(await saveAndFindRecords(app, 'task')).toMatchObject([
      { title: 'Follow up: Call with Maya', dueAt: '2027-01-13' },
    ]);
  });

  test('an entry needs a customer', async () => {
    await renderApp();
    await openArea('History');
    await press('Add history entry');

    await press('Save');

    expect(await screen.findByText('Choose a contact or an organization')).toBeOnTheScreen();
  });
});

describe('call log', () => {
  async function startCall() {
    const app = await openContact();
    await press('Call');
    await screen.findByLabelText('Subject');
    return app;
  }

  test('Call dials and opens the filled-in form', async () => {
    const app = await startCall();

    expect(app.services.linking.openedUrls).toEqual(['tel:5550132']);
    expect(await saveAndFindRecords(app)).toMatchObject([
      { type: 'call', subject: 'Call with Maya' },
    ]);
  });

  test('the form returns after a kill, with the time of the call', async () => {
    const app = await startCall();
    const occurredAt = app.services.clock.getNow().toISOString();
    app.services.clock.advance(600_000);

    await app.restartApp();

    expect(await saveAndFindRecords(app)).toMatchObject([
      { subject: 'Call with Maya', occurredAt },
    ]);
  });

  test('a form with a draft returns once after a kill', async () => {
    const app = await startCall();
    await fillIn('Details', 'Wants a discount');

    await restartAndSettle(app);

    expect(await screen.findByLabelText('Details')).toHaveDisplayValue('Wants a discount');
    expect(countForms()).toBe(1);
  });

  test.each(['Save', 'Cancel'])('the form does not return after %s', async (name) => {
    const app = await startCall();
    await press(name);
    await waitFor(() => expect(countForms()).toBe(0));

    await restartAndSettle(app);

    expect(countForms()).toBe(0);
  });

  test('a call that cannot start leaves no form', async () => {
    const app = await openContact();
    app.services.linking.openUrl = () => Promise.reject(new Error('Unable to open URL'));
    await press('Call');
    await press('Cancel');

    await restartAndSettle(app);

    expect(countForms()).toBe(0);
  });

  test('a call from a task is logged with its opportunity', async () => {
    const app = await renderApp({ database: 'sample' });
    await press(/^Call about renewal/);

    await press('Call');

    expect((await saveAndFindRecords(app))[0]).toMatchObject({
      subject: 'Call with Jonas Albrecht',
      opportunityId: expect.any(String),
    });
  });

  test('a call from an organization is logged with it', async () => {
    const app = await renderApp({ database: 'sample' });
    await openArea('Organizations');
    await press(/^Halden Marine/);

    await press('Call');

    expect((await saveAndFindRecords(app))[0]).toMatchObject({
      subject: 'Call with Halden Marine',
    });
  });
});
