import type { ReactNode } from 'react';
import type { Links } from '../../data/links';
import type { IconGlyph } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import type { Hue } from '../../ui/theme/theme';
import { NO_ORGANIZATION_TEXT } from '../describeOwner';
import { DETAIL_ICON_SIZE, DetailHeader } from './DetailHeader';

interface OwnedRecordHeaderProps {
  glyph: IconGlyph;
  hue: Hue;
  title: string;
  links: Links;
  /** Badges. */
  children?: ReactNode;
}

/** The header of an opportunity, case or asset. It names the organization, or says there is none. */
export function OwnedRecordHeader({ glyph, hue, title, links, children }: OwnedRecordHeaderProps) {
  return (
    <DetailHeader
      icon={<IconTile glyph={glyph} hue={hue} size={DETAIL_ICON_SIZE} />}
      title={title}
      subtitle={links.organization ? null : NO_ORGANIZATION_TEXT}
      organization={links.organization}
    >
      {children}
    </DetailHeader>
  );
}
