import { openTestDatabase } from '../../test/support/testStore';
import { countRecords } from './readRecords';

const LONG_TEXT = 'a'.repeat(500);
const TAGS = ['VIP', 'vip', 'v i p', 'vip "gold"', 'vïp', '§32§', '😀'];
const CUSTOM_VALUES = [1, '1', 1.5, -1, true, 'true', false, '', 'West', 'Western', LONG_TEXT];

test('a tag filter matches only that exact tag', async () => {
  const { store, databaseId, createRecord } = await openTestDatabase();
  for (const tag of TAGS) await createRecord('contact', { firstName: 'Ada', tags: [tag] });

  for (const tag of TAGS) {
    const selector = { tags: { $elemMatch: { $eq: tag } } };
    expect(await countRecords(store, { entityType: 'contact', databaseId, selector })).toBe(1);
  }
});

test('a custom field filter matches only that exact value and type', async () => {
  const { store, databaseId, createRecord } = await openTestDatabase();
  for (const value of CUSTOM_VALUES)
    await createRecord('contact', { firstName: 'Ada', custom: { value } });

  for (const value of CUSTOM_VALUES) {
    const selector = { 'custom.value': value };
    expect(await countRecords(store, { entityType: 'contact', databaseId, selector })).toBe(1);
  }
});

test('a record leaves a tag filter when the tag is removed', async () => {
  const { store, databaseId, createRecord, updateRecord } = await openTestDatabase();
  const { id } = await createRecord('contact', { firstName: 'Ada', tags: ['VIP'] });
  const selector = { tags: { $elemMatch: { $eq: 'VIP' } } };

  await updateRecord('contact', id, { tags: [] });

  expect(await countRecords(store, { entityType: 'contact', databaseId, selector })).toBe(0);
});
