import type { RecordType } from '../../domain/entityTypes';
import type { RecordOf } from '../../domain/records';
import { createRequiredContext } from '../../services/requiredContext';

export interface RecordFormInfo {
  entityType: RecordType;
  isNew: boolean;
  customFields: RecordOf<'customField'>[];
  /** The paths of the mounted text inputs, in the order that the Next key follows. */
  textInputPaths: Set<string>;
}

export const [RecordFormContext, useRecordFormInfo] =
  createRequiredContext<RecordFormInfo>('RecordFormContext');
