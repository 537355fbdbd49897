import { Icon, type IconGlyph } from '../../ui/Icon';
import { RowContent } from '../../ui/Row';
import type { Hue } from '../../ui/theme/theme';

const ICON_SIZE = 24;

/** The only row of a section that has nothing to show. */
export function EmptyRow({ title, glyph, hue }: { title: string; glyph: IconGlyph; hue: Hue }) {
  return (
    <RowContent
      title={title}
      titleColor="secondaryText"
      leading={<Icon glyph={glyph} size={ICON_SIZE} color={hue} />}
      leadingWidth={ICON_SIZE}
    />
  );
}
