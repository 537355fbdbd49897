import type { EntityType } from '../../domain/entityTypes';
import { getUntypedDefinition } from '../../domain/records';
import { foldText } from '../../domain/text';
import type { LabeledValue } from '../../services/deviceContacts';

/** What tells one record from another when there is no id. */
export interface Identity {
  name: string;
  emails: string[];
  /** Records that share one of these are the same, even when they are two rows of one file. */
  uniqueKeys: string[];
  /** The keys under which other rows find this record. */
  storedKeys: string[];
  /** The keys by which this row looks for a record, strongest first. */
  lookupKeys: string[];
  /** Two records differ if both have values for a trait and share none. */
  traits: string[][];
}

type Values = Record<string, unknown>;

/** The field that distinguishes records with the same name and owner. */
const DISCRIMINATOR_FIELDS: Partial<Record<EntityType, string>> = {
  history: 'occurredAt',
  task: 'dueAt',
  opportunity: 'closeDate',
  case: 'openedAt',
  asset: 'serial',
  note: 'createdAt',
};
/** The last digits of a phone number are the same with and without its country code. */
const PHONE_SUFFIX_LENGTH = 9;
const TRAIT_TEXT_LENGTH = 200;
const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

export function isUuid(id: string): boolean {
  return UUID_PATTERN.test(id);
}

/** Returns one spelling for ids that a product writes in two: Zoho's prefix, Salesforce's checksum. */
export function normalizeId(id: string): string {
  if (/^[05]\d\d(?=.*[A-Za-z])[0-9A-Za-z]{12}[A-Z0-5]{3}$/.test(id)) return id.slice(0, 15);
  return id.replace(/^zcrm_/, '');
}

export function normalizeName(name: string): string {
  return foldText(name).replace(/\s+/g, ' ').replace(/[’‘]/g, "'").trim();
}

function listTexts(value: unknown): string[] {
  return typeof value === 'string' && value
    ? [normalizeName(value.slice(0, TRAIT_TEXT_LENGTH))]
    : [];
}

function listEntryValues(primaryValue: unknown, entries: unknown): string[] {
  const otherValues = ((entries ?? []) as LabeledValue[]).map(({ value }) => value);
  return [primaryValue, ...otherValues].flatMap(listTexts);
}

function getContactIdentity(name: string, values: Values): Identity {
  const emails = listEntryValues(values.email, values.additionalEmails);
  const phones = listEntryValues(values.phone, values.additionalPhones).map(
    (phone) => phone.replace(/\D/g, '').slice(-PHONE_SUFFIX_LENGTH) || phone,
  );
  const keys = [...phones, ...listTexts(values.organizationId)].map(
    (detail) => `${name}|${detail}`,
  );
  const hasOnlyName = keys.length === 0 && emails.length === 0;
  return {
    name,
    emails,
    uniqueKeys: emails.map((email) => `${name}|${email}`),
    // A shared name is not enough, unless the stored contact has nothing but that name.
    storedKeys: hasOnlyName ? [name] : keys,
    lookupKeys: [...keys, name],
    traits: [emails, phones, listTexts(values.address)],
  };
}

function getOrganizationIdentity(name: string, values: Values): Identity {
  const hosts = listTexts(values.website).map((url) =>
    url.replace(/^(https?:\/\/)?(www\.)?|\/.*$/g, ''),
  );
  const addresses = listTexts(values.address);
  return {
    name,
    emails: [],
    uniqueKeys: [[name, ...hosts, ...listTexts(values.phone), ...addresses].join('|')],
    storedKeys: [name],
    lookupKeys: [name],
    traits: [hosts, addresses],
  };
}

function getOwnedIdentity(entityType: EntityType, name: string, values: Values): Identity {
  const ownerIds = [
    values.contactId,
    values.organizationId,
    values.parentId,
    values.folderId,
  ].flatMap(listTexts);
  const ownerKeys = (ownerIds.length > 0 ? ownerIds : ['']).map((ownerId) => `${name}|${ownerId}`);
  const discriminators = listTexts(values[DISCRIMINATOR_FIELDS[entityType] ?? '']);
  const preciseKeys = discriminators.flatMap((value) => ownerKeys.map((key) => `${key}|${value}`));
  const keys = [...preciseKeys, ...ownerKeys];
  return {
    name,
    emails: [],
    uniqueKeys: [],
    storedKeys: keys,
    lookupKeys: keys,
    traits: [discriminators, listTexts(values.contactId), listTexts(values.body)],
  };
}

/** `values` can be partial. Its links must be ids in the target database. */
export function getIdentity(entityType: EntityType, values: Values): Identity {
  const title = getUntypedDefinition(entityType).getTitle({
    firstName: '',
    lastName: '',
    ...values,
  });
  const name = normalizeName(title ?? '');
  if (entityType === 'contact') return getContactIdentity(name, values);
  if (entityType === 'organization') return getOrganizationIdentity(name, values);
  if (entityType === 'customField')
    return getOwnedIdentity(entityType, `${values.entityType}.${values.key}`, {});
  return getOwnedIdentity(entityType, name, values);
}

export function haveConflict(left: Identity['traits'], right: Identity['traits']): boolean {
  return left.some((leftValues, index) => {
    const rightValues = right[index] ?? [];
    return (
      leftValues.length > 0 &&
      rightValues.length > 0 &&
      !leftValues.some((value) => rightValues.includes(value))
    );
  });
}
