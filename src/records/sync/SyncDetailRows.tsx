import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { isLocalOnly } from '../../sync/syncCondition';
import { useFormatter } from '../../ui/format/FormatterContext';
import { ActionRow } from '../../ui/SettingRows';
import { StaticRow } from '../../ui/StaticRow';
import { showToast } from '../../ui/Toast';
import { describeSyncStatus } from './describeSyncStatus';
import { useSyncController, useSyncStatus } from './SyncContext';

/** The last sync time, the count of unsent changes and Sync now, as rows of a `Card`. */
export function SyncDetailRows() {
  const { formatDayAndTime, formatNumber } = useFormatter();
  const controller = useSyncController();
  const { condition, lastSyncedAt, unsentCount } = useSyncStatus();
  const canSync = condition === null || !isLocalOnly(condition);
  const usesCloud = canSync || lastSyncedAt !== null;

  async function syncAndReport() {
    await controller.syncNow();
    const { label, glyph } = describeSyncStatus(controller.status.value);
    showToast({ message: label, glyph });
  }

  return (
    <>
      <StaticRow
        title="Last synced"
        trailing={lastSyncedAt ? formatDayAndTime(lastSyncedAt) : 'Never'}
      />
      {usesCloud && (
        <StaticRow
          title="Unsent changes"
          trailing={unsentCount > 0 ? formatNumber(unsentCount) : 'None'}
        />
      )}
      {canSync && (
        <ActionRow title="Sync now" glyph={RefreshCw} onPress={() => void syncAndReport()} />
      )}
    </>
  );
}
