import partition from 'lodash/partition';
import type {
  CloudSyncModule,
  NativeError,
  NativeItemResults,
  NativeResult,
} from '../../modules/cloud-sync';
import {
  CLOUD_ERROR_CODES,
  CloudError,
  type CloudStore,
  type ItemResults,
} from '../services/cloudStore';

/** CloudKit raises an Objective-C exception, which Swift cannot catch, for any other name. */
const RECORD_NAME_PATTERN = /^(?!_)[!-~]{1,255}$/;

function convertError(error: NativeError): CloudError {
  // Zone, token and account errors can arrive inside a partial failure.
  const cause = error.partialErrors?.find(({ code }) => code !== 'batchRequestFailed');
  if (cause) return convertError({ retryAfterSeconds: error.retryAfterSeconds, ...cause });
  const code = error.didResetEncryptedData
    ? 'encryptedDataReset'
    : CLOUD_ERROR_CODES.find((knownCode) => knownCode === error.code);
  return new CloudError(code ?? 'unknown', error.retryAfterSeconds);
}

async function unwrapResult<Value>(request: Promise<NativeResult<Value>>): Promise<Value> {
  const result = await request;
  if ('error' in result) throw convertError(result.error);
  return result.value;
}

function convertItemResults<Item>(
  { items, failures }: NativeItemResults<Item>,
  invalidIds: readonly string[] = [],
): ItemResults<Item> {
  return {
    items,
    failures: [
      ...failures.map(({ id, error }) => ({ id, error: convertError(error) })),
      ...invalidIds.map((id) => ({ id, error: new CloudError('invalidArguments') })),
    ],
  };
}

export function createDeviceCloudStore(nativeModule: CloudSyncModule): CloudStore {
  return {
    getUserId: () => unwrapResult(nativeModule.getUserId()),
    async createZone() {
      await unwrapResult(nativeModule.createZone());
    },
    async deleteZone() {
      await unwrapResult(nativeModule.deleteZone());
    },
    async createSubscription() {
      await unwrapResult(nativeModule.createSubscription());
    },
    async saveRecords(saves) {
      const [validSaves, invalidSaves] = partition(saves, ({ id }) => RECORD_NAME_PATTERN.test(id));
      return convertItemResults(
        await unwrapResult(nativeModule.saveRecords(validSaves)),
        invalidSaves.map(({ id }) => id),
      );
    },
    async fetchRecords(ids) {
      const [validIds, invalidIds] = partition(ids, (id) => RECORD_NAME_PATTERN.test(id));
      const results = await unwrapResult(nativeModule.fetchRecords(validIds));
      return convertItemResults(results, invalidIds);
    },
    async fetchChanges(changeToken, limit) {
      const page = await unwrapResult(nativeModule.fetchChanges(changeToken, limit));
      return { ...page, ...convertItemResults(page) };
    },
    addListener(listener) {
      const subscriptions = [
        nativeModule.addListener('onRemoteChange', () => listener('remoteChange')),
        nativeModule.addListener('onAccountChange', () => listener('accountChange')),
      ];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
