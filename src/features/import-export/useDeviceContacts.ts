import { useEffect, useState } from 'react';
import type { ContactCard, ContactsAccess, DeviceContacts } from '../../services/deviceContacts';
import { useServices } from '../../services/ServicesContext';

interface AddressBook {
  status: ContactsAccess | 'loading' | 'failed';
  cards: ContactCard[];
}

async function readAddressBook(deviceContacts: DeviceContacts): Promise<AddressBook> {
  const access = await deviceContacts.requestAccess();
  return { status: access, cards: access === 'denied' ? [] : await deviceContacts.listContacts() };
}

/** Asks for access and reads the device's contacts, again on each return from the system settings. */
export function useDeviceContacts() {
  const { deviceContacts, lifecycle } = useServices();
  const [attemptCount, setAttemptCount] = useState(0);
  const [addressBook, setAddressBook] = useState<AddressBook>({ status: 'loading', cards: [] });

  useEffect(() => {
    const refreshCards = () =>
      void readAddressBook(deviceContacts).then(setAddressBook, () =>
        setAddressBook({ status: 'failed', cards: [] }),
      );
    refreshCards();
    return lifecycle.subscribe((state) => state === 'foreground' && refreshCards());
  }, [deviceContacts, lifecycle, attemptCount]);

  return { ...addressBook, retry: () => setAttemptCount(attemptCount + 1) };
}
