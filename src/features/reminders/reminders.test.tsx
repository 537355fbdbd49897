import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fillIn, openArea, press, renderApp, user } from '../../../test/support/renderApp';
import { addDatabase } from '../../../test/support/testStore';

const FRIDAY_2_PM = '2027-01-15T22:00:00.000Z';

async function renderWithTimedTask(permission, options = {}) {
  let task;
  const app = await renderApp({
    ...options,
    async arrange({ createRecord }, { notifications }) {
      notifications.permission = permission;
      task = await createRecord('task', { title: 'Call Maya', dueAt: FRIDAY_2_PM });
    },
  });
  await screen.findAllByRole('tab');
  return { ...app, task, notifications: app.services.notifications };
}

function waitForPending(notifications, expected) {
  return waitFor(() => expect(notifications.getPending()).toMatchObject(expected));
}

async function openReminderSettings() {
  await openArea('Settings');
  await press(/^Reminders/);
}

async function setSwitch(name: string, value: boolean) {
  await fireEvent(await screen.findByRole('switch', { name }), 'valueChange', value);
}

describe('permission', () => {
  test('launch does not ask', async () => {
    const { notifications } = await renderWithTimedTask('undetermined');

    expect(notifications.promptCount).toBe(0);
  });

  test('saving the first timed task asks, and schedules it', async () => {
    const { services } = await renderApp();
    await press('Quick add');
    await fillIn('Task', 'Send quote fri 2pm');

    await press('Save');

    await waitForPending(services.notifications, [{ title: 'Send quote' }]);
  });

  test('saving a timed task in the task form asks', async () => {
    const { notifications } = await renderWithTimedTask('undetermined');
    await openArea('Tasks');
    await press(/^Call Maya/);
    await press('Edit');

    await press('Save');

    await waitForPending(notifications, [{ title: 'Call Maya' }]);
  });

  test('saving an all-day task does not ask', async () => {
    const { services } = await renderApp();
    await press('Quick add');
    await fillIn('Task', 'Send quote today');

    await press('Save');

    await screen.findByRole('button', { name: 'Send quote' });
    expect(services.notifications.promptCount).toBe(0);
  });

  test('a timed task links to the system settings after a denial', async () => {
    const { services } = await renderWithTimedTask('denied');
    await openArea('Tasks');
    await press(/^Call Maya/);

    await press('Open Settings');

    expect(services.linking.openedUrls).toEqual(['app-settings:']);
  });

  test('a grant in the system settings takes effect on foreground', async () => {
    const { services, notifications } = await renderWithTimedTask('denied');

    notifications.permission = 'granted';
    await act(() => services.lifecycle.emit('foreground'));

    await waitForPending(notifications, [{ title: 'Call Maya' }]);
  });
});

describe('schedule', () => {
  test.each([
    [{ dueAt: '2027-01-16T22:00:00.000Z' }, [{ date: new Date('2027-01-16T22:00:00.000Z') }]],
    [{ status: 'done' }, []],
  ])('the edit %j reschedules', async (edit, expected) => {
    const { getDatabase, task, notifications } = await renderWithTimedTask('granted');
    await waitForPending(notifications, [{ date: new Date(FRIDAY_2_PM) }]);
    const { updateRecord } = await getDatabase();

    await act(() => updateRecord('task', task.id, edit));

    await waitForPending(notifications, expected);
  });

  test('foreground restores a reminder that the system dropped', async () => {
    const { services, notifications } = await renderWithTimedTask('granted');
    await waitForPending(notifications, [{ title: 'Call Maya' }]);
    await notifications.cancel(notifications.getPending()[0].id);

    await act(() => services.lifecycle.emit('foreground'));

    await waitForPending(notifications, [{ title: 'Call Maya' }]);
  });
});

describe('taps', () => {
  test('a tap opens the task in its own database', async () => {
    const { services } = await renderApp({
      async arrange({ store }, { notifications }) {
        notifications.permission = 'granted';
        const support = await addDatabase(store, 'Support');
        await support.createRecord('task', { title: 'Fix the saw', dueAt: FRIDAY_2_PM });
      },
    });
    await waitForPending(services.notifications, [{ body: 'Support' }]);

    await act(() => services.notifications.tap(services.notifications.getPending()[0]));

    expect(await screen.findByRole('heading', { name: 'Fix the saw' })).toBeOnTheScreen();
  });

  test('a summary that launched the app opens the due tasks', async () => {
    await renderApp({
      database: 'sample',
      arrange: (_database, { notifications }) => notifications.tap({ url: null }),
    });

    expect(
      await screen.findByRole('button', { name: 'Remove filter Due today or overdue' }),
    ).toBeOnTheScreen();
  });
});

describe('settings', () => {
  test('turning task reminders off cancels them', async () => {
    const { notifications } = await renderWithTimedTask('granted');
    await openReminderSettings();
    await waitForPending(notifications, [{ title: 'Call Maya' }]);

    await setSwitch('Task reminders', false);

    await waitForPending(notifications, []);
  });

  test('the morning summary arrives at the chosen time', async () => {
    const { notifications } = await renderWithTimedTask('undetermined');
    await openReminderSettings();

    await setSwitch('Morning summary', true);
    await press(/^Summary time/);
    await user.paste(screen.getByLabelText('Summary time picker'), '2027-01-12T07:30');

    await waitFor(() =>
      expect(notifications.getPending()).toContainEqual(
        expect.objectContaining({ title: '1 task for today', date: new Date(2027, 0, 15, 7, 30) }),
      ),
    );
  });

  test('a denial is explained', async () => {
    await renderWithTimedTask('denied');

    await openReminderSettings();

    expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
  });

  test('hiding Tasks pauses the reminders', async () => {
    const preferences = { hiddenAreas: ['tasks'] };
    const { notifications } = await renderWithTimedTask('granted', { preferences });

    await openReminderSettings();

    expect(await screen.findByText('Reminders are paused')).toBeOnTheScreen();
    expect(notifications.getPending()).toEqual([]);
  });
});
