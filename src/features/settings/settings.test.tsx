import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  openArea,
  performRowAction,
  PHONE_WINDOW,
  press,
  renderApp,
  TABLET_WINDOW,
} from '../../../test/support/renderApp';
import { AREAS } from '../../domain/preferences';
import { AREA_INFO } from '../../routes/areas';

async function openSettingsScreen(rowName, options) {
  const app = await renderApp(options);
  await openArea('Settings');
  await press(rowName);
  return app;
}

async function setAreaVisible(label, isVisible) {
  await fireEvent(await screen.findByRole('switch', { name: label }), 'valueChange', isVisible);
}

const getTabLabels = () => screen.getAllByRole('tab').map((tab) => tab.props.accessibilityLabel);

test('Settings states what happens to the data', async () => {
  await renderApp();

  await openArea('Settings');

  expect(await screen.findByText(/no servers, accounts, ads or analytics/)).toBeOnTheScreen();
});

test('the Databases row opens the database picker', async () => {
  await openSettingsScreen('Databases, Sales');

  expect(await screen.findByRole('button', { name: 'New database' })).toBeOnTheScreen();
});

test('with Contacts and Organizations hidden, Find duplicates is not offered', async () => {
  await renderApp({ preferences: { hiddenAreas: ['contacts', 'organizations'] } });

  await openArea('Settings');

  await screen.findByRole('button', { name: 'Recently Deleted' });
  expect(screen.queryByRole('button', { name: 'Find duplicates' })).not.toBeOnTheScreen();
});

describe('appearance', () => {
  test('the theme applies to native controls at once', async () => {
    const { services } = await openSettingsScreen(/^Appearance/);
    const setColorScheme = jest.spyOn(services.appearance, 'setColorScheme');

    await press('Dark', 'radio');

    expect(setColorScheme).toHaveBeenLastCalledWith('dark');
  });

  test('the accent survives a restart', async () => {
    const { restartApp } = await openSettingsScreen(/^Appearance/);
    await press('Teal', 'radio');

    await restartApp();
    await openArea('Settings');
    await press(/^Appearance/);

    expect(await screen.findByRole('radio', { name: 'Teal' })).toBeChecked();
  });

  test('a step changes the font scale by 10%', async () => {
    await openSettingsScreen(/^Appearance/);

    await press('Larger text');

    expect(await screen.findByText('110%')).toBeOnTheScreen();
  });

  test.each([
    [0.8, 'Smaller text'],
    [2, 'Larger text'],
  ])('at a font scale of %d, "%s" is disabled', async (fontScale, name) => {
    await openSettingsScreen(/^Appearance/, { preferences: { fontScale } });

    expect(await screen.findByRole('button', { name })).toBeDisabled();
  });

  test('a failed write is reported', async () => {
    const { services } = await openSettingsScreen(/^Appearance/);
    jest.spyOn(services.keyValueStore, 'setItem').mockImplementationOnce(() => {
      throw new Error('database or disk is full');
    });

    await press('Dark', 'radio');

    expect(await screen.findByText(/This device is out of storage/)).toBeOnTheScreen();
  });
});

describe('areas', () => {
  test('hiding an area gives its tab to the next one', async () => {
    await openSettingsScreen(/^Areas/);

    await setAreaVisible('Tasks', false);

    expect(getTabLabels()).toEqual([
      'Dashboard',
      'Contacts',
      'Opportunities',
      'Organizations',
      'More',
    ]);
  });

  test.each([
    ['phone', PHONE_WINDOW],
    ['tablet', TABLET_WINDOW],
  ])('on a %s, hiding every area keeps the screen open', async (_device, window) => {
    await openSettingsScreen(/^Areas/, { window });

    for (const area of AREAS.filter((name) => name !== 'settings'))
      await setAreaVisible(AREA_INFO[area].label, false);

    expect(screen.getAllByRole('switch', { checked: false })).toHaveLength(12);
  });

  test('pressing a handle moves its area without a drag', async () => {
    await openSettingsScreen(/^Areas/);

    await press('Reorder Cases');
    await press('Move to top');

    await waitFor(() =>
      expect(getTabLabels()).toEqual(['Cases', 'Dashboard', 'Contacts', 'Tasks', 'More']),
    );
  });

  test('reordering by accessibility action keeps the screen open', async () => {
    await openSettingsScreen(/^Areas/, { window: TABLET_WINDOW });

    await performRowAction('Reorder Dashboard', 'Move down');

    expect(
      await screen.findByRole('button', { name: 'Reorder Dashboard' }),
    ).toHaveAccessibilityValue({ text: '2 of 12' });
  });

  test('Reset shows every area in the default order', async () => {
    await openSettingsScreen('Areas, 1 hidden', {
      preferences: { hiddenAreas: ['tasks'], areaOrder: ['cases'] },
    });

    await press('Reset areas');

    expect(getTabLabels()).toEqual(['Dashboard', 'Contacts', 'Tasks', 'Opportunities', 'More']);
  });
});
