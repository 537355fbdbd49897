import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { getFormDrafts } from '../../data/formDrafts';
import { useDatabaseId } from '../../data/hooks/contexts';
import { STORED_PENDING_CALL_LOG } from '../../data/pendingCallLog';
import { getStoredValue, trySetStoredValue } from '../../data/storedValue';
import { useNavigator } from '../../routes/NavigatorContext';
import { useServices } from '../../services/ServicesContext';

/** Reopens the log form of a call during which the app was terminated. */
export function PendingCallLogJob() {
  const { keyValueStore } = useServices();
  const databaseId = useDatabaseId();
  const { openScreen } = useNavigator();
  useEffect(() => {
    const callLog = getStoredValue(keyValueStore, STORED_PENDING_CALL_LOG);
    if (callLog?.databaseId !== databaseId) return;
    const { draftId, initialValues } = callLog;
    // A form with edits has a draft, and every draft is reopened at launch.
    const hasDraft = getFormDrafts(keyValueStore).some((draft) => draft.recordId === draftId);
    if (!hasDraft) openScreen('HistoryForm', { draftId, initialValues });
  }, [keyValueStore, databaseId, openScreen]);
  return null;
}

/** Clears the pending call log when the user saves or closes its form, which has `draftId`. */
export function useClearPendingCallLog(draftId: string | undefined): void {
  const { keyValueStore } = useServices();
  const navigation = useNavigation();
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        const callLog = getStoredValue(keyValueStore, STORED_PENDING_CALL_LOG);
        if (callLog && callLog.draftId === draftId)
          trySetStoredValue(keyValueStore, STORED_PENDING_CALL_LOG, null);
      }),
    [navigation, keyValueStore, draftId],
  );
}
