import { useDatabaseId } from '../data/hooks/contexts';
import type { Links } from '../data/links';
import { STORED_PENDING_CALL_LOG } from '../data/pendingCallLog';
import { trySetStoredValue } from '../data/storedValue';
import type { RecordType } from '../domain/entityTypes';
import { buildCallUrl, buildMessageUrl } from '../domain/externalUrls';
import type { ValuesOf } from '../domain/records';
import { useNavigator } from '../routes/NavigatorContext';
import { useServices } from '../services/ServicesContext';
import { getLinkValues } from './linkValues';
import { useIsEntityVisible } from './useIsEntityVisible';
import { useOpenUrl } from './useOpenUrl';

export function getContactPhone(contact: ValuesOf<'contact'> | undefined): string | null {
  return contact?.phone ?? contact?.additionalPhones[0]?.value ?? null;
}

/** Calls or messages a phone number of `record`, or of the customer that it links to. */
export function usePhoneActions(entityType: RecordType, record: { id: string; links: Links }) {
  const { keyValueStore, clock, createId } = useServices();
  const databaseId = useDatabaseId();
  const { openScreen } = useNavigator();
  const isEntityVisible = useIsEntityVisible();
  const openUrl = useOpenUrl();

  function buildCallValues() {
    const { taskId, historyId, ...linkValues } = getLinkValues(entityType, record);
    return {
      opportunityId: record.links.opportunity?.id ?? null,
      caseId: record.links.case?.id ?? null,
      ...linkValues,
      type: 'call',
      occurredAt: clock.getNow().toISOString(),
    };
  }

  /** Starts the call, and opens its log form so that the form is there when the call ends. */
  async function callNumber(phone: string): Promise<void> {
    const startCall = () => openUrl(buildCallUrl(phone), phone);
    if (!isEntityVisible('history')) {
      await startCall();
      return;
    }
    const parameters = { draftId: createId(), initialValues: buildCallValues() };
    // Stored before dialing, because iOS can terminate the app at any time during the call.
    trySetStoredValue(keyValueStore, STORED_PENDING_CALL_LOG, { databaseId, ...parameters });
    if (await startCall()) openScreen('HistoryForm', parameters);
    else trySetStoredValue(keyValueStore, STORED_PENDING_CALL_LOG, null);
  }

  return { callNumber, messageNumber: (phone: string) => openUrl(buildMessageUrl(phone), phone) };
}
