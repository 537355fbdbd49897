import type { RecordType } from '../../domain/entityTypes';
import type { RecordOf } from '../../domain/records';
import { createRequiredContext } from '../../services/requiredContext';

export interface RecordFormInfo {
  entityType: RecordType;
  isNew: boolean;
  customFields: RecordOf<'customField'>[];
  /** The paths of the mounted text inputs, in the order that the Next key follows. */
  textInputPaths: Set<string>;
  /** `useFormContext` has it too, but renders its caller after each change of the form's state. */
  setFocus(path: string): void;
}

export const [RecordFormContext, useRecordFormInfo] =
  createRequiredContext<RecordFormInfo>('RecordFormContext');
