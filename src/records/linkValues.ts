import type { Links } from '../data/links';
import { getContactName } from '../domain/entities/contact';
import type { EntityType } from '../domain/entityTypes';
import { joinParts } from '../domain/text';

/** Returns the link fields of a new record that is added from `record`, such as a contact's task. */
export function getLinkValues(
  entityType: EntityType,
  record: { id: string; links: Links },
): Record<string, string | null> {
  return {
    organizationId: record.links.organization?.id ?? null,
    contactId: record.links.contact?.id ?? null,
    [`${entityType}Id`]: record.id,
  };
}

/** "Maya Okafor · Northwind Tools", without the entity types in `omittedTypes`. */
export function describeCustomer(
  { contact, organization }: Links,
  omittedTypes: readonly EntityType[] = [],
): string {
  return joinParts(
    !omittedTypes.includes('contact') && contact && getContactName(contact),
    !omittedTypes.includes('organization') && organization?.name,
  );
}
