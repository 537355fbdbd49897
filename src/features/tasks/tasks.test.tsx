import { screen, waitFor } from '@testing-library/react-native';
import {
  chooseMenuItem,
  fillIn,
  openArea,
  performRowAction,
  press,
  renderApp,
  searchInHeader,
} from '../../../test/support/renderApp';
import { findRecords } from '../../data/readRecords';

const MONTHLY = { frequency: 'monthly', anchorDate: '2026-10-31' };

/** Opens the list with one task, "Send quote". `arrange` can return further values for it. */
async function renderTaskList(values = {}, arrange = async (_database) => ({})) {
  const app = await renderApp({
    async arrange(database) {
      const links = await arrange(database);
      await database.createRecord('task', { title: 'Send quote', ...values, ...links });
    },
  });
  await openArea('Tasks');
  const { store, databaseId } = await app.getDatabase();
  const query = { entityType: 'task', databaseId, selector: { status: 'open' }, limit: 10 };
  return {
    ...app,
    waitForOpenTasks: (expected) =>
      waitFor(async () => expect(await findRecords(store, query)).toMatchObject(expected)),
  };
}

async function addOpportunity({ createRecord }) {
  const { id } = await createRecord('opportunity', { name: 'Refit', currency: 'USD' });
  return { opportunityId: id };
}

describe('list', () => {
  test('open tasks are grouped by due date', async () => {
    await renderApp({ database: 'sample' });

    await openArea('Tasks');

    for (const name of ['Overdue', 'Today', 'Upcoming', 'No date'])
      expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
  });

  test('a search result says that a task is due today, since it has no heading', async () => {
    await renderApp({ database: 'sample' });
    await openArea('Tasks');

    await searchInHeader('spare filters');

    expect(
      await screen.findByRole('button', { name: /^Order spare filters, .*Today$/ }),
    ).toBeOnTheScreen();
  });

  test('a completed task moves to Done', async () => {
    const { waitForOpenTasks } = await renderTaskList();

    await press('Complete Send quote', 'checkbox');
    await waitForOpenTasks([]);
    await press('Done', 'radio');

    expect(await screen.findByRole('checkbox', { checked: true })).toBeOnTheScreen();
  });
});

describe('repeat', () => {
  test('completing adds the next occurrence', async () => {
    const { waitForOpenTasks } = await renderTaskList({ dueAt: '2026-12-31', recurrence: MONTHLY });

    await press('Complete Send quote', 'checkbox');

    await waitForOpenTasks([{ dueAt: '2027-01-31' }]);
  });

  test('Undo leaves only the original occurrence', async () => {
    const { waitForOpenTasks } = await renderTaskList({ dueAt: '2026-12-31', recurrence: MONTHLY });
    await press('Complete Send quote', 'checkbox');

    await press('Undo');

    await waitForOpenTasks([{ dueAt: '2026-12-31' }]);
  });

  test('a frequency makes an undated task due today', async () => {
    const { waitForOpenTasks } = await renderTaskList();
    await press('Send quote');
    await press('Edit');

    await chooseMenuItem('Repeat, Never', 'Every week');
    await press('Save');

    await waitForOpenTasks([
      { dueAt: '2027-01-12', recurrence: { frequency: 'weekly', anchorDate: '2027-01-12' } },
    ]);
  });

  describe('editing an occurrence', () => {
    async function editOccurrence() {
      const app = await renderTaskList({ dueAt: '2027-02-28', recurrence: MONTHLY });
      await press(/^Send quote/);
      await press('Edit');
      return app;
    }

    test('a new title keeps the anchor', async () => {
      const { waitForOpenTasks } = await editOccurrence();

      await fillIn('Title', 'Send invoices');
      await press('Save');

      await waitForOpenTasks([{ title: 'Send invoices', recurrence: MONTHLY }]);
    });

    test('a new due date moves the anchor', async () => {
      const { waitForOpenTasks } = await editOccurrence();

      await press(/^Due date/);
      await fillIn('Due date picker', '2027-02-15T00:00');
      await press('Save');

      await waitForOpenTasks([{ recurrence: { frequency: 'monthly', anchorDate: '2027-02-15' } }]);
    });

    test('clearing the due date ends the series', async () => {
      const { waitForOpenTasks } = await editOccurrence();

      await press('Clear Due');
      await press('Save');

      await waitForOpenTasks([{ dueAt: null, recurrence: null }]);
    });
  });
});

describe('snooze', () => {
  test.each([
    ['Tomorrow', '2027-01-13'],
    ['Next week', '2027-01-19'],
  ])('"%s" moves a row to %s', async (choice, dueAt) => {
    const { waitForOpenTasks } = await renderTaskList({ dueAt: '2027-01-10' });

    await performRowAction(/^Send quote/, 'Snooze');
    await press(choice);

    await waitForOpenTasks([{ dueAt }]);
  });

  test('the detail screen snoozes to a picked date', async () => {
    const { waitForOpenTasks } = await renderTaskList();
    await press('Send quote');

    await press('Snooze');
    await press('Pick a date…');
    await fillIn('Snooze until date picker', '2027-02-03T00:00');
    await press('Done');

    await waitForOpenTasks([{ dueAt: '2027-02-03' }]);
  });
});

describe('next step', () => {
  test('completing an opportunity’s last task offers the next', async () => {
    const { waitForOpenTasks } = await renderTaskList({}, addOpportunity);
    await press('Complete Send quote', 'checkbox');

    await press('Next step');
    await fillIn('Title', 'Call to confirm');
    await press('Save');

    await waitForOpenTasks([{ title: 'Call to confirm', opportunityId: expect.any(String) }]);
  });

  test('there is no offer while the opportunity has an open task', async () => {
    await renderTaskList({}, async (database) => {
      const links = await addOpportunity(database);
      await database.createRecord('task', { title: 'Visit', ...links });
      return links;
    });

    await press('Complete Send quote', 'checkbox');

    await screen.findByRole('button', { name: 'Undo' });
    expect(screen.queryByRole('button', { name: 'Next step' })).not.toBeOnTheScreen();
  });
});

describe('detail', () => {
  test('a done task can be reopened', async () => {
    const { waitForOpenTasks } = await renderTaskList({ status: 'done' });
    await press('Done', 'radio');
    await press(/^Send quote/);

    await press('Reopen');

    await waitForOpenTasks([{ title: 'Send quote' }]);
  });

  test.each([
    ['Call', 'tel:5550110'],
    ['Message 555-0110', 'sms:5550110'],
  ])('"%s" uses the organization’s number when there is no contact', async (name, url) => {
    const { services } = await renderTaskList({}, async ({ createRecord }) => {
      const { id } = await createRecord('organization', { name: 'Northwind', phone: '555-0110' });
      return { organizationId: id };
    });
    await press(/^Send quote/);

    await press(name);

    expect(services.linking.openedUrls).toEqual([url]);
  });
});
