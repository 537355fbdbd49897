import mapValues from 'lodash/mapValues';
import { blendColors, HUES, NEUTRALS, TINT_OPACITY } from './palette';

export type ColorScheme = 'light' | 'dark';
export type PaletteHue = keyof typeof HUES.light;
export type Hue = PaletteHue | 'accent';
export type ColorName = Hue | keyof typeof NEUTRALS.light;

const TEXT_VARIANTS = {
  screenTitle: { size: 34, lineHeight: 41, weight: '700' },
  title: { size: 28, lineHeight: 34, weight: '700' },
  section: { size: 20, lineHeight: 25, weight: '600' },
  body: { size: 17, lineHeight: 22, weight: '400' },
  secondary: { size: 15, lineHeight: 20, weight: '400' },
  footnote: { size: 13, lineHeight: 18, weight: '400' },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Headings grow more slowly than body text, as in Dynamic Type, so that a word still fits a line. */
function getVariantScale(size: number, fontScale: number): number {
  if (fontScale <= 1 || size < TEXT_VARIANTS.section.size) return fontScale;
  const growthRate = size >= TEXT_VARIANTS.title.size ? 0.35 : 0.8;
  return 1 + (fontScale - 1) * growthRate;
}

export function createTheme(
  colorScheme: ColorScheme,
  accent: PaletteHue = 'indigo',
  fontScale = 1,
) {
  const hues = { ...HUES[colorScheme], accent: HUES[colorScheme][accent] };
  return {
    colorScheme,
    fontScale,
    colors: { ...NEUTRALS[colorScheme], ...hues },
    tints: mapValues(hues, (color) =>
      blendColors(color, NEUTRALS[colorScheme].surface, TINT_OPACITY[colorScheme]),
    ),
    text: mapValues(TEXT_VARIANTS, ({ size, lineHeight, weight }) => ({
      fontSize: size * getVariantScale(size, fontScale),
      lineHeight: Math.round(lineHeight * getVariantScale(size, fontScale)),
      fontWeight: weight,
    })),
  };
}

export type Theme = ReturnType<typeof createTheme>;
