import type { ContactsAccess, DeviceContacts } from '../../src/services/deviceContacts';
import type { Dialogs } from '../../src/services/dialogs';
import { createFakeDeviceContacts } from '../../test/fakes/deviceContacts';

const ACCESS_KEY = 'preview.contactsAccess';
const LIMITED_CARD_COUNT = 3;

const CARDS = [
  ['Amara', 'Nwosu', 'Larkfield Dental', 'Practice manager'],
  ['Bruno', 'Teixeira', 'Teixeira & Filhos', 'Owner'],
  ['Camille', 'Fournier', '', ''],
  ['Dmitri', 'Volkov', 'Northgate Freight', 'Dispatcher'],
  ['Hana', 'Kobayashi', 'Mizuno Optics', 'Buyer'],
  ['Isabel', 'Moreno-Castellanos de la Fuente', 'Cooperativa Agrícola del Valle Medio', 'Director'],
  ['Lars', 'Eriksen', 'Northgate Freight', 'Fleet manager'],
  ['Noor', 'Haddad', '', ''],
].map(([firstName = '', lastName = '', company = '', jobTitle = ''], index) => ({
  firstName,
  lastName,
  company,
  jobTitle,
  emails: [{ label: 'Work', value: `${firstName.toLowerCase()}@example.com` }],
  phones: [{ label: 'Mobile', value: `(415) 555-014${index}` }],
}));

/** An invented address book behind the system's permission prompt, which appears once. */
export function createPreviewDeviceContacts(dialogs: Dialogs): DeviceContacts {
  const addressBook = createFakeDeviceContacts();

  async function askForAccess(): Promise<ContactsAccess> {
    const choice = await dialogs.showAlert({
      title: '“Solo CRM” would like to access your contacts',
      actions: [
        { value: 'limited', label: 'Select Contacts' },
        { value: 'full', label: 'Share All Contacts' },
      ],
      cancelLabel: 'Don’t Allow',
    });
    return choice ?? 'denied';
  }

  return {
    async requestAccess() {
      const access =
        (localStorage.getItem(ACCESS_KEY) as ContactsAccess | null) ?? (await askForAccess());
      localStorage.setItem(ACCESS_KEY, access);
      addressBook.setAccess(access);
      addressBook.setCards(access === 'limited' ? CARDS.slice(0, LIMITED_CARD_COUNT) : CARDS);
      return access;
    },
    listContacts: addressBook.listContacts,
  };
}
