import isEmpty from 'lodash/isEmpty';
import upperFirst from 'lodash/upperFirst';
import List from 'lucide-react-native/icons/list';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { commitChanges } from '../../data/commitChanges';
import { findExistingMatch } from '../../data/duplicates';
import { useDatabaseId, useStore } from '../../data/hooks/contexts';
import { useCustomFields } from '../../data/hooks/useRecords';
import type { LinkedRecord } from '../../data/links';
import { getMatchKeys, type MergeableType } from '../../domain/duplicates';
import { isRecordType, type EntityType, type RecordType } from '../../domain/entityTypes';
import { getDefinition, getRecordTitle, type ValuesOf } from '../../domain/records';
import { validateRecord } from '../../domain/validation';
import { getBlankValues } from '../../records/form/formValues';
import { describeCustomer } from '../../records/linkValues';
import { RecordList } from '../../records/list/RecordList';
import { RecordIcon } from '../../records/RecordIcon';
import { useRunCommand } from '../../records/useRunCommand';
import { AREA_INFO } from '../../routes/areas';
import { ENTITY_AREAS, RECORD_SCREENS } from '../../routes/entityRoutes';
import { useNavigator } from '../../routes/NavigatorContext';
import { requestScreenResult, useCloseWithResult } from '../../routes/screenResults';
import type { ScreenParameters, ScreenProps } from '../../routes/screens';
import { createRequiredContext } from '../../services/requiredContext';
import { EmptyState } from '../../ui/EmptyState';
import type { IconGlyph } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { Row } from '../../ui/Row';
import { RadioRow } from '../../ui/SettingRows';
import { SheetScreen } from '../../ui/SheetScreen';

const [PickerContext, usePicker] = createRequiredContext<
  ScreenParameters['RecordPicker'] & { select(id: string): void }
>('PickerContext');

function PickerRow({ record }: { record: LinkedRecord<EntityType> }) {
  const { entityType, selectedId, select } = usePicker();
  const title = getRecordTitle(entityType, record);
  return (
    <RadioRow
      title={title}
      subtitle={describeCustomer(record.links)}
      leading={<RecordIcon entityType={entityType} id={record.id} title={title} />}
      isSelected={record.id === selectedId}
      onPress={() => select(record.id)}
    />
  );
}

/** An action whose icon and title line up with those of `PickerRow`. */
function PickerActionRow({
  title,
  glyph,
  onPress,
}: {
  title: string;
  glyph: IconGlyph;
  onPress(): void;
}) {
  return (
    <Row
      title={title}
      titleColor="accent"
      lineCount={2}
      leading={<IconTile glyph={glyph} hue="accent" shape="circle" />}
      onPress={onPress}
    />
  );
}

/** Spreads the words of `text` over the title fields: the first takes all but the last word. */
function buildTitleValues(entityType: RecordType, text: string): Record<string, string> {
  const [firstField = '', lastField] = getDefinition(entityType).titleFields as string[];
  const words = text.split(/\s+/);
  if (!lastField || words.length === 1) return { [firstField]: text };
  return { [firstField]: words.slice(0, -1).join(' '), [lastField]: words.slice(-1).join('') };
}

/**
 * Creates the record at once if its name is all that it needs and matches no other. Otherwise it
 * opens the form, which offers the existing record.
 */
function CreateRow({ entityType, text }: { entityType: RecordType; text: string }) {
  const store = useStore();
  const databaseId = useDatabaseId();
  const { openScreen } = useNavigator();
  const runCommand = useRunCommand();
  const { organizationId, select } = usePicker();
  const customFields = useCustomFields(entityType).data ?? [];
  const [id] = useState(store.createId);

  async function hasDuplicate(values: Record<string, string>): Promise<boolean> {
    if (entityType !== 'contact' && entityType !== 'organization') return false;
    const keys = getMatchKeys({
      ...getBlankValues(entityType, []),
      ...values,
    } as ValuesOf<MergeableType>);
    return Boolean(await findExistingMatch(store, { entityType, databaseId, id }, keys));
  }

  async function createRecord() {
    const values = {
      ...buildTitleValues(entityType, text),
      ...(organizationId && { organizationId }),
    };
    const isValid = isEmpty(validateRecord(entityType, values, { isNew: true, customFields }));
    if (isValid && !(await hasDuplicate(values))) {
      if (
        await runCommand(() =>
          commitChanges(store, [{ kind: 'create', entityType, id, databaseId, values }]),
        )
      )
        select(id);
      return;
    }
    const createdId = await requestScreenResult((requestId) =>
      openScreen(RECORD_SCREENS[entityType].form, { initialValues: values, requestId }),
    );
    if (createdId) select(createdId);
  }

  return (
    <PickerActionRow
      title={text ? `Create “${text}”` : `New ${getDefinition(entityType).singularLabel}`}
      glyph={Plus}
      onPress={() => void createRecord()}
    />
  );
}

export function RecordPickerScreen({ route }: ScreenProps<'RecordPicker'>) {
  const { entityType, selectedId, organizationId, canCreate, requestId } = route.params;
  const databaseId = useDatabaseId();
  const closeWithResult = useCloseWithResult(requestId);
  const [searchText, setSearchText] = useState('');
  const [isShowingAll, setIsShowingAll] = useState(!organizationId);
  const { singularLabel, pluralLabel } = getDefinition(entityType);
  const { glyph, hue } = AREA_INFO[ENTITY_AREAS[entityType]];
  const text = searchText.trim();
  const isLimited = !isShowingAll && !text;

  const header = (
    <>
      {canCreate && isRecordType(entityType) && <CreateRow entityType={entityType} text={text} />}
      {Boolean(selectedId) && !text && (
        <PickerActionRow
          title={`No ${singularLabel}`}
          glyph={X}
          onPress={() => closeWithResult(null)}
        />
      )}
      {isLimited && (
        <PickerActionRow
          title={`Show all ${pluralLabel}`}
          glyph={List}
          onPress={() => setIsShowingAll(true)}
        />
      )}
    </>
  );

  return (
    <SheetScreen
      title={upperFirst(singularLabel)}
      background="surface"
      search={{
        placeholder: `Search ${pluralLabel}`,
        text: searchText,
        onChangeText: setSearchText,
      }}
    >
      <PickerContext value={{ ...route.params, select: closeWithResult }}>
        <RecordList
          filter={{ entityType, databaseId, selector: isLimited ? { organizationId } : undefined }}
          searchText={searchText}
          Row={PickerRow}
          canRecycleRows
          layout="plain"
          header={header}
          emptyState={
            <EmptyState
              glyph={glyph}
              hue={hue}
              title={`No ${pluralLabel} yet`}
              message={
                isLimited
                  ? 'This organization has none so far.'
                  : 'They appear here once you add them.'
              }
            />
          }
        />
      </PickerContext>
    </SheetScreen>
  );
}
