import type { EntityType, RecordType } from '../../domain/entityTypes';
import { getDefinition, getLinkFields } from '../../domain/records';
import { quoteValue, RowError } from '../errors';
import { splitFullName } from '../values/names';
import { normalizeId, normalizeName } from './identity';
import type { IndexEntry, RecordIndex } from './recordIndex';
import type { LinkReference, RowDraft } from './rowDraft';

export interface LinkContext {
  indexes: Map<EntityType, RecordIndex>;
  defaultCurrency: string;
  createId(): string;
}

/** A related record that must be created if its row is valid. */
interface MissingRecord {
  recordType: RecordType;
  id: string;
  values: Record<string, unknown>;
}

export interface ResolvedLinks {
  /** Ids by link field name. */
  linkIds: Record<string, string>;
  /** The linked contact's organization, for a new record whose row names none. */
  impliedOrganizationId: string | null;
  missingRecords: MissingRecord[];
  /** References that give only an id, which no record has. */
  unresolvedReferences: { recordType: RecordType; id: string }[];
}

/** Parents come first, so that a missing record can link to them. */
const LINK_ORDER = ['organization', 'contact', 'opportunity', 'case', 'asset'] as const;

function getReferenceName(
  { name, firstName, lastName }: LinkReference,
  recordType: RecordType,
): string {
  if (recordType !== 'contact') return name ?? '';
  const parts = firstName || lastName ? { firstName, lastName } : splitFullName(name ?? '');
  return [parts.firstName, parts.lastName].filter(Boolean).join(' ');
}

/** Resolves by id, then email, then name. Throws `RowError` if the name fits several records. */
function findEntry(
  index: RecordIndex | undefined,
  recordType: RecordType,
  reference: LinkReference,
  organizationId: string | undefined,
): IndexEntry | undefined {
  if (!index) return undefined;
  const name = normalizeName(getReferenceName(reference, recordType));
  const email = normalizeName(reference.email ?? '');
  const { id } = reference;
  if (id) {
    const entry =
      name || email ? index.matchId(id, { name, emails: [email] }) : index.findById(id)[0];
    if (entry) return entry;
  }
  // Within one file, two ids are two records.
  const hasOtherId = (entry: IndexEntry) =>
    id !== undefined &&
    entry.isNew &&
    entry.externalId !== null &&
    entry.externalId !== normalizeId(id);

  const emailEntries = index.findByEmail(email).filter((entry) => !hasOtherId(entry));
  const emailEntry =
    emailEntries.find((entry) => index.hasName(entry, name)) ??
    emailEntries.find((entry) => !name || (emailEntries.length === 1 && !entry.isNew));
  if (emailEntry || !name) return emailEntry;

  // "Byron, Ada" is also looked up as written, since a last name can contain a comma.
  const spellings = new Set([name, normalizeName(reference.name ?? name)]);
  const namesakes = [...spellings]
    .flatMap((spelling) => index.findByName(spelling))
    .filter((entry) => !hasOtherId(entry) && !(email && entry.emails.length > 0));
  const colleagues = namesakes.filter((entry) => entry.organizationId === organizationId);
  const candidates =
    colleagues.length > 0
      ? colleagues
      : namesakes.filter((entry) => !organizationId || !entry.organizationId);
  if (candidates.length <= 1) return candidates[0];
  throw new RowError(
    `${candidates.length} ${getDefinition(recordType).pluralLabel} are named ${quoteValue(getReferenceName(reference, recordType))}. Merge them, or add their ID to the file.`,
  );
}

function buildMissingValues(
  recordType: RecordType,
  reference: LinkReference,
  context: LinkContext,
) {
  const { name, firstName = '', lastName = '', email } = reference;
  switch (recordType) {
    case 'contact':
      if (firstName || lastName) return { firstName, lastName, email };
      return { ...(name ? splitFullName(name) : { firstName: email }), email };
    case 'opportunity':
      return { name, currency: context.defaultCurrency };
    case 'case':
      return { subject: name };
    default:
      return { name };
  }
}

/** Assigns a "Related To" reference to the type that has such a record, or else to organizations. */
function getTypedReferences({ links }: RowDraft, { indexes }: LinkContext): RowDraft['links'] {
  const { related, ...typedLinks } = links;
  if (!related) return typedLinks;
  const name = normalizeName(related.name ?? '');
  const relatedType =
    LINK_ORDER.find((type) => related.id && indexes.get(type)?.findById(related.id).length) ??
    LINK_ORDER.find((type) => name && indexes.get(type)?.findByName(name).length);
  // Beside an organization, the column names one of that organization's opportunities.
  const isOtherName = name !== normalizeName(links.organization?.name ?? name);
  const type = relatedType ?? (isOtherName ? 'opportunity' : 'organization');
  return { ...typedLinks, [type]: { ...related, ...typedLinks[type] } };
}

export function resolveLinks(draft: RowDraft, context: LinkContext): ResolvedLinks {
  const resolved: ResolvedLinks = {
    linkIds: {},
    impliedOrganizationId: null,
    missingRecords: [],
    unresolvedReferences: [],
  };
  const references = getTypedReferences(draft, context);
  for (const recordType of LINK_ORDER) {
    const reference = references[recordType];
    if (!reference) continue;
    const entry = findEntry(
      context.indexes.get(recordType),
      recordType,
      reference,
      resolved.linkIds.organizationId,
    );
    if (entry) {
      resolved.linkIds[`${recordType}Id`] = entry.id;
      resolved.impliedOrganizationId ??= entry.organizationId;
    } else if (getReferenceName(reference, recordType) || reference.email) {
      const id = context.createId();
      const parentIds = getLinkFields(recordType).map(({ fieldName }) => [
        fieldName,
        resolved.linkIds[fieldName],
      ]);
      const values = {
        ...buildMissingValues(recordType, reference, context),
        ...Object.fromEntries(parentIds),
        externalId: reference.id,
      };
      resolved.missingRecords.push({ recordType, id, values });
      resolved.linkIds[`${recordType}Id`] = id;
    } else if (reference.id) resolved.unresolvedReferences.push({ recordType, id: reference.id });
  }
  return resolved;
}
