import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useDatabaseId, useDatabaseSelection } from '../data/hooks/contexts';
import { parseRecordUrl, type RecordUrlTarget } from '../domain/recordUrl';
import { OpenLinkContext, useNavigator } from '../routes/NavigatorContext';
import { createRequiredContext } from '../services/requiredContext';
import { useServices } from '../services/ServicesContext';

const [PendingLinkContext, usePendingLink] = createRequiredContext<{
  target: RecordUrlTarget | null;
  clear(): void;
}>('PendingLinkContext');

/** Receives record links and opens their database. `PendingLinkJob` then opens the record. */
export function LinkProvider({ children }: { children: ReactNode }) {
  const { linking, dialogs } = useServices();
  const { databases, openDatabase } = useDatabaseSelection();
  const [target, setTarget] = useState<RecordUrlTarget | null>(null);

  function openLink(url: string | null) {
    const linkTarget = parseRecordUrl(url ?? '');
    if (!linkTarget) return;
    if (!databases.some(({ id }) => id === linkTarget.databaseId)) {
      void dialogs.showAlert({
        title: 'This link can’t be opened',
        message: 'Its database was deleted, or hasn’t reached this device yet.',
      });
      return;
    }
    openDatabase(linkTarget.databaseId);
    setTarget(linkTarget);
  }

  const handleUrl = useEffectEvent(openLink);
  useEffect(() => {
    void linking.getInitialUrl().then((url) => handleUrl(url));
    return linking.subscribe((url) => handleUrl(url));
  }, [linking]);

  return (
    <OpenLinkContext value={openLink}>
      <PendingLinkContext value={{ target, clear: () => setTarget(null) }}>
        {children}
      </PendingLinkContext>
    </OpenLinkContext>
  );
}

export function PendingLinkJob() {
  const databaseId = useDatabaseId();
  const { openRecord } = useNavigator();
  const { target, clear } = usePendingLink();
  useEffect(() => {
    if (target?.databaseId !== databaseId) return;
    openRecord(target.entityType, target.id);
    clear();
  }, [target, clear, databaseId, openRecord]);
  return null;
}
