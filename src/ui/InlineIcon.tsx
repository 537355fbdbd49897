import type { ComponentProps } from 'react';
import { Icon } from './Icon';
import { useTextScale } from './theme/useTheme';

/** A larger icon would take too much width from its text. */
const MAX_SCALE = 1.6;

/** A small icon beside text. Its `size` grows with the text size. */
export function InlineIcon({ size, ...props }: ComponentProps<typeof Icon> & { size: number }) {
  const scale = Math.min(useTextScale(), MAX_SCALE);
  return <Icon {...props} size={Math.round(size * scale)} />;
}
