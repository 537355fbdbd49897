import type { Feature } from '../../routes/screens';
import { ContactDetailScreen } from './ContactDetailScreen';
import { ContactFormScreen } from './ContactFormScreen';
import { ContactListScreen } from './ContactListScreen';

export const contactsFeature: Feature = {
  screens: { ContactList: ContactListScreen, ContactDetail: ContactDetailScreen },
  sheets: { ContactForm: ContactFormScreen },
};
