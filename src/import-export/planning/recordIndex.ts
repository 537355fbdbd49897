import { iterateRecords } from '../../data/readRecords';
import type { Reader } from '../../data/transaction';
import type { EntityType } from '../../domain/entityTypes';
import type { AnyRecord } from '../../domain/records';
import { yieldToEventLoop, type JobControl } from '../job';
import { isSamePersonName, removeHonorifics } from '../values/names';
import { getIdentity, haveConflict, isUuid, normalizeId, type Identity } from './identity';

/** A record of the target database, or one that the import will create. */
export interface IndexEntry extends Pick<Identity, 'name' | 'emails' | 'traits'> {
  id: string;
  organizationId: string | null;
  /** Normalized. */
  externalId: string | null;
  isNew: boolean;
  /** Set once a row stands for this record. A later row then needs an id or a unique key. */
  isClaimed: boolean;
}

interface Bucket {
  entries: IndexEntry[];
  /** Every entry before this index is claimed. */
  firstUnclaimedIndex: number;
}

/** Bounds the work per row when thousands of records share a key. */
const MAX_CANDIDATE_COUNT = 200;

/** Finds the records of one type by id, identity, name or email, in constant time. */
export class RecordIndex {
  private readonly entityType: EntityType;
  private readonly buckets = new Map<string, Bucket>();

  constructor(entityType: EntityType) {
    this.entityType = entityType;
  }

  private addToBucket(key: string, entry: IndexEntry): void {
    const bucket = this.buckets.get(key);
    if (!bucket) this.buckets.set(key, { entries: [entry], firstUnclaimedIndex: 0 });
    else if (bucket.entries.at(-1) !== entry) bucket.entries.push(entry);
  }

  private getEntries(key: string): IndexEntry[] {
    return this.buckets.get(key)?.entries.slice(0, MAX_CANDIDATE_COUNT) ?? [];
  }

  private getNameKey(name: string): string {
    return `name:${this.entityType === 'contact' ? removeHonorifics(name) : name}`;
  }

  hasName(entry: IndexEntry, name: string): boolean {
    return this.entityType === 'contact' ? isSamePersonName(entry.name, name) : entry.name === name;
  }

  private findUnclaimed(key: string, isCompatible: (entry: IndexEntry) => boolean) {
    const bucket = this.buckets.get(key);
    if (!bucket) return undefined;
    while (bucket.entries[bucket.firstUnclaimedIndex]?.isClaimed) bucket.firstUnclaimedIndex += 1;
    return bucket.entries
      .slice(bucket.firstUnclaimedIndex, bucket.firstUnclaimedIndex + MAX_CANDIDATE_COUNT)
      .find((entry) => !entry.isClaimed && isCompatible(entry));
  }

  addRecord(
    id: string,
    values: Record<string, unknown>,
    state: Pick<IndexEntry, 'isNew' | 'isClaimed'>,
  ): IndexEntry {
    const { name, emails, traits, uniqueKeys, storedKeys } = getIdentity(this.entityType, values);
    const externalId =
      typeof values.externalId === 'string' ? normalizeId(values.externalId) : null;
    const organizationId = (values.organizationId ?? null) as string | null;
    const entry = { id, name, emails, traits, externalId, organizationId, ...state };
    if (!state.isNew) this.addToBucket(`id:${id}`, entry);
    if (externalId) this.addToBucket(`id:${externalId}`, entry);
    // Nothing links to a history entry or a task.
    if (this.entityType !== 'history' && this.entityType !== 'task')
      this.addToBucket(this.getNameKey(name), entry);
    for (const email of emails) this.addToBucket(`email:${email}`, entry);
    for (const key of uniqueKeys) this.addToBucket(`unique:${key}`, entry);
    if (!state.isClaimed) for (const key of storedKeys) this.addToBucket(`key:${key}`, entry);
    return entry;
  }

  isEmpty(): boolean {
    return this.buckets.size === 0;
  }

  findByName(name: string): IndexEntry[] {
    const entries = this.getEntries(this.getNameKey(name));
    const exactEntries = entries.filter((entry) => entry.name === name);
    return exactEntries.length > 0
      ? exactEntries
      : entries.filter((entry) => this.hasName(entry, name));
  }

  findByEmail(email: string): IndexEntry[] {
    return this.getEntries(`email:${email}`);
  }

  findById(id: string): IndexEntry[] {
    return this.getEntries(`id:${normalizeId(id)}`);
  }

  /** An id that is not a UUID could come from another product, so the name or an email must agree. */
  matchId(id: string, { name, emails }: Pick<Identity, 'name' | 'emails'>): IndexEntry | undefined {
    const entries = this.findById(id);
    if (isUuid(id)) return entries.find((entry) => entry.id === id) ?? entries[0];
    return entries.find(
      (entry) => this.hasName(entry, name) || entry.emails.some((email) => emails.includes(email)),
    );
  }

  /** Returns the record that a row with no matching id stands for. `fileId` is the row's id, if any. */
  matchIdentity(identity: Identity, fileId: string | undefined): IndexEntry | undefined {
    // Two rows with two ids are two records, even if they share a unique key.
    const [repeatedEntry] =
      fileId === undefined
        ? identity.uniqueKeys.flatMap((key) => this.getEntries(`unique:${key}`))
        : [];
    return this.matchUnclaimed(identity, fileId) ?? repeatedEntry;
  }

  /** Like `matchIdentity`, but never returns a record that another row stands for. */
  matchUnclaimed(identity: Identity, fileId: string | undefined): IndexEntry | undefined {
    for (const key of identity.uniqueKeys) {
      const entry = this.findUnclaimed(`unique:${key}`, () => true);
      if (entry) return entry;
    }
    const hasOtherId = (entry: IndexEntry) =>
      fileId !== undefined && entry.externalId !== null && entry.externalId !== normalizeId(fileId);
    // A person or company can arrive from two products with two ids. Other records cannot.
    const ignoresIds = this.entityType === 'contact' || this.entityType === 'organization';
    const isCompatible = (entry: IndexEntry) =>
      !haveConflict(identity.traits, entry.traits) && (ignoresIds || !hasOtherId(entry));
    for (const key of identity.lookupKeys) {
      const entry = this.findUnclaimed(`key:${key}`, isCompatible);
      if (entry) return entry;
    }
    return undefined;
  }
}

export async function loadRecordIndex(
  reader: Reader,
  databaseId: string,
  entityType: EntityType,
  control: JobControl,
): Promise<RecordIndex> {
  const index = new RecordIndex(entityType);
  for await (const records of iterateRecords(reader, { entityType, databaseId })) {
    for (const record of records as AnyRecord[])
      index.addRecord(record.id, record, { isNew: false, isClaimed: false });
    await yieldToEventLoop(control);
  }
  return index;
}
