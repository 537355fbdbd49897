import { useVisibleAreas } from '../data/hooks/usePreferences';
import type { EntityType } from '../domain/entityTypes';
import { ENTITY_AREAS } from '../routes/entityRoutes';

/** Returns a predicate that is false for the entity types of hidden areas. */
export function useIsEntityVisible(): (entityType: EntityType) => boolean {
  const visibleAreas = useVisibleAreas();
  return (entityType) => visibleAreas.includes(ENTITY_AREAS[entityType]);
}
