import type { Clock } from '../../src/services/clock';
import {
  CloudError,
  type ChangePage,
  type CloudErrorCode,
  type CloudRecord,
  type CloudSave,
  type CloudVersion,
  type ItemFailure,
  type ItemResults,
} from '../../src/services/cloudStore';

const MAX_REQUEST_ITEM_COUNT = 400;
const MAX_REQUEST_BYTES = 2_000_000;
const MAX_RECORD_BYTES = 1_000_000;

export interface CloudServerOptions {
  clock: Clock;
  /** Returns a number in [0, 1). With it, pages are short and shuffled, and failures vary. */
  getRandom?: () => number;
}

type ZoneError = 'zoneNotFound' | 'userDeletedZone' | 'encryptedDataReset';

function getInlineBytes(save: CloudSave): number {
  return save.isAsset ? 0 : new TextEncoder().encode(save.payload).length;
}

/** One account's private CloudKit database, in memory. Devices reach it through `FakeCloudStore`. */
export class FakeCloudServer {
  readonly userId: string;
  isQuotaFull = false;
  maxRequestItemCount = MAX_REQUEST_ITEM_COUNT;
  saveRequestCount = 0;
  /** Record ids whose saves fail, and the code that they fail with. */
  readonly saveErrors = new Map<string, CloudErrorCode>();
  /** Record ids whose downloads fail, and the code that they fail with. */
  readonly fetchErrors = new Map<string, CloudErrorCode>();
  /** In the order of their last save. A change tag is the sequence number of that save. */
  readonly records = new Map<string, CloudRecord>();

  private readonly options: CloudServerOptions;
  private readonly saveListeners = new Set<(sender: unknown, saved: CloudRecord[]) => void>();
  private zoneError: ZoneError | null = 'zoneNotFound';
  private hasSubscription = false;
  private lastSequence = 0;
  private tokenGeneration = 0;

  constructor(userId: string, options: CloudServerOptions) {
    this.userId = userId;
    this.options = options;
  }

  createZone(): void {
    if (this.zoneError === 'encryptedDataReset') throw new CloudError(this.zoneError);
    this.zoneError = null;
  }

  /** Removes the zone. `zoneError` is what requests fail with until it is created again. */
  deleteZone(zoneError: ZoneError = 'zoneNotFound'): void {
    this.zoneError = zoneError;
    this.hasSubscription = false;
    this.records.clear();
    this.expireTokens();
  }

  expireTokens(): void {
    this.tokenGeneration++;
  }

  createSubscription(): void {
    this.requireZone();
    this.hasSubscription = true;
  }

  /** Calls `listener` after each save while the subscription exists. */
  addSaveListener(listener: (sender: unknown, saved: CloudRecord[]) => void): () => void {
    this.saveListeners.add(listener);
    return () => this.saveListeners.delete(listener);
  }

  saveRecords(saves: readonly CloudSave[], sender?: unknown): ItemResults<CloudVersion> {
    this.saveRequestCount++;
    const requestBytes = saves.reduce((total, save) => total + getInlineBytes(save), 0);
    if (saves.length > this.maxRequestItemCount || requestBytes > MAX_REQUEST_BYTES)
      throw new CloudError('limitExceeded');

    const errorCodes = saves.map((save) => this.getSaveErrorCode(save));
    const failsTogether = errorCodes.some(Boolean) && this.isChosen(0.3);
    const saved: CloudRecord[] = [];
    const failures: ItemFailure[] = [];
    saves.forEach(({ id, payload }, index) => {
      const code = errorCodes[index] ?? (failsTogether ? 'batchRequestFailed' : null);
      if (code) failures.push({ id, error: new CloudError(code) });
      else saved.push(this.putRecord(id, payload));
    });
    if (this.hasSubscription && saved.length > 0)
      for (const listener of this.saveListeners) listener(sender, saved);
    return {
      items: saved.map(({ id, changeTag, modifiedAt }) => ({ id, changeTag, modifiedAt })),
      failures,
    };
  }

  /** Stores `payload` whatever the current change tag, as another release of the app might. */
  putRecord(id: string, payload: string): CloudRecord {
    const modifiedAt = this.options.clock.getNow().getTime();
    const record = { id, payload, changeTag: String(++this.lastSequence), modifiedAt };
    this.records.delete(id);
    this.records.set(id, record);
    return record;
  }

  fetchRecords(ids: readonly string[]): ItemResults<CloudRecord> {
    this.requireZone();
    if (ids.length > MAX_REQUEST_ITEM_COUNT) throw new CloudError('limitExceeded');
    const results: ItemResults<CloudRecord> = { items: [], failures: [] };
    for (const id of ids) {
      const record = this.records.get(id);
      const code = this.fetchErrors.get(id);
      if (record && !code) results.items.push(record);
      else results.failures.push({ id, error: new CloudError(code ?? 'unknownItem') });
    }
    return results;
  }

  fetchChanges(changeToken: string | null, limit: number): ChangePage {
    this.requireZone();
    const tokenPrefix = `${this.userId}/${this.tokenGeneration}/`;
    if (changeToken !== null && !changeToken.startsWith(tokenPrefix))
      throw new CloudError('changeTokenExpired');
    const afterSequence = Number(changeToken?.slice(tokenPrefix.length) ?? 0);
    const changes = [...this.records.values()].filter(
      (record) => Number(record.changeTag) > afterSequence,
    );
    const maxPageSize = Math.min(limit, MAX_REQUEST_ITEM_COUNT, changes.length);
    const pageSize = this.isChosen(0.3) ? Math.floor(this.getRandom() * maxPageSize) : maxPageSize;
    const page = changes.slice(0, pageSize);
    const shuffledIds = page
      .map((record) => ({ id: record.id, rank: this.getRandom() }))
      .sort((left, right) => left.rank - right.rank)
      .map(({ id }) => id);
    return {
      ...this.fetchRecords(shuffledIds),
      changeToken: tokenPrefix + (page.at(-1)?.changeTag ?? afterSequence),
      hasMore: pageSize < changes.length,
    };
  }

  private getSaveErrorCode(save: CloudSave): CloudErrorCode | null {
    const existing = this.records.get(save.id);
    const injectedCode = this.saveErrors.get(save.id);
    if (this.zoneError) return this.zoneError;
    if (injectedCode) return injectedCode;
    if (this.isQuotaFull) return 'quotaExceeded';
    if (getInlineBytes(save) > MAX_RECORD_BYTES) return 'limitExceeded';
    if (!existing) return save.changeTag === null ? null : 'unknownItem';
    if (save.changeTag === existing.changeTag) return null;
    const isRejectedInsert = save.changeTag === null && this.isChosen(0.5);
    return isRejectedInsert ? 'serverRejectedRequest' : 'serverRecordChanged';
  }

  private requireZone(): void {
    if (this.zoneError) throw new CloudError(this.zoneError);
  }

  /** Without `options.getRandom` it returns 1, which chooses no variation. */
  private getRandom(): number {
    return this.options.getRandom?.() ?? 1;
  }

  private isChosen(probability: number): boolean {
    return this.getRandom() < probability;
  }
}
