import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { View } from 'react-native';
import { isLocalOnly } from '../../sync/syncCondition';
import { useFormatter } from '../../ui/format/FormatterContext';
import { getRowLabel, RowContent } from '../../ui/Row';
import { ActionRow } from '../../ui/SettingRows';
import { showToast } from '../../ui/Toast';
import { describeSyncStatus } from './describeSyncStatus';
import { useSyncController, useSyncStatus } from './SyncContext';

function FactRow(content: { title: string; trailing: string }) {
  return (
    <View accessible role="group" aria-label={getRowLabel(content)}>
      <RowContent {...content} />
    </View>
  );
}

/** The last sync time, the count of unsent changes and Sync now, as rows of a `Card`. */
export function SyncDetailRows() {
  const { formatDayAndTime, formatNumber } = useFormatter();
  const controller = useSyncController();
  const { condition, lastSyncedAt, unsentCount } = useSyncStatus();
  const canSync = condition === null || !isLocalOnly(condition);

  async function syncAndReport() {
    await controller.syncNow();
    const { label, glyph } = describeSyncStatus(controller.status.value);
    showToast({ message: label, glyph });
  }

  return (
    <>
      <FactRow
        title="Last synced"
        trailing={lastSyncedAt ? formatDayAndTime(lastSyncedAt) : 'Never'}
      />
      <FactRow
        title="Unsent changes"
        trailing={unsentCount > 0 ? formatNumber(unsentCount) : 'None'}
      />
      {canSync && (
        <ActionRow title="Sync now" glyph={RefreshCw} onPress={() => void syncAndReport()} />
      )}
    </>
  );
}
