import type { SyncCondition } from '../../sync/syncCondition';
import type { SyncStatus } from '../../sync/syncController';

export interface UploadQuestion {
  title: string;
  message: string;
  approveLabel: string;
}

interface SyncNoticeText {
  title: string;
  /** The cause and its remedy. */
  message: string;
  /** Whether the Dashboard shows it too. Working without iCloud is a choice, not a fault. */
  needsAction?: boolean;
  /** Whether the remedy is in the Settings app. */
  opensSettings?: boolean;
  question?: UploadQuestion;
}

const SYNC_NOTICES: Partial<Record<SyncCondition, SyncNoticeText>> = {
  signedOut: {
    title: 'Not signed in to iCloud',
    message: 'Your data is on this device only. To sync it, sign in to iCloud in the Settings app.',
    opensSettings: true,
  },
  restricted: {
    title: 'iCloud is restricted',
    message:
      'Your data is on this device only. Screen Time or the organization that manages this device has to allow iCloud.',
    opensSettings: true,
  },
  misconfigured: {
    title: 'This version can’t use iCloud',
    message: 'Your data is on this device only. Update Solo CRM to sync it.',
  },
  accountUnavailable: {
    title: 'iCloud needs your attention',
    message: 'Your changes are saved on this device. Check your Apple Account in the Settings app.',
    needsAction: true,
    opensSettings: true,
  },
  quotaFull: {
    title: 'iCloud storage is full',
    message: 'New changes are on this device only. Free up iCloud space in the Settings app.',
    needsAction: true,
    opensSettings: true,
  },
  diskFull: {
    title: 'This device is out of storage',
    message: 'Free up some space to get changes from your other devices.',
    needsAction: true,
    opensSettings: true,
  },
  accountChanged: {
    title: 'Different iCloud account',
    message: 'Your data is still on this device. Nothing is uploaded unless you agree.',
    needsAction: true,
    question: {
      title: 'Sync with this iCloud account?',
      message:
        'Every database on this device will be uploaded to the account that’s signed in now, and that account’s databases will be downloaded.',
      approveLabel: 'Upload and sync',
    },
  },
  zoneDeleted: {
    title: 'Data was deleted from iCloud',
    message: 'Your data is still on this device. Nothing is uploaded unless you agree.',
    needsAction: true,
    question: {
      title: 'Upload your data again?',
      message:
        'Solo CRM’s data was deleted in iCloud settings. Every database on this device will be uploaded again.',
      approveLabel: 'Upload again',
    },
  },
};

export function getSyncNotice({ condition }: SyncStatus): SyncNoticeText | undefined {
  return condition ? SYNC_NOTICES[condition] : undefined;
}

/** Returns whether sync waits for the user. A question that was declined no longer does. */
export function needsUserAction(status: SyncStatus): boolean {
  const notice = getSyncNotice(status);
  return Boolean(notice?.needsAction) && !(notice?.question && status.isUploadDeclined);
}
