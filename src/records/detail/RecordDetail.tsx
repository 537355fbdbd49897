import { useNavigation } from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import upperFirst from 'lodash/upperFirst';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash from 'lucide-react-native/icons/trash-2';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useDatabaseId } from '../../data/hooks/contexts';
import { useRecord } from '../../data/hooks/useRecords';
import type { LinkedRecord } from '../../data/links';
import { addRecentRecord } from '../../data/recentRecords';
import type { EntityType, RecordType } from '../../domain/entityTypes';
import { getDefinition, getRecordTitle } from '../../domain/records';
import { RECORD_SCREENS, type DetailType } from '../../routes/entityRoutes';
import { useNavigator } from '../../routes/NavigatorContext';
import type { MenuItem } from '../../services/controls';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../../ui/Button';
import { EmptyState, ErrorState } from '../../ui/EmptyState';
import { HeaderButton, HeaderMenu } from '../../ui/HeaderButton';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';
import { getPressedRecord } from '../pressedRecord';
import { useDeleteRecords } from '../useDeleteRecords';

/** Past this scroll offset, the record's name has left the screen and moves to the navigation bar. */
const HEADER_HEIGHT = 120;

export function DeletedRecordState({ entityType }: { entityType: EntityType }) {
  const { openScreen } = useNavigator();
  return (
    <EmptyState
      glyph={Trash}
      hue="gray"
      title={`This ${getDefinition(entityType).singularLabel} was deleted`}
      message="Recently Deleted keeps it for 30 days."
    >
      <Button
        label="Open Recently Deleted"
        variant="secondary"
        onPress={() => openScreen('RecentlyDeleted')}
      />
    </EmptyState>
  );
}

/** Adds the record to the recently opened records that search lists. */
export function useMarkRecordOpened(entityType: DetailType, id: string): void {
  const { keyValueStore } = useServices();
  const databaseId = useDatabaseId();
  useEffect(
    () => addRecentRecord(keyValueStore, { entityType, databaseId, id }),
    [keyValueStore, entityType, databaseId, id],
  );
}

/** Starts with the record of the pressed row, since a query waits for any running transaction. */
function useDetailRecord<Type extends RecordType>(entityType: Type, id: string) {
  const [initialRecord] = useState(() => getPressedRecord<Type>(id));
  const { data, error, retry } = useRecord(entityType, id);
  const isLoading = data === undefined && !error;
  return { record: isLoading || isEqual(data, initialRecord) ? initialRecord : data, error, retry };
}

interface RecordDetailProps<Type extends RecordType> {
  entityType: Type;
  id: string;
  /** Items of the "More" menu, before Delete. */
  getMenuItems?(record: LinkedRecord<Type>): MenuItem[];
  children(record: LinkedRecord<Type>): ReactNode;
}

/** The frame of a detail screen: Edit, Delete, and the loading, error and deleted states. */
export function RecordDetail<Type extends RecordType>({
  entityType,
  id,
  getMenuItems,
  children,
}: RecordDetailProps<Type>) {
  const navigation = useNavigation();
  const { openScreen } = useNavigator();
  const deleteRecords = useDeleteRecords();
  const { record, error, retry } = useDetailRecord(entityType, id);
  const content = useMemo(() => record && children(record), [children, record]);
  const { singularLabel } = getDefinition(entityType);
  const title = record ? getRecordTitle(entityType, record) : upperFirst(singularLabel);
  const [isHeaderHidden, setIsHeaderHidden] = useState(false);
  useMarkRecordOpened(entityType, id);

  async function deleteRecord() {
    if (await deleteRecords(entityType, [id], title)) navigation.goBack();
  }

  const actions = record && (
    <>
      <HeaderMenu
        label="Record actions"
        glyph={Ellipsis}
        items={[
          ...(getMenuItems?.(record) ?? []),
          {
            label: `Delete ${singularLabel}`,
            isDestructive: true,
            onSelect: () => void deleteRecord(),
          },
        ]}
      />
      <HeaderButton
        label="Edit"
        onPress={() => openScreen(RECORD_SCREENS[entityType as RecordType].form, { id })}
      />
    </>
  );

  return (
    <Screen title={title} titleStyle={isHeaderHidden ? 'inline' : 'hidden'} actions={actions}>
      <ScrollContent onScroll={(offset) => setIsHeaderHidden(offset > HEADER_HEIGHT)}>
        {Boolean(error) && <ErrorState onRetry={retry} />}
        {record === null && <DeletedRecordState entityType={entityType} />}
        {content}
      </ScrollContent>
    </Screen>
  );
}
