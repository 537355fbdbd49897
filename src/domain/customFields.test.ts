import { createCustomKey } from './customFields';
import { CUSTOM_KEY_PATTERN } from './fields';

test('labels in other scripts get distinct valid keys without knowing each other', () => {
  const keys = ['地域', '価格', 'Регион', 'Цена'].map((label) => createCustomKey(label, []));

  expect(new Set(keys).size).toBe(4);
  for (const key of keys) expect(key).toMatch(CUSTOM_KEY_PATTERN);
});

test('a label with accents gets a readable key', () => {
  expect(createCustomKey('Größe à l’achat', [])).toMatch(/^grosse_a_l_?achat$/);
});
