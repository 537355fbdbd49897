import { screen, waitFor } from '@testing-library/react-native';
import { fillIn, press, renderApp } from '../../../test/support/renderApp';

async function addOneRecordPerReason({ createRecord }) {
  const { id: contactId } = await createRecord('contact', {
    firstName: 'Maya',
    phone: '555-0132',
    followUpIntervalDays: 30,
  });
  await createRecord('history', {
    contactId,
    subject: 'Intro',
    occurredAt: '2026-12-01T20:00:00Z',
  });
  const opportunity = { contactId, currency: 'USD' };
  await createRecord('opportunity', { ...opportunity, name: 'Refit', closeDate: '2027-01-09' });
  await createRecord('opportunity', { ...opportunity, name: 'Benches' });
  await createRecord('asset', { contactId, name: 'Saw', warrantyEndDate: '2027-01-29' });
}

const renderDashboard = (options = {}) => renderApp({ arrange: addOneRecordPerReason, ...options });

async function waitForRemoval(name: RegExp) {
  await screen.findByRole('button', { name: 'All 3 that need attention' });
  await waitFor(() => expect(screen.queryByRole('button', { name })).not.toBeOnTheScreen());
}

test('each row says why', async () => {
  await renderDashboard();

  for (const name of [
    'Maya, Last contact 42 days ago',
    'Refit, Due to close 3 days ago',
    'Benches, No next step',
    'Saw, Warranty ends Jan 29',
  ])
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test('a warranty row names the organization', async () => {
  await renderApp({
    async arrange({ createRecord }) {
      const { id: organizationId } = await createRecord('organization', { name: 'Halden Marine' });
      await createRecord('asset', { organizationId, name: 'Saw', warrantyEndDate: '2027-01-29' });
    },
  });

  expect(
    await screen.findByRole('button', { name: 'Saw, Warranty ends Jan 29, Halden Marine' }),
  ).toBeOnTheScreen();
});

test('hidden areas leave the section', async () => {
  await renderDashboard({ preferences: { hiddenAreas: ['opportunities', 'assets'] } });

  expect(
    await screen.findByRole('button', { name: 'All 1 that need attention' }),
  ).toBeOnTheScreen();
});

test('a logged call resolves a contact', async () => {
  await renderDashboard();

  await press('Call: Maya');
  await press('Save');

  await waitForRemoval(/^Maya, Last contact/);
});

test('a task resolves an opportunity without a next step', async () => {
  await renderDashboard();

  await press('Add task: Benches');
  await fillIn('Title', 'Send drawings');
  await press('Save');

  await waitForRemoval(/^Benches, No next step/);
});

test('a win resolves an opportunity past its close date', async () => {
  await renderDashboard();

  await press('Update: Refit');
  await press('Mark as won');

  await waitForRemoval(/^Refit, Due to close/);
});

test('a moved close date leaves the missing next step', async () => {
  await renderDashboard();

  await press('Update: Refit');
  await press('Move close date…');
  await press('Done');

  expect(await screen.findByRole('button', { name: 'Refit, No next step' })).toBeOnTheScreen();
});

test('a new end date resolves a warranty', async () => {
  await renderDashboard();

  await press('Renew: Saw');
  await press('Set a new end date…');
  await press('Done');

  await waitForRemoval(/^Saw, Warranty ends/);
});

test('a renewal task is due today and linked to the owner', async () => {
  await renderDashboard();

  await press('Renew: Saw');
  await press('Add a task to offer a renewal');
  await press('Save');

  expect(
    await screen.findByRole('button', { name: 'Offer warranty renewal: Saw, Maya' }),
  ).toBeOnTheScreen();
});

test('a saved renewal task resolves a warranty', async () => {
  await renderDashboard();

  await press('Renew: Saw');
  await press('Add a task to offer a renewal');
  await press('Save');

  await waitForRemoval(/^Saw, Warranty ends/);
});

test('a cancelled renewal task leaves the warranty', async () => {
  await renderDashboard();

  await press('Renew: Saw');
  await press('Add a task to offer a renewal');
  await screen.findByLabelText('Title');
  await press('Cancel');

  expect(await screen.findByRole('button', { name: 'Renew: Saw' })).toBeOnTheScreen();
});

test('declining the renewal resolves a warranty', async () => {
  await renderDashboard();

  await press('Renew: Saw');
  await press('Don’t renew');

  await waitForRemoval(/^Saw, Warranty ends/);
});

test('Undo restores a declined warranty', async () => {
  await renderDashboard();
  await press('Renew: Saw');
  await press('Don’t renew');
  await waitForRemoval(/^Saw, Warranty ends/);

  await press('Undo');

  expect(await screen.findByRole('button', { name: 'Renew: Saw' })).toBeOnTheScreen();
});

describe('with more records than the Dashboard shows', () => {
  async function addEightWarranties(database) {
    await addOneRecordPerReason(database);
    for (let day = 21; day <= 27; day += 1)
      await database.createRecord('asset', { name: 'Drill', warrantyEndDate: `2027-01-${day}` });
  }

  test('the reasons share the rows', async () => {
    await renderApp({ arrange: addEightWarranties });

    expect(await screen.findAllByRole('button', { name: /^Renew/ })).toHaveLength(1);
  });

  test('All shows more rows of each reason', async () => {
    await renderApp({ arrange: addEightWarranties });

    await press('All 11 that need attention');

    await waitFor(() => expect(screen.getAllByRole('button', { name: /^Renew/ })).toHaveLength(5));
    expect(screen.getByRole('button', { name: 'Call: Maya' })).toBeOnTheScreen();
  });

  test('the full list has every record of a reason', async () => {
    await renderApp({ arrange: addEightWarranties });

    await press('All 11 that need attention');
    await press('All 8 in Warranty ending');

    await waitFor(() => expect(screen.getAllByRole('button', { name: /^Renew/ })).toHaveLength(8));
  });
});
