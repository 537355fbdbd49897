import type { Observable } from 'rxjs';
import { findExistingMatch } from '../../data/duplicates';
import { useLiveQuery } from '../../data/hooks/useLiveQuery';
import { attachLinks, type LinkedRecord } from '../../data/links';
import { observeRead } from '../../data/liveQueries';
import { getStoredRecords } from '../../data/readRecords';
import type { Store } from '../../data/store';
import { getMatchKeys } from '../../domain/duplicates';
import type { RecordOf } from '../../domain/records';
import type { MailDraft } from './mailDrafts';

/** The fields of a draft that select its recipient. */
type RecipientKey = Pick<MailDraft, 'id' | 'contactId' | 'address'>;

interface Recipient {
  contact: LinkedRecord<'contact'>;
  /** Undefined if `contact` has no email address. */
  address: string | undefined;
}

export function listAddresses(contact: RecordOf<'contact'> | null): string[] {
  const addresses = [
    contact?.email,
    ...(contact?.additionalEmails ?? []).map(({ value }) => value),
  ];
  return [...new Set(addresses.flatMap((address) => address ?? []))];
}

/** Returns `preferredAddress` while `contact` still has it, and otherwise their main one. */
function selectAddress(contact: RecordOf<'contact'>, preferredAddress: string | null) {
  const addresses = listAddresses(contact);
  return addresses.find((address) => address === preferredAddress) ?? addresses[0];
}

/** Returns the undeleted contact that has `address` of `deletedContact`, as after a merge. */
async function findAddressOwner(
  store: Store,
  deletedContact: RecordOf<'contact'>,
  address: string,
) {
  const { databaseId, id } = deletedContact;
  const keys = getMatchKeys({ ...deletedContact, email: address, additionalEmails: [] }).filter(
    ({ reason }) => reason === 'email',
  );
  const match = await findExistingMatch(store, { entityType: 'contact', databaseId, id }, keys);
  return match?.record as RecordOf<'contact'> | undefined;
}

/** Resolves on every read and leaves the draft unchanged, so undoing a merge restores its recipient. */
async function findRecipient(store: Store, key: RecipientKey): Promise<Recipient | null> {
  if (key.contactId === null) return null;
  const [storedContact] = await getStoredRecords(store, 'contact', [key.contactId]);
  if (!storedContact) return null;
  const address = selectAddress(storedContact, key.address);
  const currentContact =
    storedContact.deletedAt === null
      ? storedContact
      : address && (await findAddressOwner(store, storedContact, address));
  const [contact] = await attachLinks(store, 'contact', currentContact ? [currentContact] : []);
  return contact ? { contact, address } : null;
}

/** Emits the recipient of each of `keys`, by draft id. It is null for a missing or deleted contact. */
function observeRecipients(
  store: Store,
  keys: RecipientKey[],
): Observable<Record<string, Recipient | null>> {
  return observeRead(store, ['contact', 'organization'], async () => {
    const recipients: Record<string, Recipient | null> = {};
    for (const key of keys) recipients[key.id] = await findRecipient(store, key);
    return recipients;
  });
}

/** Subscribes to the recipients of `drafts`. Editing a subject or body starts no new query. */
export function useRecipients(drafts: MailDraft[]) {
  const keys = drafts.map(({ id, contactId, address }) => ({ id, contactId, address }));
  return useLiveQuery(observeRecipients, keys);
}
