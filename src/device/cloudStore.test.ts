import { readFileSync } from 'node:fs';
import path from 'node:path';
import { CLOUD_ERROR_CODES, CloudError } from '../services/cloudStore';
import { createDeviceCloudStore } from './cloudStore';

function rejectFetchWith(error) {
  return createDeviceCloudStore({ fetchChanges: async () => ({ error }) }).fetchChanges(null, 200);
}

test('an error keeps its code and retryAfterSeconds', async () => {
  await expect(
    rejectFetchWith({ code: 'requestRateLimited', retryAfterSeconds: 12 }),
  ).rejects.toMatchObject({ code: 'requestRateLimited', retryAfterSeconds: 12 });
});

test('a partial failure is reported as its cause', async () => {
  const partialErrors = [{ code: 'batchRequestFailed' }, { code: 'userDeletedZone' }];

  await expect(rejectFetchWith({ code: 'partialFailure', partialErrors })).rejects.toMatchObject({
    code: 'userDeletedZone',
  });
});

test('zoneNotFound after a keychain reset is encryptedDataReset', async () => {
  await expect(
    rejectFetchWith({ code: 'zoneNotFound', didResetEncryptedData: true }),
  ).rejects.toMatchObject({ code: 'encryptedDataReset' });
});

test('an unrecognized code is unknown', async () => {
  await expect(rejectFetchWith({ code: 'partialFailure' })).rejects.toMatchObject({
    code: 'unknown',
  });
});

test("a page's failed items become CloudErrors", async () => {
  const failures = [{ id: 'a', error: { code: 'networkFailure' } }];
  const cloudStore = createDeviceCloudStore({
    fetchChanges: async () => ({ value: { items: [], failures, changeToken: 't', hasMore: true } }),
  });

  expect(await cloudStore.fetchChanges(null, 200)).toEqual({
    items: [],
    failures: [{ id: 'a', error: new CloudError('networkFailure') }],
    changeToken: 't',
    hasMore: true,
  });
});

test.each(['', '_reserved', 'søren', 'x'.repeat(256)])(
  'the invalid record name %j fails without reaching CloudKit',
  async (id) => {
    const saveRecords = jest.fn(async () => ({ value: { items: [], failures: [] } }));

    const { failures } = await createDeviceCloudStore({ saveRecords }).saveRecords([{ id }]);

    expect(saveRecords).toHaveBeenCalledWith([]);
    expect(failures).toMatchObject([{ id, error: { code: 'invalidArguments' } }]);
  },
);

test('native events reach the listener', () => {
  const nativeListeners = {};
  const listener = jest.fn();
  createDeviceCloudStore({
    addListener: (name, nativeListener) => (nativeListeners[name] = nativeListener),
  }).addListener(listener);

  nativeListeners.onRemoteChange();
  nativeListeners.onAccountChange();

  expect(listener.mock.calls).toEqual([['remoteChange'], ['accountChange']]);
});

test('the Swift module names every CloudKit code that sync distinguishes', () => {
  const swiftPath = path.join(__dirname, '../../modules/cloud-sync/ios/ResultCoding.swift');
  const source = readFileSync(swiftPath, 'utf8');

  const unnamedCodes = CLOUD_ERROR_CODES.filter((code) => !source.includes(`.${code}: "${code}"`));

  expect(unnamedCodes).toEqual(['encryptedDataReset', 'timeout', 'unknown']);
});
