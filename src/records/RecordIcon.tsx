import type { EntityType } from '../domain/entityTypes';
import { getInitials } from '../domain/text';
import { AREA_INFO } from '../routes/areas';
import { ENTITY_AREAS } from '../routes/entityRoutes';
import { Avatar, IconTile } from '../ui/IconTile';

const AVATAR_SHAPES: Partial<Record<EntityType, 'circle' | 'square'>> = {
  contact: 'circle',
  organization: 'square',
};

interface RecordIconProps {
  entityType: EntityType;
  id: string;
  title: string;
  size?: number;
}

/** The avatar of a contact or organization, or the area's icon for any other record. */
export function RecordIcon({ entityType, id, title, size }: RecordIconProps) {
  const shape = AVATAR_SHAPES[entityType];
  if (shape) return <Avatar id={id} initials={getInitials(title)} shape={shape} size={size} />;
  const { glyph, hue } = AREA_INFO[ENTITY_AREAS[entityType]];
  return <IconTile glyph={glyph} hue={hue} size={size} />;
}
