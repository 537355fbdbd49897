import { describeCustomer } from '../linkValues';
import { RecordRow, type EntityRowProps } from '../RecordRow';

export function OpportunityRow({ record, omittedTypes }: EntityRowProps<'opportunity'>) {
  return (
    <RecordRow
      entityType="opportunity"
      record={record}
      subtitle={describeCustomer(record.links, omittedTypes)}
    />
  );
}
