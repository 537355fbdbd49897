import { FirstDownloadStatus } from '../../records/FirstDownloadStatus';
import { SyncNotice } from '../../records/sync/SyncNotice';

export function SyncBanner() {
  return (
    <>
      <SyncNotice onlyIfActionNeeded />
      <FirstDownloadStatus />
    </>
  );
}
