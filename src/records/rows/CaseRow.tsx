import { describeCustomer } from '../linkValues';
import { RecordRow, type EntityRowProps } from '../RecordRow';

export function CaseRow({ record, omittedTypes }: EntityRowProps<'case'>) {
  return (
    <RecordRow
      entityType="case"
      record={record}
      subtitle={describeCustomer(record.links, omittedTypes)}
    />
  );
}
