import type { SqlDriver } from '../../src/services/sqlDriver';

/** SQLite's WebAssembly build in a worker, with its files in the origin-private file system. */
export function createPreviewSqlDriver(): SqlDriver {
  const worker = new Worker('/sqliteWorker.mjs', { type: 'module' });
  let connectionCount = 0;

  function callWorker<Result>(operation: string, ...parameters: unknown[]): Promise<Result> {
    return new Promise((resolve, reject) => {
      const { port1, port2 } = new MessageChannel();
      port1.onmessage = ({ data }) => {
        port1.close();
        if ('errorMessage' in data) reject(new Error(data.errorMessage));
        else resolve(data.result);
      };
      worker.postMessage({ operation, parameters }, [port2]);
    });
  }

  return {
    async open(fileName) {
      const connectionId = (connectionCount += 1);
      await callWorker('open', connectionId, fileName);
      return {
        execute: (sql) => callWorker('execute', connectionId, sql),
        query: (sql, parameters) => callWorker('query', connectionId, sql, parameters),
        close: () => callWorker('close', connectionId),
      };
    },
  };
}
