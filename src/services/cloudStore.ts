/** The `CKError.Code` cases that sync distinguishes, and three conditions that have no case. */
export const CLOUD_ERROR_CODES = [
  'networkUnavailable',
  'networkFailure',
  'serviceUnavailable',
  'requestRateLimited',
  'zoneBusy',
  'serverResponseLost',
  'serverRecordChanged',
  'serverRejectedRequest',
  'limitExceeded',
  'batchRequestFailed',
  'unknownItem',
  'changeTokenExpired',
  'quotaExceeded',
  'zoneNotFound',
  'userDeletedZone',
  'notAuthenticated',
  'accountTemporarilyUnavailable',
  'managedAccountRestricted',
  'badContainer',
  'missingEntitlement',
  'permissionFailure',
  'invalidArguments',
  /** `zoneNotFound` with `CKErrorUserDidResetEncryptedDataKey`. */
  'encryptedDataReset',
  'timeout',
  'unknown',
] as const;

export type CloudErrorCode = (typeof CLOUD_ERROR_CODES)[number];

export class CloudError extends Error {
  readonly code: CloudErrorCode;
  readonly retryAfterSeconds: number | null;

  constructor(code: CloudErrorCode, retryAfterSeconds: number | null = null) {
    super(`The cloud request failed with code ${code}`);
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export interface CloudVersion {
  id: string;
  /** Opaque. A save succeeds only with the tag of the cloud's current version. */
  changeTag: string;
  /** Epoch milliseconds of the last save, by the cloud's clock. */
  modifiedAt: number;
}

export interface CloudRecord extends CloudVersion {
  payload: string;
}

export interface CloudSave {
  id: string;
  payload: string;
  /** Null for a record that the cloud does not hold. */
  changeTag: string | null;
  /** An asset does not count towards the size limits of a record or a request. */
  isAsset: boolean;
}

export interface ItemFailure {
  id: string;
  error: CloudError;
}

/** A request that resolves can still have failed for some of its items. */
export interface ItemResults<Item> {
  items: Item[];
  failures: ItemFailure[];
}

export interface ChangePage extends ItemResults<CloudRecord> {
  changeToken: string;
  /** A page can be short, or empty, and still be followed by another. */
  hasMore: boolean;
}

export type CloudEvent = 'remoteChange' | 'accountChange';

/** One zone of the user's private CloudKit database. Every method rejects with a `CloudError`. */
export interface CloudStore {
  /** Returns the record name of the signed-in user. Rejects if the account is not available. */
  getUserId(): Promise<string>;
  /** Succeeds if the zone exists. */
  createZone(): Promise<void>;
  deleteZone(): Promise<void>;
  /** Asks the cloud to send `remoteChange` events. Succeeds if the subscription exists. */
  createSubscription(): Promise<void>;
  saveRecords(saves: readonly CloudSave[]): Promise<ItemResults<CloudVersion>>;
  fetchRecords(ids: readonly string[]): Promise<ItemResults<CloudRecord>>;
  /** Returns changes since `changeToken` in no defined order, this device's own included. */
  fetchChanges(changeToken: string | null, limit: number): Promise<ChangePage>;
  /** Returns a function that removes `listener`. */
  addListener(listener: (event: CloudEvent) => void): () => void;
}
