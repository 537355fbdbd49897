import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { usePreferences } from '../../data/hooks/usePreferences';
import type { Preferences } from '../../domain/preferences';
import { Text } from '../../ui/Text';
import { MARGIN } from '../../ui/theme/metrics';
import { createTheme, type ColorScheme } from '../../ui/theme/theme';
import { Touchable } from '../../ui/Touchable';

type ThemePreference = Preferences['theme'];

export const THEME_LABELS: Record<ThemePreference, string> = {
  system: 'System',
  light: 'Light',
  dark: 'Dark',
};

const THEME_OPTIONS: { theme: ThemePreference; colorSchemes: ColorScheme[] }[] = [
  { theme: 'system', colorSchemes: ['light', 'dark'] },
  { theme: 'light', colorSchemes: ['light'] },
  { theme: 'dark', colorSchemes: ['dark'] },
];
const THUMBNAIL_WIDTH = 76;

/** A miniature list screen in `colorScheme`, whatever the current theme is. */
function ThumbnailScreen({ colorScheme }: { colorScheme: ColorScheme }) {
  const { colors } = createTheme(colorScheme, usePreferences().accent);
  return (
    <View style={styles.screen(colors.background)}>
      <View style={styles.bar(colors.text, 28)} />
      {[26, 18, 22].map((width) => (
        <View key={width} style={styles.row(colors.surface)}>
          <View style={styles.dot(colors.accent)} />
          <View style={styles.bar(colors.secondaryText, width)} />
        </View>
      ))}
    </View>
  );
}

export function ThemePicker({
  value,
  onChange,
}: {
  value: ThemePreference;
  onChange(value: ThemePreference): void;
}) {
  return (
    <View role="radiogroup" aria-label="Theme" style={styles.options}>
      {THEME_OPTIONS.map(({ theme, colorSchemes }) => {
        const isSelected = theme === value;
        return (
          <Touchable
            key={theme}
            role="radio"
            label={THEME_LABELS[theme]}
            aria-checked={isSelected}
            onPress={() => onChange(theme)}
            style={styles.option}
          >
            <View style={[styles.ring, isSelected && styles.selectedRing]}>
              <View style={styles.thumbnail}>
                {colorSchemes.map((colorScheme, index) => (
                  <View key={colorScheme} style={[styles.slice, index > 0 && styles.trailingSlice]}>
                    <ThumbnailScreen colorScheme={colorScheme} />
                  </View>
                ))}
              </View>
            </View>
            <Text
              variant="secondary"
              weight={isSelected ? 'semibold' : 'regular'}
              color={isSelected ? 'accent' : 'text'}
            >
              {THEME_LABELS[theme]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    rowGap: 12,
    paddingVertical: MARGIN,
  },
  option: { alignItems: 'center', gap: 6 },
  ring: { padding: 2, borderRadius: 18, borderWidth: 2, borderColor: 'transparent' },
  selectedRing: { borderColor: theme.colors.accent },
  thumbnail: {
    width: THUMBNAIL_WIDTH + 2,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: 14,
    borderWidth: 1,
    borderColor: theme.colors.separator,
  },
  slice: { flex: 1, overflow: 'hidden' },
  trailingSlice: { alignItems: 'flex-end' },
  screen: (backgroundColor: string) => ({
    width: THUMBNAIL_WIDTH,
    gap: 5,
    paddingHorizontal: 8,
    paddingVertical: 12,
    backgroundColor,
  }),
  row: (backgroundColor: string) => ({
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    padding: 5,
    borderRadius: 6,
    backgroundColor,
  }),
  dot: (backgroundColor: string) => ({ width: 9, height: 9, borderRadius: 5, backgroundColor }),
  bar: (backgroundColor: string, width: number) => ({
    width,
    height: 4,
    borderRadius: 2,
    backgroundColor,
  }),
}));
