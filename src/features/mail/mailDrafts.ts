import { z } from 'zod';
import { getStoredValue, setStoredValue, type StoredValue } from '../../data/storedValue';
import type { KeyValueStore } from '../../services/keyValueStore';

const mailDraftSchema = z.object({
  id: z.string(),
  databaseId: z.string(),
  contactId: z.string().nullable(),
  /** The chosen one of the contact's addresses. Null selects the main one. */
  address: z.string().nullable(),
  subject: z.string(),
  body: z.string(),
  updatedAt: z.string(),
});

export type MailDraft = z.output<typeof mailDraftSchema>;

/** The drafts of every database, most recently edited first. They do not sync. */
export const STORED_MAIL_DRAFTS: StoredValue<MailDraft[]> = {
  key: 'mailDrafts',
  schema: z.array(mailDraftSchema),
  defaultValue: [],
};

export function hasContent({ subject, body }: MailDraft): boolean {
  return `${subject}${body}`.trim() !== '';
}

export function getMailDrafts(keyValueStore: KeyValueStore): MailDraft[] {
  return getStoredValue(keyValueStore, STORED_MAIL_DRAFTS);
}

/** Stores `draft`, or removes it if it has no content. Throws if the device is out of space. */
export function saveMailDraft(keyValueStore: KeyValueStore, draft: MailDraft): void {
  const otherDrafts = getMailDrafts(keyValueStore).filter(({ id }) => id !== draft.id);
  const drafts = hasContent(draft) ? [draft, ...otherDrafts] : otherDrafts;
  setStoredValue(keyValueStore, STORED_MAIL_DRAFTS, drafts);
}

export function removeMailDraft(keyValueStore: KeyValueStore, id: string): void {
  const drafts = getMailDrafts(keyValueStore).filter((draft) => draft.id !== id);
  setStoredValue(keyValueStore, STORED_MAIL_DRAFTS, drafts);
}

/** Removes `contactId` and its address from every draft. The subject and body stay. */
export function clearMailRecipient(keyValueStore: KeyValueStore, contactId: string): void {
  const drafts = getMailDrafts(keyValueStore).map((draft) =>
    draft.contactId === contactId ? { ...draft, contactId: null, address: null } : draft,
  );
  setStoredValue(keyValueStore, STORED_MAIL_DRAFTS, drafts);
}
