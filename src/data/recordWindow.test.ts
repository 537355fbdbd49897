import { firstValueFrom } from 'rxjs';
import { openTestDatabase } from '../../test/support/testStore';
import { observeRecordWindow } from './recordWindow';

const LAST_NAMES = ['Adams', 'Baker', 'Clarke', 'Dubois', 'Evans'];

async function readWindow(bounds) {
  const { store, databaseId, createRecord } = await openTestDatabase();
  for (const lastName of LAST_NAMES) await createRecord('contact', { lastName });
  const { records, ...position } = await firstValueFrom(
    observeRecordWindow(store, { entityType: 'contact', databaseId, ...bounds }),
  );
  return { initials: records.map(({ lastName }) => lastName[0]).join(''), ...position };
}

test.each([
  ['starts at the first row', { offset: 0, limit: 2 }, ['AB', 0, true]],
  ['skips rows', { offset: 1, limit: 2 }, ['BC', 1, false]],
  ['starts at its anchor', { anchorKey: 'c', offset: 0, limit: 2 }, ['CD', 0, false]],
  ['follows its anchor', { anchorKey: 'c', offset: 1, limit: 5 }, ['DE', 1, false]],
  ['spans its anchor', { anchorKey: 'c', offset: -1, limit: 3 }, ['BCD', -1, false]],
  ['precedes its anchor', { anchorKey: 'e', offset: -3, limit: 2 }, ['BC', -3, false]],
  ['reaches past the first row', { anchorKey: 'c', offset: -5, limit: 6 }, ['ABC', -2, true]],
  ['ends before its anchor', { anchorKey: 'e', offset: -6, limit: 4 }, ['AB', -4, true]],
  ['has no row at its anchor', { anchorKey: 'z', offset: -2, limit: 4 }, ['DE', -2, false]],
])('a window that %s', async (_description, bounds, [initials, offset, isAtStart]) => {
  expect(await readWindow(bounds)).toEqual({ initials, offset, isAtStart });
});
