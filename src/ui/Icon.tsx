import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';
import type { ColorName } from './theme/theme';
import { useTheme } from './theme/useTheme';

export type IconGlyph = LucideIcon;

interface IconProps {
  glyph: IconGlyph;
  size?: number;
  color?: ColorName;
  strokeWidth?: number;
}

/** A decorative icon. The control that holds it carries the label. */
export const Icon = memo(function Icon({
  glyph: Glyph,
  size = 20,
  color = 'text',
  strokeWidth = 2,
}: IconProps) {
  const theme = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={theme.colors[color]} strokeWidth={strokeWidth} />
    </View>
  );
});
