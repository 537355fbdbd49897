import Trash from 'lucide-react-native/icons/trash-2';
import { Fragment, use, type ReactNode } from 'react';
import type { LinkedRecord } from '../data/links';
import type { EntityType } from '../domain/entityTypes';
import { getRecordTitle } from '../domain/records';
import type { DetailType } from '../routes/entityRoutes';
import { useNavigator } from '../routes/NavigatorContext';
import { useServices } from '../services/ServicesContext';
import { Row, type RowProps } from '../ui/Row';
import { SwipeActions, type SwipeAction } from '../ui/SwipeActions';
import { SelectionContext, SelectionMark, useIsRecordSelected } from './list/Selection';
import { setPressedRecord } from './pressedRecord';
import { useDeleteRecords } from './useDeleteRecords';

/** The props of each entity's row component. */
export interface EntityRowProps<Type extends EntityType> {
  record: LinkedRecord<Type>;
  /** The linked entity types that the surrounding screen already names. */
  omittedTypes?: readonly EntityType[];
}

export interface EntityRowsProps<Type extends EntityType> extends Omit<
  EntityRowProps<Type>,
  'record'
> {
  records: LinkedRecord<Type>[];
}

interface RecordRowProps<Type extends DetailType> extends Omit<RowProps, 'onPress' | 'title'> {
  entityType: Type;
  record: LinkedRecord<Type>;
  /** Defaults to the record's title. */
  title?: ReactNode;
  /** Offered beside Delete: by swipe, by long press and as accessibility actions. */
  actions?: SwipeAction[];
  /** A separate control that is positioned over the row, such as a checkbox. It is never recycled. */
  overlay?: ReactNode;
}

/** A row that opens its record, and deletes it by swipe, long press or accessibility action. */
export function RecordRow<Type extends DetailType>({
  entityType,
  record,
  actions = [],
  overlay,
  ...rowProps
}: RecordRowProps<Type>) {
  const { openRecord } = useNavigator();
  const { dialogs } = useServices();
  const deleteRecords = useDeleteRecords();
  const isSelected = useIsRecordSelected(record.id);
  const selection = use(SelectionContext);
  const title = getRecordTitle(entityType, record);
  const allActions: SwipeAction[] = [
    ...actions,
    {
      label: 'Delete',
      glyph: Trash,
      hue: 'red',
      onPress: () => void deleteRecords(entityType, [record.id], title),
    },
  ];

  function openDetail() {
    setPressedRecord(record);
    openRecord(entityType, record.id);
  }

  function runAction(label: string | null) {
    allActions.find((action) => action.label === label)?.onPress();
  }

  async function showActions() {
    const choices = allActions.map(({ label, hue }) => ({
      value: label,
      label,
      isDestructive: hue === 'red',
    }));
    runAction(await dialogs.showActionSheet({ title, actions: choices }));
  }

  if (selection) {
    return (
      <Row
        title={title}
        {...rowProps}
        leading={<SelectionMark isSelected={isSelected} />}
        isHighlighted={isSelected}
        touchableProps={{ role: 'checkbox', 'aria-checked': isSelected }}
        onPress={() => selection.toggleId(record.id)}
      />
    );
  }

  return (
    <SwipeActions actions={allActions} itemId={record.id}>
      <Row
        title={title}
        {...rowProps}
        isHighlighted={isSelected}
        onPress={openDetail}
        touchableProps={{
          onLongPress: () => void showActions(),
          accessibilityState: { selected: isSelected },
          accessibilityActions: allActions.map(({ label }) => ({ name: label, label })),
          onAccessibilityAction: (event) => runAction(event.nativeEvent.actionName),
        }}
      />
      <Fragment key={record.id}>{overlay}</Fragment>
    </SwipeActions>
  );
}
