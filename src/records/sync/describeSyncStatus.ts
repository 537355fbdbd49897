import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudSync from 'lucide-react-native/icons/cloud-sync';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { SyncCondition } from '../../sync/syncCondition';
import type { SyncStatus } from '../../sync/syncController';
import type { IconGlyph } from '../../ui/Icon';
import type { Hue } from '../../ui/theme/theme';

export interface StatusDescription {
  label: string;
  glyph: IconGlyph;
  hue: Hue;
}

const SYNCING: StatusDescription = { label: 'Syncing…', glyph: CloudSync, hue: 'blue' };
const LOCAL_ONLY: StatusDescription = {
  label: 'On this device only',
  glyph: CloudOff,
  hue: 'amber',
};
const PAUSED: StatusDescription = { label: 'Paused', glyph: CloudAlert, hue: 'amber' };

const DESCRIPTIONS: Record<SyncCondition, StatusDescription> = {
  synced: { label: 'Up to date', glyph: CloudCheck, hue: 'green' },
  offline: { label: 'Offline', glyph: CloudOff, hue: 'blue' },
  interrupted: { label: 'Trying again soon', glyph: CloudSync, hue: 'blue' },
  signedOut: LOCAL_ONLY,
  restricted: LOCAL_ONLY,
  misconfigured: LOCAL_ONLY,
  accountUnavailable: PAUSED,
  accountChanged: PAUSED,
  zoneDeleted: PAUSED,
  diskFull: PAUSED,
  quotaFull: { label: 'Not uploading', glyph: CloudAlert, hue: 'amber' },
};

export function describeSyncStatus(status: SyncStatus): StatusDescription {
  const { condition, isSyncing, sendableCount, refusedCount, unreadableCount } = status;
  if (isSyncing || condition === null) return SYNCING;
  if (condition !== 'synced') return DESCRIPTIONS[condition];
  if (refusedCount + unreadableCount > 0)
    return { label: 'Some records didn’t sync', glyph: CloudAlert, hue: 'amber' };
  if (sendableCount > 0) return { label: 'Waiting to upload', glyph: CloudUpload, hue: 'blue' };
  return DESCRIPTIONS.synced;
}
