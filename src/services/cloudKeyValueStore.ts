/**
 * iCloud key-value storage: 1 MB and 1,024 keys in total, 64 bytes per key. Reads and writes are
 * local, and the system uploads them when it can.
 */
export interface CloudKeyValueStore {
  getValues(): Promise<Record<string, string>>;
  setValue(key: string, value: string): Promise<void>;
  /**
   * Reports changes that this device did not make. After an account switch, every value is the
   * new account's. Returns a function that removes `listener`.
   */
  addListener(listener: () => void): () => void;
}
