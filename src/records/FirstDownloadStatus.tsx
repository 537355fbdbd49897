import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { Banner } from '../ui/Banner';
import { useFormatter } from '../ui/format/FormatterContext';
import { useSyncStatus } from './sync/SyncContext';

/** The progress of a new device's first download. iCloud does not report a total. */
export function FirstDownloadStatus() {
  const { formatCount } = useFormatter();
  const { isSyncing, hasCompletedDownload, downloadedCount } = useSyncStatus();
  if (hasCompletedDownload || downloadedCount === 0) return null;
  const progress = `${formatCount(downloadedCount, 'record')} so far.`;
  return (
    <Banner
      glyph={CloudDownload}
      hue="blue"
      title={isSyncing ? 'Downloading from iCloud…' : 'Download paused'}
      message={`${progress} ${isSyncing ? 'Your data appears as it arrives.' : 'The rest follows when iCloud is reachable.'}`}
    />
  );
}
