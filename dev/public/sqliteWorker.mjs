import initializeSqlite from './vendor/sqlite/index.mjs';

const LOCK_TIMEOUT_MS = 5000;
const POOL_CAPACITY = 24;

const databases = new Map();
let pool;

/** Only one worker can hold the files. After a reload, this waits for the previous one to end. */
function acquireFileLock() {
  return new Promise((resolve, reject) => {
    const holdLock = () => new Promise(() => resolve());
    navigator.locks
      .request('sqlite-files', { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) }, holdLock)
      .catch(reject);
  });
}

const operations = {
  async open(connectionId, fileName) {
    if (!pool) {
      const [sqlite] = await Promise.all([initializeSqlite(), acquireFileLock()]);
      pool = await sqlite.installOpfsSAHPoolVfs({ initialCapacity: POOL_CAPACITY });
    }
    const database = new pool.OpfsSAHPoolDb(`/${fileName}`);
    // This VFS has no shared memory, so WAL needs an exclusive lock.
    database.exec('PRAGMA locking_mode = EXCLUSIVE');
    databases.set(connectionId, database);
  },
  execute: (connectionId, sql) => void databases.get(connectionId).exec(sql),
  query: (connectionId, sql, parameters) =>
    databases.get(connectionId).selectObjects(sql, parameters.length > 0 ? parameters : undefined),
  close(connectionId) {
    databases.get(connectionId).close();
    databases.delete(connectionId);
  },
};

self.onmessage = async ({ data: { operation, parameters }, ports: [replyPort] }) => {
  try {
    replyPort.postMessage({ result: await operations[operation](...parameters) });
  } catch (error) {
    replyPort.postMessage({ errorMessage: error.message });
  }
};
