import { StyleSheet } from 'react-native-unistyles';
import { createTheme, type Theme } from './theme';

declare module 'react-native-unistyles' {
  export interface UnistylesThemes {
    light: Theme;
    dark: Theme;
  }
}

// Unistyles must be configured before any `StyleSheet.create`, so each entry point imports this first.
StyleSheet.configure({
  themes: { light: createTheme('light'), dark: createTheme('dark') },
  settings: { initialTheme: 'light', CSSVars: false },
});
