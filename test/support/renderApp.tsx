import {
  act,
  cleanup,
  configure,
  fireEvent,
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { toast } from 'sonner-native';
import { App } from '../../src/app/App';
import { commitChanges } from '../../src/data/commitChanges';
import { STORED_LAST_OPENED_DATABASE_ID } from '../../src/data/lastOpenedDatabase';
import { updatePreferences } from '../../src/data/preferences';
import type { Store } from '../../src/data/store';
import { setStoredValue } from '../../src/data/storedValue';
import type { Preferences } from '../../src/domain/preferences';
import { buildSampleDatabase } from '../../src/features/databases/sample/buildSampleDatabase';
import { FakeDialogHost } from '../fakes/controls';
import { createFakeServices } from '../fakes/services';
import {
  addDatabase,
  closeTestStores,
  createDatabaseFixture,
  openTestStore,
  type DatabaseFixture,
} from './testStore';

configure({ asyncUtilTimeout: 15_000 });

export const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
export const TABLET_WINDOW = { width: 1180, height: 820, scale: 2, fontScale: 1 };

type FakeServices = ReturnType<typeof createFakeServices>;

interface RenderOptions {
  /** The open database: empty by default. `none` is a first launch. */
  database?: 'empty' | 'sample' | 'none';
  /** Adds records, or prepares stand-ins, before the app starts. */
  arrange?(database: DatabaseFixture, services: FakeServices): Promise<unknown> | void;
  preferences?: Partial<Preferences>;
  services?: FakeServices;
  window?: typeof PHONE_WINDOW;
}

async function stopApp() {
  await act(() => toast.dismiss());
  await cleanup();
  // The app closes its store asynchronously, and RxDB allows only one at a time.
  await new Promise((resolve) => setTimeout(resolve, 20));
}

afterEach(stopApp);

async function addSampleDatabase(store: Store) {
  const { databaseId, changes } = buildSampleDatabase({
    now: store.clock.getNow(),
    createId: store.createId,
    currency: 'USD',
  });
  await commitChanges(store, changes);
  return createDatabaseFixture(store, databaseId);
}

export function setWindow(window: typeof PHONE_WINDOW) {
  Dimensions.set({ window, screen: window });
}

/** Starts the whole app on real SQLite, with the production navigation options. */
export async function renderApp({
  database = 'empty',
  arrange,
  preferences,
  services = createFakeServices(),
  window = PHONE_WINDOW,
}: RenderOptions = {}) {
  setWindow(window);
  if (preferences) updatePreferences(services.keyValueStore, preferences);
  let databaseId = '';
  if (database !== 'none') {
    const store = await openTestStore(services);
    const fixture =
      database === 'sample' ? await addSampleDatabase(store) : await addDatabase(store);
    databaseId = fixture.databaseId;
    setStoredValue(services.keyValueStore, STORED_LAST_OPENED_DATABASE_ID, databaseId);
    await arrange?.(fixture, services);
    await closeTestStores();
  }

  let appStore: Store;
  const startApp = () =>
    render(
      <>
        <App services={services} onStoreOpen={(store) => (appStore = store)} />
        <FakeDialogHost queue={services.dialogs} />
      </>,
    );
  await startApp();

  return {
    services,
    databaseId,
    /** The running app's database, to inspect it or to write as sync would. */
    async getDatabase(): Promise<DatabaseFixture> {
      await waitFor(() => expect(appStore).toBeDefined());
      const fixture = createDatabaseFixture(appStore, databaseId);
      // A write updates the live queries on screen.
      return {
        ...fixture,
        createRecord: (entityType, values) => act(() => fixture.createRecord(entityType, values)),
        updateRecord: (entityType, id, edit) =>
          act(() => fixture.updateRecord(entityType, id, edit)),
      };
    },
    /** Kills the app and starts it again on the same storage. */
    async restartApp() {
      await stopApp();
      await startApp();
    },
  };
}

export const user = userEvent.setup();

type Role = Parameters<typeof screen.findByRole>[0];

/** Waits for the control with `name`, and presses it. */
export async function press(name: string | RegExp, role: Role = 'button') {
  await user.press(await screen.findByRole(role, { name }));
}

/** Replaces the text of the input with `label`. */
export async function fillIn(label: string, text: string) {
  await user.paste(await screen.findByLabelText(label), text);
}

export async function chooseMenuItem(menuLabel: string | RegExp, itemLabel: string | RegExp) {
  await press(menuLabel);
  await press(itemLabel, 'menuitem');
}

/** Opens an area through its tab, or through More. */
export async function openArea(label: string) {
  await screen.findAllByRole('tab');
  if (screen.queryByRole('tab', { name: label })) return press(label, 'tab');
  await press('More', 'tab');
  await press(label);
}

/** Types into the topmost native search bar, which has no role under Jest. */
export async function searchInHeader(text: string) {
  const searchBar = await waitFor(() => {
    const searchBars = screen.container.queryAll((element) => element.type === 'RNSSearchBar');
    expect(searchBars).not.toHaveLength(0);
    return searchBars.at(-1);
  });
  await fireEvent(searchBar, 'changeText', { nativeEvent: { text } });
}

/** Runs the accessibility action `actionName` of the row with `name`, as VoiceOver does for a swipe. */
export async function performRowAction(name: string | RegExp, actionName: string) {
  await fireEvent(await screen.findByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}
