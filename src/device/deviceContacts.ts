import {
  Contact,
  ContactField,
  ContactsSortOrder,
  requestPermissionsAsync,
  type ContactDate,
  type PartialContactDetails,
} from 'expo-contacts';
import upperFirst from 'lodash/upperFirst';
import { formatAddress } from '../domain/addresses';
import {
  unwrapAppleLabel,
  type ContactCard,
  type DeviceContacts,
  type LabeledValue,
} from '../services/deviceContacts';

/** The note field is absent, because reading it needs an entitlement from Apple. */
const FIELDS = [
  ContactField.GIVEN_NAME,
  ContactField.MIDDLE_NAME,
  ContactField.FAMILY_NAME,
  ContactField.COMPANY,
  ContactField.DEPARTMENT,
  ContactField.JOB_TITLE,
  ContactField.BIRTHDAY,
  ContactField.EMAILS,
  ContactField.PHONES,
  ContactField.ADDRESSES,
  ContactField.URL_ADDRESSES,
] as const;

function listEntries<Entry extends { label?: string }>(
  entries: Entry[],
  getValue: (entry: Entry) => string | undefined,
): LabeledValue[] {
  return entries
    .map((entry) => ({
      label: upperFirst(unwrapAppleLabel(entry.label ?? '')),
      value: getValue(entry) ?? '',
    }))
    .filter(({ value }) => value);
}

function formatBirthday({ year, month, day }: ContactDate): string {
  return [year ?? '-', ...[month, day].map((part) => String(part).padStart(2, '0'))].join('-');
}

function convertToCard(contact: PartialContactDetails<typeof FIELDS>): ContactCard {
  return {
    id: contact.id,
    firstName: contact.givenName ?? '',
    lastName: contact.familyName ?? '',
    company: contact.company ?? '',
    jobTitle: contact.jobTitle ?? '',
    emails: listEntries(contact.emails, ({ address }) => address),
    phones: listEntries(contact.phones, ({ number }) => number),
    addresses: listEntries(contact.addresses, (address) =>
      formatAddress({
        ...address,
        region: address.state ?? address.region,
        postalCode: address.postcode,
      }),
    ),
    notes: '',
    tags: [],
    details: [
      { label: 'Middle name', value: contact.middleName ?? '' },
      { label: 'Department', value: contact.department ?? '' },
      { label: 'Birthday', value: contact.birthday ? formatBirthday(contact.birthday) : '' },
      ...contact.urlAddresses.map(({ url = '' }) => ({ label: 'Website', value: url })),
    ].filter(({ value }) => value),
  };
}

export const deviceContacts: DeviceContacts = {
  async requestAccess() {
    const { granted, accessPrivileges } = await requestPermissionsAsync();
    if (!granted) return 'denied';
    return accessPrivileges === 'limited' ? 'limited' : 'full';
  },
  async listContacts() {
    const contacts = await Contact.getAllDetails(FIELDS, {
      sortOrder: ContactsSortOrder.UserDefault,
    });
    return contacts.map(convertToCard);
  },
};
