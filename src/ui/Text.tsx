import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { ColorName, TextVariant } from './theme/theme';

const FONT_WEIGHTS = { regular: '400', medium: '500', semibold: '600', bold: '700' } as const;
type FontWeight = keyof typeof FONT_WEIGHTS;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  isCentered?: boolean;
  /** Gives digits one width, for money and counts. */
  isTabular?: boolean;
  /** Caps the app's and the system's text scale, for controls in bars of fixed height. */
  maxScale?: number;
}

/** The app's only text component. It applies the font scale on top of the system text size. */
export function Text({
  variant = 'body',
  color = 'text',
  weight,
  isCentered,
  isTabular,
  maxScale,
  style,
  ...props
}: TextProps) {
  return (
    <NativeText
      {...props}
      maxFontSizeMultiplier={maxScale}
      style={[
        styles.text(variant, color, weight, maxScale),
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  text: (variant: TextVariant, color: ColorName, weight?: FontWeight, maxScale?: number) => {
    const { fontSize, lineHeight, fontWeight } = theme.text[variant];
    const reduction = maxScale ? Math.min(1, maxScale / theme.fontScale) : 1;
    return {
      fontSize: fontSize * reduction,
      lineHeight: lineHeight * reduction,
      fontWeight: weight ? FONT_WEIGHTS[weight] : fontWeight,
      color: theme.colors[color],
    };
  },
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
}));
