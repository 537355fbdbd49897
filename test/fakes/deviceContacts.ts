import type {
  ContactCard,
  ContactsAccess,
  DeviceContacts,
} from '../../src/services/deviceContacts';

export interface FakeDeviceContacts extends DeviceContacts {
  setAccess(access: ContactsAccess): void;
  setCards(cards: Partial<ContactCard>[]): void;
}

const EMPTY_CARD: Omit<ContactCard, 'id'> = {
  firstName: '',
  lastName: '',
  company: '',
  jobTitle: '',
  emails: [],
  phones: [],
  addresses: [],
  notes: '',
  tags: [],
  details: [],
};

export function createFakeDeviceContacts(
  initialCards: Partial<ContactCard>[] = [],
): FakeDeviceContacts {
  let access: ContactsAccess = 'full';
  let cards = initialCards;
  return {
    setAccess: (newAccess) => {
      access = newAccess;
    },
    setCards: (newCards) => {
      cards = newCards;
    },
    requestAccess: async () => access,
    async listContacts() {
      if (access === 'denied') throw new Error('Missing contacts permission');
      return cards.map((card, index) => ({ ...EMPTY_CARD, id: `card-${index}`, ...card }));
    },
  };
}
