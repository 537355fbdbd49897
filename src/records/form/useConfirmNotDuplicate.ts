import differenceWith from 'lodash/differenceWith';
import isEqual from 'lodash/isEqual';
import { findExistingMatch } from '../../data/duplicates';
import { useDatabaseId, useStore } from '../../data/hooks/contexts';
import { addValuesToRecord } from '../../data/mergeDuplicates';
import { getRecord } from '../../data/readRecords';
import { getMatchKeys, type MergeableType } from '../../domain/duplicates';
import { getDefinition, getRecordTitle, type ValuesOf } from '../../domain/records';
import { useNavigator } from '../../routes/NavigatorContext';
import { useServices } from '../../services/ServicesContext';
import { describeMatch } from '../describeMatch';
import type { SaveContext, SaveDecision } from './useRecordForm';

/** Returns a `confirmSave` that offers the existing record when a new email, phone or name matches one. */
export function useConfirmNotDuplicate(entityType: MergeableType) {
  const store = useStore();
  const databaseId = useDatabaseId();
  const { dialogs } = useServices();
  const { openScreen } = useNavigator();

  return async ({ recordId, isNew, values }: SaveContext): Promise<SaveDecision | null> => {
    const reference = { entityType, databaseId, id: recordId };
    const stored = await getRecord(store, reference);
    const newKeys = differenceWith(
      getMatchKeys(values as ValuesOf<MergeableType>),
      stored ? getMatchKeys(stored) : [],
      isEqual,
    );
    const match = await findExistingMatch(store, reference, newKeys);
    if (!match) return {};

    const { singularLabel } = getDefinition(entityType);
    const choice = await dialogs.showAlert({
      title: `You may already have this ${singularLabel}`,
      message: `“${getRecordTitle(entityType, match.record)}” has the ${describeMatch(match.reasons)}.`,
      actions: [
        {
          value: 'existing',
          label: isNew ? `Add to existing ${singularLabel}` : 'Save and compare',
        },
        { value: 'separate', label: 'Keep both' },
      ],
    });
    if (choice !== 'existing') return choice && {};
    if (isNew) {
      const { id } = match.record;
      const commit = () => addValuesToRecord(store, { entityType, databaseId, id }, values);
      return { replacement: { id, commit } };
    }
    return {
      onSaved: () => openScreen('MergeRecords', { entityType, ids: [recordId, match.record.id] }),
    };
  };
}
