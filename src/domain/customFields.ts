import { z } from 'zod';
import {
  createField,
  CUSTOM_KEY_PATTERN,
  isoDateSchema,
  MAX_LONG_TEXT_LENGTH,
  type FieldDescriptor,
} from './fields';
import type { ValuesOf } from './records';
import { foldText } from './text';

type CustomField = ValuesOf<'customField'>;

export const CUSTOM_PATH_PREFIX = 'custom.';

/** Returns the path of a custom value in a record, a selector and `fieldTimestamps`. */
export function getCustomPath(key: string): `custom.${string}` {
  return `${CUSTOM_PATH_PREFIX}${key}`;
}

/**
 * Returns a key for `label` that is not in `existingKeys`: "Lead source" gives `lead_source`. Other
 * scripts are spelled as code points, so that two devices never give different labels one key.
 */
export function createCustomKey(label: string, existingKeys: readonly string[]): string {
  const slug = foldText(label)
    .replace(/(?![a-z])\p{L}/gu, (letter) => (letter.codePointAt(0) ?? 0).toString(36))
    .replace(/[^a-z0-9]+/g, '_')
    .replace(/^_|_$/g, '');
  // A key such as "constructor" would read a prototype member when the value is absent.
  const isUsable = CUSTOM_KEY_PATTERN.test(slug) && !(slug in Object.prototype);
  const baseKey = isUsable ? slug : `field_${slug}`.replace(/_$/, '');
  let key = baseKey;
  for (let suffix = 2; existingKeys.includes(key); suffix += 1) key = `${baseKey}_${suffix}`;
  return key;
}

/** Returns the descriptor of `customField`. Its schema checks a value that is present. */
export function describeCustomField({ label, type, choices }: CustomField): FieldDescriptor {
  switch (type) {
    case 'text':
      return createField(
        label,
        { type: 'text', format: 'sentence' },
        z.string().max(MAX_LONG_TEXT_LENGTH, `Use at most ${MAX_LONG_TEXT_LENGTH} characters`),
      );
    case 'number':
      return createField(label, { type: 'number' }, z.number('Enter a number'));
    case 'date':
      return createField(label, { type: 'date' }, isoDateSchema);
    case 'boolean':
      return createField(label, { type: 'boolean' }, z.boolean('Choose yes or no'));
    case 'choice': {
      const options = (choices ?? []).map((choice) => ({ value: choice, label: choice }));
      // A stored value stays valid after its choice is removed from the definition.
      return createField(label, { type: 'choice', options }, z.string('Choose a value'));
    }
  }
}
