import type { RecordType } from '../domain/entityTypes';
import { RECORD_SCREENS } from '../routes/entityRoutes';
import { useNavigator } from '../routes/NavigatorContext';
import { requestScreenResult } from '../routes/screenResults';

/** A task or a history entry is complete once saved, so its detail does not open. */
const TYPES_WITHOUT_NEXT_STEP: RecordType[] = ['task', 'history'];

/** Returns a function that opens the form for a new record, and then the saved record's detail. */
export function useAddRecord() {
  const { openScreen, openRecord } = useNavigator();
  return async (entityType: RecordType, initialValues?: Record<string, unknown>) => {
    const id = await requestScreenResult((requestId) =>
      openScreen(RECORD_SCREENS[entityType].form, { initialValues, requestId }),
    );
    if (id && !TYPES_WITHOUT_NEXT_STEP.includes(entityType)) openRecord(entityType, id);
  };
}
