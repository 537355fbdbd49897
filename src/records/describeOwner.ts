import type { Links } from '../data/links';
import type { EntityType } from '../domain/entityTypes';
import { joinParts } from '../domain/text';
import { describeCustomer } from './linkValues';

export const NO_ORGANIZATION_TEXT = 'No organization';

/**
 * Names the customer of an opportunity, case or asset: its organization, or else its contact and
 * "No organization". When `omittedTypes` has the organization, it names only the contact.
 */
export function describeOwner(links: Links, omittedTypes: readonly EntityType[] = []): string {
  if (omittedTypes.includes('organization')) return describeCustomer(links, omittedTypes);
  return links.organization?.name ?? joinParts(describeCustomer(links), NO_ORGANIZATION_TEXT);
}
