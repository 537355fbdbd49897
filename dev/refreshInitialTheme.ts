import { StyleSheet, UnistylesRuntime } from 'react-native-unistyles';

// In a browser, Unistyles skips a theme change for a stylesheet that holds only function styles and
// has not rendered yet, so its first render reads the initial theme. Keeping that object current
// matches iOS, which refreshes every themed stylesheet.
const initialTheme = UnistylesRuntime.getTheme();

StyleSheet.addChangeListener(() => Object.assign(initialTheme, UnistylesRuntime.getTheme()));
