import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openArea, press, renderApp } from '../../../test/support/renderApp';
import { addDatabase } from '../../../test/support/testStore';
import { STORED_LAST_OPENED_DATABASE_ID } from '../../data/lastOpenedDatabase';
import { updatePreferences } from '../../data/preferences';
import { getStoredValue } from '../../data/storedValue';
import { buildRecordUrl } from '../../domain/recordUrl';

const TODAY = '2027-01-12';
const DELETED = { deletedAt: '2027-01-12T17:00:00.000Z' };

/** Returns the titles that the large widget shows `dayOffset` days from today. */
function listTitles({ widget }, dayOffset = 0) {
  return widget.entries[dayOffset]?.content.lists.large.rows.map((row) => row.title);
}

const expectTitles = (services, expectedTitles, dayOffset = 0) =>
  waitFor(() => expect(listTitles(services, dayOffset)).toEqual(expectedTitles));

/** Starts in the database "Sales". "Support" has one task that is due today. */
async function renderWithTwoDatabases(arrangeSupport = (_support, _task, _services) => undefined) {
  const app = await renderApp({
    async arrange(sales, services) {
      await sales.createRecord('task', { title: 'Overdue quote', dueAt: '2027-01-11' });
      await sales.createRecord('task', { title: 'Call Maya', dueAt: TODAY });
      await sales.createRecord('task', { title: 'Demo', dueAt: '2027-01-19' });
      const support = await addDatabase(sales.store, 'Support');
      const task = await support.createRecord('task', { title: 'Fix the pump', dueAt: TODAY });
      await arrangeSupport(support, task, services);
    },
  });
  await waitFor(() => expect(app.services.widget.entries).not.toHaveLength(0));
  return app;
}

const buildTaskUrl = ({ databaseId, id }) => buildRecordUrl({ entityType: 'task', databaseId, id });

describe('the timeline', () => {
  test('lists the overdue and due tasks of the last-opened database', async () => {
    const { services } = await renderWithTwoDatabases();

    await expectTitles(services, ['Overdue quote', 'Call Maya']);
  });

  test('has an entry at each of the next 7 local midnights', async () => {
    const { services } = await renderWithTwoDatabases();

    expect(services.widget.entries.slice(1, 8).map(({ date }) => date)).toEqual(
      [13, 14, 15, 16, 17, 18, 19].map((day) => new Date(2027, 0, day)),
    );
  });

  test('lists a later task from its own midnight', async () => {
    const { services } = await renderWithTwoDatabases();

    expect(listTitles(services, 6)).not.toContain('Demo');
    expect(listTitles(services, 7)).toContain('Demo');
  });

  test('asks to open the app once its days have run out', async () => {
    const { services } = await renderWithTwoDatabases();

    expect(services.widget.entries.at(-1)).toMatchObject({
      date: new Date(2027, 0, 20),
      content: { message: 'Open Solo CRM to see your tasks.', lists: { large: { rows: [] } } },
    });
  });

  test('counts the tasks beyond the fifth', async () => {
    const { services } = await renderApp({
      async arrange(database) {
        for (const title of 'ABCDEFG') await database.createRecord('task', { title, dueAt: TODAY });
      },
    });

    await waitFor(() =>
      expect(services.widget.entries[0]?.content.lists.medium.remainderText).toBe('+2 more'),
    );
  });

  test('drops a completed task', async () => {
    const app = await renderApp();
    const database = await app.getDatabase();
    const task = await act(() => database.createRecord('task', { title: 'Call', dueAt: TODAY }));
    await expectTitles(app.services, ['Call']);

    await act(() => database.updateRecord('task', task.id, { status: 'done' }));

    await expectTitles(app.services, []);
  });

  test('is cleared when its database is deleted', async () => {
    const app = await renderWithTwoDatabases();
    const database = await app.getDatabase();

    await act(() => database.updateRecord('database', app.databaseId, DELETED));

    await waitFor(() => expect(JSON.stringify(app.services.widget.entries)).not.toContain('Maya'));
  });

  test('uses the last-opened database when the chosen one was deleted', async () => {
    const { services } = await renderWithTwoDatabases((support, _task, { keyValueStore }) => {
      updatePreferences(keyValueStore, { widgetDatabaseId: support.databaseId });
      return support.updateRecord('database', support.databaseId, DELETED);
    });

    await expectTitles(services, ['Overdue quote', 'Call Maya']);
  });
});

describe('the settings', () => {
  async function openWidgetSettings() {
    const app = await renderWithTwoDatabases();
    await openArea('Settings');
    await press(/^Widget/);
    return app;
  }

  test('preview the widget’s tasks', async () => {
    await openWidgetSettings();

    expect(
      await screen.findByRole('img', { name: 'Widget preview, Sales, Overdue quote, Call Maya' }),
    ).toBeOnTheScreen();
  });

  test('choose its database', async () => {
    const { services } = await openWidgetSettings();

    await press('Support', 'radio');

    await expectTitles(services, ['Fix the pump']);
  });

  test('leave out overdue tasks', async () => {
    const { services } = await openWidgetSettings();

    await fireEvent(
      await screen.findByRole('switch', { name: 'Include overdue tasks' }),
      'valueChange',
      false,
    );

    await expectTitles(services, ['Call Maya']);
  });
});

describe('a tap on a task', () => {
  test('opens it while the app runs', async () => {
    const { services } = await renderWithTwoDatabases();

    await act(() =>
      services.linking.emit(services.widget.entries[0].content.lists.small.rows[1].url),
    );

    expect(await screen.findByRole('heading', { name: 'Call Maya' })).toBeOnTheScreen();
  });

  test('opens it in another database from a cold start', async () => {
    const app = await renderWithTwoDatabases((_support, task, { linking }) => {
      linking.initialUrl = buildTaskUrl(task);
    });

    expect(await screen.findByRole('heading', { name: 'Fix the pump' })).toBeOnTheScreen();
    expect(getStoredValue(app.services.keyValueStore, STORED_LAST_OPENED_DATABASE_ID)).not.toBe(
      app.databaseId,
    );
  });

  test('says so if it was deleted', async () => {
    await renderWithTwoDatabases((support, task, { linking }) => {
      linking.initialUrl = buildTaskUrl(task);
      return support.updateRecord('task', task.id, DELETED);
    });

    expect(await screen.findByRole('heading', { name: 'This task was deleted' })).toBeOnTheScreen();
  });

  test('says so if its database was deleted', async () => {
    await renderWithTwoDatabases((support, task, { linking }) => {
      linking.initialUrl = buildTaskUrl(task);
      return support.updateRecord('database', support.databaseId, DELETED);
    });

    expect(await screen.findByText('This link can’t be opened')).toBeOnTheScreen();
  });
});
