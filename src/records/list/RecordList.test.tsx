import { act, render, screen } from '@testing-library/react-native';
import times from 'lodash/times';
import { openTestDatabase } from '../../../test/support/testStore';
import { commitChanges } from '../../data/commitChanges';
import { StoreContext } from '../../data/hooks/contexts';
import { buildCreateChange } from '../../domain/changes';
import { Text } from '../../ui/Text';
import { RecordList } from './RecordList';

const CONTACT_COUNT = 500;
/** The test viewport shows 14 rows, and FlashList mounts a margin around them. */
const MAX_MOUNTED_ROW_COUNT = 30;

async function renderContactList() {
  const { store, databaseId, updateRecord } = await openTestDatabase();
  const changes = times(CONTACT_COUNT, (index) =>
    buildCreateChange(
      'contact',
      { id: store.createId(), databaseId },
      { lastName: `Row ${1000 + index}` },
    ),
  );
  await commitChanges(store, changes);
  const Row = jest.fn(({ record }) => <Text>{record.title ?? record.lastName}</Text>);
  await render(
    <StoreContext value={store}>
      <RecordList
        filter={{ entityType: 'contact', databaseId }}
        Row={Row}
        layout="plain"
        emptyState={null}
      />
    </StoreContext>,
  );
  await screen.findByText('Row 1013');
  return { Row, updateRecord, ids: changes.map((change) => change.id) };
}

test('a list mounts only about the rows that are visible', async () => {
  await renderContactList();

  expect(screen.getAllByText(/^Row /).length).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
});

test('one save renders one row again', async () => {
  const { Row, updateRecord, ids } = await renderContactList();
  const mountedIds = new Set(Row.mock.calls.map(([{ record }]) => record.id));
  Row.mockClear();

  await act(() => updateRecord('contact', ids[2], { title: 'Buyer' }));

  await screen.findByText('Buyer');
  const renderedIds = Row.mock.calls.map(([{ record }]) => record.id);
  expect(renderedIds.filter((id) => mountedIds.has(id))).toEqual([ids[2]]);
});
