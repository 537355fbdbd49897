import { z } from 'zod';

/** Every area, in the default order. */
export const AREAS = [
  'dashboard',
  'contacts',
  'tasks',
  'opportunities',
  'organizations',
  'history',
  'cases',
  'assets',
  'mail',
  'calendar',
  'notes',
  'glossary',
  'settings',
] as const;
export type Area = (typeof AREAS)[number];

export const ACCENTS = ['indigo', 'blue', 'teal', 'green', 'amber', 'pink', 'violet'] as const;
export type Accent = (typeof ACCENTS)[number];

export const MIN_FONT_SCALE = 0.8;
export const MAX_FONT_SCALE = 2;

/** A missing or invalid value reads as its default, so preferences from any version open. */
export const preferencesSchema = z.looseObject({
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  fontScale: z.number().min(MIN_FONT_SCALE).max(MAX_FONT_SCALE).catch(1),
  accent: z.enum(ACCENTS).catch('indigo'),
  hiddenAreas: z.array(z.string()).catch([]),
  areaOrder: z.array(z.string()).catch([]),
  widgetDatabaseId: z.string().nullable().catch(null),
  widgetIncludesOverdue: z.boolean().catch(true),
});

export type Preferences = z.output<typeof preferencesSchema>;

/** Returns every area in the user's order. Settings is always last. */
export function getOrderedAreas({ areaOrder }: Preferences): Area[] {
  const knownAreas = areaOrder.flatMap((name) => AREAS.find((area) => area === name) ?? []);
  const areas = [...new Set([...knownAreas, ...AREAS])];
  return [...areas.filter((area) => area !== 'settings'), 'settings'];
}

/** Returns the areas that navigation shows. Settings cannot be hidden. */
export function getVisibleAreas(preferences: Preferences): Area[] {
  return getOrderedAreas(preferences).filter(
    (area) => area === 'settings' || !preferences.hiddenAreas.includes(area),
  );
}
