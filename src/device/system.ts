import { setStringAsync } from 'expo-clipboard';
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Appearance, AppState, Linking as NativeLinking } from 'react-native';
import type {
  Clipboard,
  Haptics,
  Lifecycle,
  Linking,
  Locale,
  SystemAppearance,
} from '../services/system';

export function getDeviceLocale(): Locale {
  const [{ languageTag, regionCode, currencyCode, decimalSeparator }] = getLocales();
  return {
    languageTag,
    regionCode,
    currencyCode: currencyCode ?? 'USD',
    decimalSeparator: decimalSeparator ?? '.',
  };
}

export const deviceHaptics: Haptics = {
  signalSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
  signalSelection: () => void selectionAsync(),
};

export const deviceLifecycle: Lifecycle = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener('foreground');
      if (state === 'background') listener('background');
    });
    return () => subscription.remove();
  },
};

export const deviceLinking: Linking = {
  async openUrl(url) {
    try {
      await NativeLinking.openURL(url);
      return true;
    } catch (error) {
      // iOS asks before it dials, and reports Cancel as a failure to open `url`.
      if (url.startsWith('tel:') && (await NativeLinking.canOpenURL(url))) return false;
      throw error;
    }
  },
  openSettings: () => NativeLinking.openSettings(),
  getInitialUrl: async () => (await NativeLinking.getInitialURL()) ?? null,
  subscribe(listener) {
    const subscription = NativeLinking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};

export const deviceClipboard: Clipboard = {
  async copyText(text) {
    await setStringAsync(text);
  },
};

export const deviceAppearance: SystemAppearance = {
  setColorScheme: (colorScheme) =>
    Appearance.setColorScheme(colorScheme === 'system' ? 'auto' : colorScheme),
  hideSplashScreen,
};
