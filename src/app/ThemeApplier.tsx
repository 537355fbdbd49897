import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect } from 'react';
import { useColorScheme } from 'react-native';
import { UnistylesRuntime } from 'react-native-unistyles';
import { usePreferences } from '../data/hooks/usePreferences';
import { useServices } from '../services/ServicesContext';
import { createTheme } from '../ui/theme/theme';

/** Applies the appearance preferences to Unistyles and to the native controls. */
export function ThemeApplier() {
  const { appearance } = useServices();
  const { theme, accent, fontScale } = usePreferences();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = theme === 'system' ? systemScheme : theme;

  useLayoutEffect(() => appearance.setColorScheme(theme), [appearance, theme]);
  useLayoutEffect(() => {
    UnistylesRuntime.updateTheme(colorScheme, () => createTheme(colorScheme, accent, fontScale));
    UnistylesRuntime.setTheme(colorScheme);
    UnistylesRuntime.setRootViewBackgroundColor(
      UnistylesRuntime.getTheme(colorScheme).colors.background,
    );
  }, [colorScheme, accent, fontScale]);

  return <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />;
}
