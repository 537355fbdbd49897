import sortBy from 'lodash/sortBy';
import upperFirst from 'lodash/upperFirst';
import { formatAddress } from '../../domain/addresses';
import {
  unwrapAppleLabel,
  type ContactCard,
  type LabeledValue,
} from '../../services/deviceContacts';
import { ImportFileError } from '../errors';
import { iterateBatches, type JobControl } from '../job';
import { checkRowCount } from '../limits';
import { formatLabeledValues } from '../values/lists';
import { splitFullName, splitMailbox, type PersonName } from '../values/names';
import { parseProperty, unfoldLines, type VCardProperty } from './vCardProperties';

/** Properties that become a column of their own. */
const DETAIL_LABELS = new Map([
  ['nickname', 'Nickname'],
  ['bday', 'Birthday'],
  ['anniversary', 'Anniversary'],
  ['url', 'Website'],
  ['role', 'Profession'],
]);
/** Properties that have a field, or that hold only data for the exporting program. */
const NOT_FOR_NOTES =
  /^(n|fn|org|title|email|tel|adr|label|note|categories|uid|version|prodid|rev|photo|logo|sound|key|kind|class|source|fburl|sort-string|x-ab(label|adr|uid|showas)|x-(ms|fc|fcencoded|apple|image(type|hash)|addressing|addressbookserver|shared|etag|id|irmc|android|evolution)(-.*)?|vnd-.*)$/;
/** Google Contacts and macOS put every card in these. */
const DEFAULT_GROUPS = ['myContacts', 'card'];
const UNINFORMATIVE_TYPES = ['internet', 'voice', 'postal', 'parcel', 'dom', 'intl'];

function getLabel(property: VCardProperty, properties: VCardProperty[]): string {
  const appleLabel = properties.find(
    ({ name, group }) => name === 'x-ablabel' && group !== '' && group === property.group,
  );
  if (appleLabel) return unwrapAppleLabel(appleLabel.values.join(' '));
  return property.types
    .filter((type) => !UNINFORMATIVE_TYPES.includes(type))
    .map((type) => upperFirst(type === 'cell' ? 'mobile' : type.replace(/^x-/, '')))
    .join(' ');
}

function formatValue({ name, values }: VCardProperty): string {
  if (name === 'adr') {
    const [postOfficeBox, extension, streetLine, city, region, postalCode, country] = values;
    const street = [streetLine, extension, postOfficeBox].filter(Boolean).join('\n');
    return formatAddress({ street, city, region, postalCode, country });
  }
  const text = values.filter(Boolean).join(', ');
  if (name === 'tel' || name === 'email')
    return text.replace(/^(tel|mailto):/i, '').replace(';ext=', ' ext. ');
  // Apple writes the year 1604 for a date without a year.
  return name === 'bday' ? text.replace(/^1604-/, '--') : text;
}

function getPersonName(nameParts: string[], fullName: string, company: string): PersonName {
  const [lastName = '', firstName = ''] = nameParts;
  const isCompanyCard = company !== '' && `${firstName} ${lastName}`.trim() === company;
  if (isCompanyCard) return { firstName: '', lastName: '' };
  if (firstName || lastName) return { firstName, lastName };
  // Without a name, address books fill FN with the company, email address or phone number.
  const isName = fullName !== company && !splitMailbox(fullName).email && /\p{L}/u.test(fullName);
  return splitFullName(isName ? fullName : '');
}

function buildCard(properties: VCardProperty[]): ContactCard {
  const findAll = (name: string) => properties.filter((property) => property.name === name);
  const getValues = (name: string) => findAll(name)[0]?.values ?? [];
  const getEntries = (name: string): LabeledValue[] =>
    sortBy(findAll(name), (property) => !property.isPreferred)
      .map((property) => ({ label: getLabel(property, properties), value: formatValue(property) }))
      .filter(({ value }) => value);

  const [company = '', ...departments] = getValues('org');
  const [, , middleName = '', prefix = '', suffix = ''] = getValues('n');
  const addresses = getEntries('adr');
  const otherProperties = [
    ...findAll('org').slice(1),
    ...findAll('title').slice(1),
    ...properties.filter(({ name }) => !NOT_FOR_NOTES.test(name) && !DETAIL_LABELS.has(name)),
  ];
  const otherEntries = otherProperties.map((property) => ({
    label: getLabel(property, properties) || upperFirst(property.name.replace(/^x-(ab)?/, '')),
    value: formatValue(property),
  }));
  return {
    id: getValues('uid')
      .join('')
      .replace(/^urn:uuid:/i, ''),
    ...getPersonName(getValues('n'), getValues('fn').join(' '), company),
    company,
    jobTitle: getValues('title').join(' '),
    emails: getEntries('email'),
    phones: getEntries('tel'),
    addresses: addresses.length > 0 ? addresses : getEntries('label'),
    notes: [
      ...findAll('note').map(formatValue),
      formatLabeledValues(otherEntries.filter(({ value }) => value)),
    ]
      .filter(Boolean)
      .join('\n'),
    tags: findAll('categories').flatMap(({ values }) =>
      values.filter((tag) => tag && !DEFAULT_GROUPS.includes(tag)),
    ),
    details: [
      { label: 'Middle name', value: middleName },
      { label: 'Name prefix', value: prefix },
      { label: 'Name suffix', value: suffix },
      { label: 'Department', value: departments.filter(Boolean).join(', ') },
      ...[...DETAIL_LABELS].flatMap(([name, label]) =>
        getEntries(name).map(({ value }) => ({ label, value })),
      ),
    ],
  };
}

function splitCards(text: string): string[] {
  const [, ...cardTexts] = text.split(/^\uFEFF?begin:vcard[ \t]*$/im);
  checkRowCount(cardTexts.length);
  if (!/^end:vcard/im.test(cardTexts.at(-1) ?? ''))
    throw new ImportFileError('This vCard file ends in the middle of a card. Export it again.');
  return cardTexts;
}

/** Reads vCard 2.1, 3.0 and 4.0. `text` has `\n` line endings. */
export async function readVCard(text: string, control: JobControl = {}): Promise<ContactCard[]> {
  const cards: ContactCard[] = [];
  for await (const cardTexts of iterateBatches(splitCards(text), control)) {
    for (const cardText of cardTexts) {
      const lines = unfoldLines(cardText).filter((line) => !/^end:/i.test(line));
      const properties = lines.flatMap((line) => parseProperty(line) ?? []);
      const isGroup = properties.some(
        ({ name, values }) => /kind$/.test(name) && values[0] === 'group',
      );
      if (!isGroup) cards.push(buildCard(properties));
    }
  }
  return cards;
}
