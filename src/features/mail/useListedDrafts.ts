import { useDatabaseId } from '../../data/hooks/contexts';
import { useStoredValue } from '../../data/hooks/useStoredValue';
import type { LinkedRecord } from '../../data/links';
import { getContactName } from '../../domain/entities/contact';
import { getUnmatchedTokens } from '../../domain/searchHighlight';
import { tokenizeQuery } from '../../domain/searchTokens';
import { joinParts } from '../../domain/text';
import { useRecipients } from './draftRecipients';
import { STORED_MAIL_DRAFTS, type MailDraft } from './mailDrafts';

export interface ListedDraft {
  draft: MailDraft;
  /** Undefined when the draft has no recipient, or a deleted one. */
  contact: LinkedRecord<'contact'> | undefined;
}

/** Matches as logged emails do: by word prefix, in the text and the customer's names. */
function matchesSearch({ draft, contact }: ListedDraft, searchText: string): boolean {
  if (searchText.trim() === '') return true;
  const tokens = tokenizeQuery(searchText);
  const text = joinParts(
    draft.subject,
    draft.body,
    contact && getContactName(contact),
    contact?.links.organization?.name,
  );
  return tokens.length > 0 && getUnmatchedTokens(text, tokens).length === 0;
}

/** Returns the open database's drafts that match `searchText`, or undefined while they load. */
export function useListedDrafts(searchText: string): ListedDraft[] | undefined {
  const databaseId = useDatabaseId();
  const drafts = useStoredValue(STORED_MAIL_DRAFTS).filter(
    (draft) => draft.databaseId === databaseId,
  );
  const { data: recipients, error } = useRecipients(drafts);
  if (!recipients && !error) return undefined;
  return drafts
    .map((draft) => ({ draft, contact: recipients?.[draft.id]?.contact }))
    .filter((listedDraft) => matchesSearch(listedDraft, searchText));
}
