import { ACCENTS } from '../../domain/preferences';
import { HUES } from './palette';
import { createTheme } from './theme';

const MIN_TEXT_CONTRAST = 4.5;
const BACKGROUNDS = ['background', 'surface', 'fill'];

/** The relative luminance of a `#RRGGBB` color, as WCAG 2 defines it. */
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((start) => {
    const channel = parseInt(color.slice(start, start + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(foreground, background) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function getMinContrast(foreground, backgrounds) {
  return Math.min(...backgrounds.map((background) => getContrast(foreground, background)));
}

test('getContrast matches the WCAG reference value for #767676 on white', () => {
  expect(getContrast('#767676', '#FFFFFF')).toBeCloseTo(4.54, 2);
});

describe.each(['light', 'dark'])('the %s theme', (colorScheme) => {
  const { colors, tints } = createTheme(colorScheme);
  const backgrounds = BACKGROUNDS.map((name) => colors[name]);
  const hues = Object.keys(HUES[colorScheme]);

  test.each(hues)('%s text is readable on each background and on its own tint', (hue) => {
    expect(getMinContrast(colors[hue], [...backgrounds, tints[hue]])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  test.each(hues)('onAccent text is readable on %s', (hue) => {
    expect(getContrast(colors.onAccent, colors[hue])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(['text', 'secondaryText'])('%s is readable on each background and tint', (name) => {
    expect(
      getMinContrast(colors[name], [...backgrounds, ...Object.values(tints)]),
    ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(ACCENTS)(
    'the %s accent is readable on each background and on its own tint',
    (accent) => {
      const theme = createTheme(colorScheme, accent);

      expect(
        getMinContrast(theme.colors.accent, [...backgrounds, theme.tints.accent]),
      ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );
});
