import uniq from 'lodash/uniq';
import type { ContactCard } from '../../services/deviceContacts';
import { joinAddresses } from '../values/addresses';
import { formatLabeledValues, formatTags, isFaxLabel } from '../values/lists';
import type { Table } from './table';

const STANDARD_HEADERS = [
  ...['First name', 'Last name', 'Organization', 'Job title', 'Email', 'Other emails'],
  ...['Phone', 'Other phones', 'Address', 'Notes', 'Tags', 'ID'],
];

function buildStandardCells(card: ContactCard): string[] {
  const [email, ...otherEmails] = card.emails;
  const phone = card.phones.find(({ label }) => !isFaxLabel(label));
  return [
    card.firstName,
    card.lastName,
    card.company,
    card.jobTitle,
    email?.value ?? '',
    formatLabeledValues(otherEmails),
    phone?.value ?? '',
    formatLabeledValues(card.phones.filter((entry) => entry !== phone)),
    joinAddresses(card.addresses),
    card.notes,
    formatTags(card.tags),
    card.id,
  ];
}

function getDetailText(card: ContactCard, label: string): string {
  const values = card.details.filter((detail) => detail.label === label).map(({ value }) => value);
  return uniq(values).filter(Boolean).join(', ');
}

/** Lays `cards` out as a contact table, so that they take the same import path as a CSV file. */
export function buildCardTable(cards: readonly ContactCard[]): Table {
  const detailLabels = uniq(cards.flatMap((card) => card.details.map(({ label }) => label)));
  return {
    format: 'cards',
    headers: [...STANDARD_HEADERS, ...detailLabels],
    rows: cards.map((card, index) => ({
      rowNumber: index + 1,
      cells: [
        ...buildStandardCells(card),
        ...detailLabels.map((label) => getDetailText(card, label)),
      ].map((cell) => cell.trim()),
    })),
    ignoredRowCount: 0,
  };
}
