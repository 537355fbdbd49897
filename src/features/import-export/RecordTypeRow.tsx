import upperFirst from 'lodash/upperFirst';
import type { RecordType } from '../../domain/entityTypes';
import { getDefinition } from '../../domain/records';
import { MenuRow } from '../../ui/SettingRows';

interface RecordTypeRowProps {
  title: string;
  recordTypes: readonly RecordType[];
  value: RecordType;
  onChange(value: RecordType): void;
}

const getTypeLabel = (recordType: RecordType) => upperFirst(getDefinition(recordType).pluralLabel);

export function RecordTypeRow({ title, recordTypes, value, onChange }: RecordTypeRowProps) {
  return (
    <MenuRow
      title={title}
      value={getTypeLabel(value)}
      items={recordTypes.map((recordType) => ({
        label: getTypeLabel(recordType),
        isSelected: recordType === value,
        onSelect: () => onChange(recordType),
      }))}
    />
  );
}
