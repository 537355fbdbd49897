import {
  CloudError,
  type CloudErrorCode,
  type CloudStore,
  type ItemResults,
} from '../services/cloudStore';

/** CloudKit can hold a request indefinitely while the device is offline. */
export const REQUEST_TIMEOUT_MILLISECONDS = 120_000;

/** The codes that concern the account or the zone, even when they are reported for one item. */
const ZONE_WIDE_CODES: CloudErrorCode[] = [
  'zoneNotFound',
  'userDeletedZone',
  'encryptedDataReset',
  'notAuthenticated',
  'accountTemporarilyUnavailable',
  'managedAccountRestricted',
];

/** The requests of one cycle, all to one account. */
export type CloudSession = Omit<CloudStore, 'getUserId' | 'addListener'>;

export class AccountChangedError extends Error {
  constructor() {
    super('The iCloud account changed during the sync cycle');
  }
}

export async function awaitWithTimeout<Result>(request: Promise<Result>): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => reject(new CloudError('timeout')), REQUEST_TIMEOUT_MILLISECONDS);
  });
  try {
    return await Promise.race([request, timeout]);
  } finally {
    clearTimeout(timer);
  }
}

function throwZoneWideFailure<Results extends ItemResults<unknown>>(results: Results): Results {
  const failure = results.failures.find(({ error }) => ZONE_WIDE_CODES.includes(error.code));
  if (failure) throw failure.error;
  return results;
}

/** Returns `cloudStore` with a timeout, and a check of `userId` before each request. */
export function createCloudSession(cloudStore: CloudStore, userId: string): CloudSession {
  async function sendRequest<Result>(request: () => Promise<Result>): Promise<Result> {
    if ((await awaitWithTimeout(cloudStore.getUserId())) !== userId)
      throw new AccountChangedError();
    return awaitWithTimeout(request());
  }
  return {
    createZone: () => sendRequest(() => cloudStore.createZone()),
    deleteZone: () => sendRequest(() => cloudStore.deleteZone()),
    createSubscription: () => sendRequest(() => cloudStore.createSubscription()),
    saveRecords: (saves) =>
      sendRequest(() => cloudStore.saveRecords(saves)).then(throwZoneWideFailure),
    fetchRecords: (ids) =>
      sendRequest(() => cloudStore.fetchRecords(ids)).then(throwZoneWideFailure),
    fetchChanges: (changeToken, limit) =>
      sendRequest(() => cloudStore.fetchChanges(changeToken, limit)).then(throwZoneWideFailure),
  };
}
