import { foldText } from '../../../domain/text';
import type { SampleBuilder } from './sampleBuilder';

/** Name, industry, domain and address. */
const ORGANIZATIONS = {
  northwind: [
    'Northwind Tools',
    'Manufacturing',
    'northwind',
    '2200 Harbor Way\nOakland, CA 94607',
  ],
  halden: ['Halden Marine', 'Shipping', 'halden', 'Pier 14\nSeattle, WA 98101'],
  brightwater: ['Brightwater', 'Utilities', 'brightwater', '18 Reservoir Road\nPortland, OR 97210'],
  kestrel: ['Kestrel Labs', 'Research', 'kestrel', '77 Innovation Drive\nPalo Alto, CA 94304'],
  atelier: ['Atelier Nord', 'Furniture', 'ateliernord', '412 Rue Saint-Paul\nMontréal, QC'],
  avila: ['Ávila Carpentry', 'Construction', 'avila', '903 Mission Street\nSanta Cruz, CA 95060'],
  fernhill: ['Fernhill School', 'Education', 'fernhill', '5 Orchard Lane\nSonoma, CA 95476'],
} as const;

/** First name, last name, job title, organization and keep-in-touch interval in days. */
const CONTACTS = {
  maya: ['Maya', 'Okafor', 'Head of purchasing', 'northwind', 30],
  erin: ['Erin', 'Costello', 'Finance', 'northwind', null],
  nora: ['Nora', 'Price', 'Workshop manager', 'northwind', null],
  jonas: ['Jonas', 'Albrecht', 'Fleet manager', 'halden', 30],
  soren: ['Søren', 'Olsen', 'Chief engineer', 'halden', null],
  ines: ['Ines', 'Ruiz', 'Procurement', 'halden', null],
  priya: ['Priya', 'Anand', 'Operations lead', 'brightwater', null],
  kofi: ['Kofi', 'Rowe', 'Site technician', 'brightwater', null],
  wei: ['Wei', 'Chen', 'Engineering', 'kestrel', null],
  deniz: ['Deniz', 'Özkan', 'Lab director', 'kestrel', null],
  elena: ['Elena', 'Rossi', 'Office manager', 'kestrel', null],
  chloe: ['Chloé', 'Bertrand', 'Buyer', 'atelier', 30],
  hugo: ['Hugo', 'Pereira', 'Founder', 'atelier', null],
  tomas: ['Tomás', 'Ávila', 'Owner', 'avila', 90],
  fiona: ['Fiona', 'O’Brien', 'Bursar', 'fernhill', null],
  sam: ['Sam', 'Brightman', null, null, null],
} as const;

export type CustomerKey = keyof typeof CONTACTS;

/** The link fields of each sample contact. */
export type Customers = Record<CustomerKey, { contactId: string; organizationId: string | null }>;

const KEY_ACCOUNTS = ['northwind', 'halden'];

/** Numbers from 555-0100 to 555-0199 are reserved for fiction. */
function buildPhoneNumber(index: number): string {
  return `(415) 555-01${index}`;
}

export function addCustomers({ addRecord }: SampleBuilder): Customers {
  addRecord('customField', {
    entityType: 'organization',
    key: 'employees',
    label: 'Employees',
    type: 'number',
  });
  addRecord('customField', {
    entityType: 'contact',
    key: 'newsletter',
    label: 'Newsletter',
    type: 'boolean',
  });

  const organizationIds = new Map<string, string>();
  Object.entries(ORGANIZATIONS).forEach(([key, [name, industry, domain, address]], index) => {
    const tags = KEY_ACCOUNTS.includes(key) ? ['Key account'] : [];
    const values = {
      name,
      industry,
      address,
      tags,
      website: `${domain}.example`,
      phone: buildPhoneNumber(10 + index),
      custom: { employees: 240 - index * 35 },
    };
    organizationIds.set(key, addRecord('organization', values));
  });

  const customers = Object.entries(CONTACTS).map(
    ([key, [firstName, lastName, title, organizationKey, followUpIntervalDays]], index) => {
      const organizationId = organizationIds.get(organizationKey ?? '') ?? null;
      const domain = organizationKey ? ORGANIZATIONS[organizationKey][2] : 'mail';
      const email = `${foldText(firstName)}@${domain}.example`;
      const tags = followUpIntervalDays ? ['Decision maker'] : [];
      const contactId = addRecord('contact', {
        firstName,
        lastName,
        title,
        organizationId,
        email,
        tags,
        followUpIntervalDays,
        phone: buildPhoneNumber(32 + index),
      });
      return [key, { contactId, organizationId }];
    },
  );
  return Object.fromEntries(customers);
}
