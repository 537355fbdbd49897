import { deleteCustomField, findRecordsLosingValue } from '../../data/customFieldCommands';
import { useStore } from '../../data/hooks/contexts';
import type { RecordType } from '../../domain/entityTypes';
import type { RecordOf } from '../../domain/records';
import { formatRecordCount } from '../../records/formatRecordCount';
import { useRunCommand } from '../../records/useRunCommand';
import { useServices } from '../../services/ServicesContext';
import type { Formatter } from '../../ui/format/formatter';
import { useFormatter } from '../../ui/format/FormatterContext';

function describeValueLoss(
  formatter: Formatter,
  recordType: RecordType,
  records: { deletedAt: string | null }[],
): string {
  if (records.length === 0) return 'No values will be removed.';
  const deletedCount = records.filter((record) => record.deletedAt !== null).length;
  const deletedNote =
    deletedCount > 0
      ? `, including ${formatter.formatNumber(deletedCount)} in Recently Deleted`
      : '';
  return `This removes its value from ${formatRecordCount(formatter, recordType, records.length)}${deletedNote}. Recently Deleted doesn’t keep fields or their values.`;
}

/** Returns a function that asks, deletes a definition and offers Undo. It resolves with whether it deleted. */
export function useDeleteCustomField() {
  const store = useStore();
  const { dialogs } = useServices();
  const formatter = useFormatter();
  const runCommand = useRunCommand();
  return async (customField: RecordOf<'customField'>): Promise<boolean> => {
    const records = await findRecordsLosingValue(store, customField);
    const choice = await dialogs.showAlert({
      title: `Delete “${customField.label}”?`,
      message: describeValueLoss(formatter, customField.entityType, records),
      actions: [{ value: 'delete', label: 'Delete', isDestructive: true }],
    });
    if (!choice) return false;
    const commit = await runCommand(
      (onProgress) => deleteCustomField(store, customField, onProgress),
      'Field deleted',
      'Deleting the field…',
    );
    return commit !== null;
  };
}
