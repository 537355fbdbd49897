import { useState } from 'react';
import { useDatabaseId, useStore } from '../../data/hooks/contexts';
import { useLiveQuery } from '../../data/hooks/useLiveQuery';
import { attachLinks, type LinkedRecord } from '../../data/links';
import { getRecords } from '../../data/readRecords';
import { useServices } from '../../services/ServicesContext';
import { observeQuickTask, parseQuickTask, type QuickTask } from './parseQuickTask';

/** What the user set through the chips. It takes precedence over the text; null means "none". */
interface Overrides {
  contact?: LinkedRecord<'contact'> | null;
  dueAt?: string | null;
}

const EMPTY_TASK: QuickTask = { title: '', dueAt: null, contacts: [] };

function applyOverrides({ dueAt, contacts }: QuickTask, overrides: Overrides) {
  const [onlyContact = null] = contacts.length === 1 ? contacts : [];
  return { contact: onlyContact, dueAt, ...overrides };
}

/** Holds the typed text, and the contact and due date that it or the chips give. */
export function useQuickTask() {
  const store = useStore();
  const databaseId = useDatabaseId();
  const { regionCode } = useServices().locale;
  const [text, setText] = useState('');
  const [overrides, setOverrides] = useState<Overrides>({});
  const input = { databaseId, text, regionCode };
  const parsedTask = useLiveQuery(observeQuickTask, input).data ?? EMPTY_TASK;

  return {
    text,
    ...applyOverrides(parsedTask, overrides),
    matchingContacts: parsedTask.contacts,
    setText,
    setDueAt: (dueAt: string | null) => setOverrides((current) => ({ ...current, dueAt })),

    async setContactId(id: string | null) {
      const contacts = await getRecords(store, 'contact', databaseId, id ? [id] : []);
      const [contact = null] = await attachLinks(store, 'contact', contacts);
      setOverrides((current) => ({ ...current, contact }));
    },

    /** Parses again, because the result on screen can be one keystroke behind. */
    async getTaskValues() {
      const task = await parseQuickTask(store, input);
      const { contact, dueAt } = applyOverrides(task, overrides);
      return {
        // Clearing the date says that the phrase was not one, so the title keeps it.
        title: dueAt === null ? text.trim() : task.title,
        dueAt,
        contactId: contact?.id ?? null,
        organizationId: contact?.links.organization?.id ?? null,
      };
    },
  };
}
