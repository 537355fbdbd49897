import { describeCustomer } from '../linkValues';
import { RecordRow, type EntityRowProps } from '../RecordRow';

export function AssetRow({ record, omittedTypes }: EntityRowProps<'asset'>) {
  return (
    <RecordRow
      entityType="asset"
      record={record}
      subtitle={describeCustomer(record.links, omittedTypes)}
    />
  );
}
