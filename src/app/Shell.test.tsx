import { act, screen, waitFor, within } from '@testing-library/react-native';
import {
  chooseMenuItem,
  fillIn,
  openArea,
  PHONE_WINDOW,
  press,
  renderApp,
  searchInHeader,
  setWindow,
  TABLET_WINDOW,
  user,
} from '../../test/support/renderApp';

async function resizeWindow(window) {
  await act(() => setWindow(window));
}

/** The native back button has no role under Jest, so this reads the topmost bar with `title`. */
function isBackButtonHidden(title) {
  return screen.container
    .queryAll(({ type, props }) => type === 'RNSScreenStackHeaderConfig' && props.title === title)
    .at(-1).props.hideBackButton;
}

test('a phone has four areas and More in its tab bar', async () => {
  await renderApp();

  const tabs = await screen.findAllByRole('tab');

  expect(tabs.map((tab) => within(tab).getByText(/./).props.children)).toEqual([
    'Dashboard',
    'Contacts',
    'Tasks',
    'Opportunities',
    'More',
  ]);
});

test('a tablet lists every area in its sidebar', async () => {
  await renderApp({ window: TABLET_WINDOW });

  expect(await screen.findAllByRole('tab')).toHaveLength(13);
});

test('widening the window shows the list beside the open record', async () => {
  await renderApp({ database: 'sample' });
  await openArea('Contacts');
  await press(/^Priya Anand/);
  await screen.findByRole('heading', { name: 'Priya Anand' });

  await resizeWindow(TABLET_WINDOW);

  expect(
    await screen.findByRole('button', { name: /^Priya Anand/, selected: true }),
  ).toBeOnTheScreen();
});

test('widening the window keeps the search text of a list', async () => {
  await renderApp({ database: 'sample' });
  await openArea('Contacts');
  await searchInHeader('maya');

  await resizeWindow(TABLET_WINDOW);

  expect(await screen.findByRole('searchbox')).toHaveDisplayValue('maya');
});

test('narrowing the window keeps the search results of a list', async () => {
  await renderApp({ database: 'sample', window: TABLET_WINDOW });
  await openArea('Contacts');
  await user.paste(await screen.findByRole('searchbox'), 'zebra');

  await resizeWindow(PHONE_WINDOW);

  expect(await screen.findByText(/“zebra”/)).toBeOnTheScreen();
});

test('widening the window keeps the filters of a list', async () => {
  await renderApp({ database: 'sample' });
  await openArea('Tasks');
  await chooseMenuItem('Filter by Priority', 'High');

  await resizeWindow(TABLET_WINDOW);

  expect(
    await screen.findByRole('button', { name: 'Remove filter Priority: High' }),
  ).toBeOnTheScreen();
});

test('widening the window keeps the text of an open form', async () => {
  await renderApp();
  await openArea('Contacts');
  await press('New contact');
  await fillIn('First name', 'Eri');

  await resizeWindow(TABLET_WINDOW);

  expect(screen.getByLabelText('First name')).toHaveDisplayValue('Eri');
});

test('an area that was opened from More has a back button on a phone', async () => {
  await renderApp();

  await openArea('Settings');

  expect(isBackButtonHidden('Settings')).toBe(false);
});

test('an area that was opened from More has no back button beside the sidebar', async () => {
  await renderApp();
  await openArea('Settings');

  await resizeWindow(TABLET_WINDOW);

  expect(isBackButtonHidden('Settings')).toBe(true);
});

test('widening the window replaces the More screen with the first area', async () => {
  await renderApp();
  await press('More', 'tab');

  await resizeWindow(TABLET_WINDOW);

  expect(await screen.findByRole('tab', { name: 'Dashboard', selected: true })).toBeOnTheScreen();
});

test('More lists its areas when pressed in an area that the sidebar opened', async () => {
  await renderApp();
  await openArea('Glossary');
  await resizeWindow(TABLET_WINDOW);
  await openArea('Assets');
  await resizeWindow(PHONE_WINDOW);

  await press('More', 'tab');

  expect(await screen.findByRole('button', { name: 'Organizations' })).toBeOnTheScreen();
});

test.each([
  ['Contacts', 'contact'],
  ['Mail', 'email'],
  ['Notes', 'note'],
  ['Glossary', 'term'],
])('%s without records has no detail pane', async (area, noun) => {
  await renderApp({ window: TABLET_WINDOW });

  await openArea(area);

  await waitFor(() => expect(screen.queryByText(`No ${noun} selected`)).not.toBeOnTheScreen());
  expect(await screen.findByRole('heading', { name: `No ${noun}s yet` })).toBeOnTheScreen();
});

test('the first note opens beside the list before it is stored', async () => {
  await renderApp({ window: TABLET_WINDOW });
  await openArea('Notes');

  await press('Add note');

  await screen.findByLabelText('Title');
  expect(await screen.findByRole('heading', { name: 'No notes yet' })).toBeOnTheScreen();
});

test('the first record of an area opens beside its list', async () => {
  await renderApp({ window: TABLET_WINDOW });
  await openArea('Contacts');
  await press('Add contact');
  await fillIn('First name', 'Erin');

  await press('Save');

  expect(await screen.findByRole('button', { name: 'Erin', selected: true })).toBeOnTheScreen();
});
