import { RecordIcon } from '../RecordIcon';
import { RecordRow, type EntityRowProps } from '../RecordRow';

export function OrganizationRow({ record: organization }: EntityRowProps<'organization'>) {
  return (
    <RecordRow
      entityType="organization"
      record={organization}
      leading={
        <RecordIcon entityType="organization" id={organization.id} title={organization.name} />
      }
      subtitle={organization.industry ?? organization.website ?? organization.phone}
    />
  );
}
