import type { Hue } from '../theme/theme';

export interface Bar {
  /** Unique within a chart. */
  title: string;
  /** Follows the title, such as a count. */
  detail?: string;
  /** Sets only the bar's length. `valueText` shows the exact value. */
  value: number;
  valueText: string;
  hue: Hue;
  /** The bar as one phrase: its text equivalent. */
  label: string;
  onPress(): void;
}

/** The bar of a small positive value stays visible. */
const MIN_PERCENTAGE = 3;

/** Returns the length of `bar` as a percentage of the longest of `bars`. */
export function getBarPercentage(bar: Bar, bars: readonly Bar[]): number {
  if (bar.value <= 0) return 0;
  return Math.max(MIN_PERCENTAGE, (100 * bar.value) / Math.max(...bars.map(({ value }) => value)));
}

/** The width of a tabular digit, the widest common character, relative to the font size. */
const CHARACTER_WIDTH_RATIO = 0.62;

/** Returns a width that fits the longest of `texts`, so that a chart can align them before layout. */
export function estimateTextWidth(texts: readonly string[], fontSize: number): number {
  return Math.max(...texts.map((text) => text.length)) * fontSize * CHARACTER_WIDTH_RATIO;
}
