import { getLocales } from 'expo-localization';
import { AppState, Linking } from 'react-native';
import { deviceLifecycle, deviceLinking, getDeviceLocale } from './system';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

test('a locale without a region defaults to US dollars', () => {
  getLocales.mockReturnValue([
    { languageTag: 'de', regionCode: null, currencyCode: null, decimalSeparator: ',' },
  ]);

  expect(getDeviceLocale()).toEqual({
    languageTag: 'de',
    regionCode: null,
    currencyCode: 'USD',
    decimalSeparator: ',',
  });
});

test('the inactive state is neither foreground nor background', () => {
  const states = [];
  deviceLifecycle.subscribe((state) => states.push(state));
  const [, emitChange] = AppState.addEventListener.mock.lastCall;

  ['inactive', 'background', 'active'].forEach((state) => emitChange(state));

  expect(states).toEqual(['background', 'foreground']);
});

describe('when iOS does not open a tel URL', () => {
  beforeEach(() => Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL')));

  test('openUrl resolves with false on a device that can call', async () => {
    Linking.canOpenURL.mockResolvedValueOnce(true);

    await expect(deviceLinking.openUrl('tel:5550100')).resolves.toBe(false);
  });

  test('openUrl rejects on a device that cannot call', async () => {
    Linking.canOpenURL.mockResolvedValueOnce(false);

    await expect(deviceLinking.openUrl('tel:5550100')).rejects.toThrow('Unable to open URL');
  });
});
