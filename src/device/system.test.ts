import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import { deviceLifecycle, getDeviceLocale } from './system';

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
