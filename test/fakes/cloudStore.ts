import { systemClock, type Clock } from '../../src/services/clock';
import { CloudError, type CloudEvent, type CloudStore } from '../../src/services/cloudStore';
import { FakeCloudServer } from './cloudServer';

export type RequestName = Exclude<keyof CloudStore, 'getUserId' | 'addListener'>;

/** Wraps each request. `send` delivers it, so an interceptor can fail, delay or lose either half. */
export type RequestInterceptor = <Result>(name: RequestName, send: () => Result) => Promise<Result>;

type UnavailableAccount =
  'notAuthenticated' | 'managedAccountRestricted' | 'accountTemporarilyUnavailable';

export interface FakeCloudStore extends CloudStore {
  /** The database of the account that signed in last. */
  server: FakeCloudServer;
  interceptor: RequestInterceptor | null;
  signIn(): void;
  /** Signs in to a new account, whose database is empty. */
  switchAccount(userId: string): void;
  signOut(code?: UnavailableAccount): void;
  /** Makes the next request called `name` fail before it reaches the server. */
  failNextRequest(name: RequestName, error: CloudError): void;
  /** Lets the server perform the next request called `name`, and loses its response. */
  loseNextResponse(name: RequestName): void;
}

export interface FakeCloudStoreOptions {
  /** Devices that share a server share an iCloud account. Defaults to a new one. */
  server?: FakeCloudServer;
  /** The clock of the servers that this store creates. */
  clock?: Clock;
  isOnline?: () => boolean;
}

/** One device's connection to an in-memory CloudKit. It starts signed in. */
export function createFakeCloudStore({
  clock = systemClock,
  server = new FakeCloudServer('user-1', { clock }),
  isOnline = () => true,
}: FakeCloudStoreOptions = {}): FakeCloudStore {
  const listeners = new Set<(event: CloudEvent) => void>();
  let accountError: UnavailableAccount | null = null;
  let removeSaveListener: (() => void) | undefined;

  function emitEvent(event: CloudEvent) {
    for (const listener of listeners) listener(event);
  }

  function listenToServer() {
    removeSaveListener?.();
    removeSaveListener = cloudStore.server.addSaveListener((sender) => {
      if (sender !== cloudStore && isOnline() && !accountError) emitEvent('remoteChange');
    });
  }

  async function sendRequest<Result>(name: RequestName, send: () => Result): Promise<Result> {
    if (accountError) throw new CloudError(accountError);
    if (!isOnline()) throw new CloudError('networkUnavailable');
    return cloudStore.interceptor ? cloudStore.interceptor(name, send) : send();
  }

  function interceptOnce(expectedName: RequestName, fail: (send: () => unknown) => never) {
    cloudStore.interceptor = async (name, send) => {
      if (name !== expectedName) return send();
      cloudStore.interceptor = null;
      return fail(send);
    };
  }

  const cloudStore: FakeCloudStore = {
    server,
    interceptor: null,
    async getUserId() {
      if (accountError) throw new CloudError(accountError);
      return cloudStore.server.userId;
    },
    createZone: () => sendRequest('createZone', () => cloudStore.server.createZone()),
    deleteZone: () => sendRequest('deleteZone', () => cloudStore.server.deleteZone()),
    createSubscription: () =>
      sendRequest('createSubscription', () => cloudStore.server.createSubscription()),
    saveRecords: (saves) =>
      sendRequest('saveRecords', () => cloudStore.server.saveRecords(saves, cloudStore)),
    fetchRecords: (ids) => sendRequest('fetchRecords', () => cloudStore.server.fetchRecords(ids)),
    fetchChanges: (changeToken, limit) =>
      sendRequest('fetchChanges', () => cloudStore.server.fetchChanges(changeToken, limit)),
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    switchAccount(userId) {
      cloudStore.server = new FakeCloudServer(userId, { clock });
      cloudStore.signIn();
    },
    signIn() {
      accountError = null;
      listenToServer();
      emitEvent('accountChange');
    },
    signOut(code = 'notAuthenticated') {
      accountError = code;
      emitEvent('accountChange');
    },
    failNextRequest: (name, error) =>
      interceptOnce(name, () => {
        throw error;
      }),
    loseNextResponse: (name) =>
      interceptOnce(name, (send) => {
        send();
        throw new CloudError('serverResponseLost');
      }),
  };
  listenToServer();
  return cloudStore;
}
