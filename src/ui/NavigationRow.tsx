import type { IconGlyph } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './Row';
import type { Hue } from './theme/theme';

const ICON_SIZE = 32;

interface NavigationRowProps {
  title: string;
  glyph: IconGlyph;
  hue: Hue;
  /** The current value of the setting that the row opens. */
  trailing?: string;
  onPress(): void;
}

/** A row with an icon tile that opens another screen. */
export function NavigationRow({ glyph, hue, ...rowProps }: NavigationRowProps) {
  return (
    <Row
      {...rowProps}
      leading={<IconTile glyph={glyph} hue={hue} size={ICON_SIZE} />}
      leadingWidth={ICON_SIZE}
      hasChevron
    />
  );
}
