import type { RecordFormOptions } from './useRecordForm';

export function useConfirmNotDuplicate(
  _entityType: 'contact' | 'organization',
): RecordFormOptions['confirmSave'] {
  return undefined;
}
