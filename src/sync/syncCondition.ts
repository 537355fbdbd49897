import { CloudError } from '../services/cloudStore';
import { isDiskFullError } from '../storage/sqlDatabase';

/** How the last sync cycle ended. */
export type SyncCondition =
  | 'synced'
  | 'offline'
  /** A transient failure of the cloud or of the device. */
  | 'interrupted'
  | 'signedOut'
  | 'restricted'
  | 'accountUnavailable'
  | 'quotaFull'
  | 'diskFull'
  | 'accountChanged'
  | 'zoneDeleted'
  /** The build's entitlements or the container's schema are wrong. */
  | 'misconfigured';

export function getErrorCondition(error: unknown): SyncCondition {
  if (!(error instanceof CloudError)) return isDiskFullError(error) ? 'diskFull' : 'interrupted';
  switch (error.code) {
    case 'networkUnavailable':
    case 'networkFailure':
      return 'offline';
    case 'notAuthenticated':
      return 'signedOut';
    case 'managedAccountRestricted':
      return 'restricted';
    case 'accountTemporarilyUnavailable':
      return 'accountUnavailable';
    case 'quotaExceeded':
      return 'quotaFull';
    case 'badContainer':
    case 'missingEntitlement':
    case 'permissionFailure':
    case 'invalidArguments':
      return 'misconfigured';
    default:
      return 'interrupted';
  }
}

/** Returns whether `condition` can end without an account change or an answer from the user. */
export function isRetryable(condition: SyncCondition): boolean {
  return ['offline', 'interrupted', 'quotaFull', 'diskFull'].includes(condition);
}

/** Returns whether sync is off in `condition`, as opposed to working or delayed. */
export function isLocalOnly(condition: SyncCondition): boolean {
  return ['signedOut', 'restricted', 'accountChanged', 'zoneDeleted', 'misconfigured'].includes(
    condition,
  );
}
