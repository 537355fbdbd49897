import type { ValuesOf } from '../../domain/records';

/** Returns the title and links of the task that follows up on `entry`. */
export function getFollowUpValues(entry: ValuesOf<'history'>) {
  const { subject, contactId, organizationId, opportunityId, caseId } = entry;
  return { title: `Follow up: ${subject}`, contactId, organizationId, opportunityId, caseId };
}
