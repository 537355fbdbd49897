import { act, render, screen } from '@testing-library/react-native';
import times from 'lodash/times';
import { useState } from 'react';
import { openTestDatabase } from '../../../test/support/testStore';
import { commitChanges } from '../../data/commitChanges';
import { StoreContext } from '../../data/hooks/contexts';
import { buildCreateChange } from '../../domain/changes';
import { Text } from '../../ui/Text';
import type { EntityRowProps } from '../RecordRow';
import { RecordList, type RecordListProps } from './RecordList';

const CONTACT_COUNT = 500;
/** The test viewport shows 14 rows, and FlashList mounts a margin around them. */
const MAX_MOUNTED_ROW_COUNT = 30;

type ListProps = Partial<RecordListProps<'contact'>>;

async function renderContactList(props: ListProps = {}) {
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
  const buildList = (nextProps?: ListProps) => (
    <StoreContext value={store}>
      <RecordList
        filter={{ entityType: 'contact', databaseId }}
        Row={Row}
        layout="plain"
        emptyState={null}
        {...props}
        {...nextProps}
      />
    </StoreContext>
  );
  await render(buildList());
  await screen.findByText(/^Row 1013/);
  const search = (searchText: string) => screen.rerender(buildList({ searchText }));
  return { Row, search, updateRecord, ids: changes.map((change) => change.id) };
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

function StatefulRow({ record }: EntityRowProps<'contact'>) {
  const [mountedName] = useState(record.lastName);
  return <Text>{`${record.lastName}, mounted for ${mountedName}`}</Text>;
}

test('a row’s state does not pass to another record', async () => {
  const { search } = await renderContactList({ Row: StatefulRow });

  await search('1400');

  expect(await screen.findByText(/^Row 1400/)).toHaveTextContent(/mounted for Row 1400/);
});

test('with canRecycleRows, a search reuses the mounted rows', async () => {
  const { search } = await renderContactList({ Row: StatefulRow, canRecycleRows: true });

  await search('1400');

  expect(await screen.findByText(/^Row 1400/)).toHaveTextContent(/mounted for Row 1000/);
});
