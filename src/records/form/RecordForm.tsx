import pick from 'lodash/pick';
import Trash from 'lucide-react-native/icons/trash-2';
import { useMemo, useState, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useStore } from '../../data/hooks/contexts';
import { useLiveQuery } from '../../data/hooks/useLiveQuery';
import { useCustomFields } from '../../data/hooks/useRecords';
import { observeRead } from '../../data/liveQueries';
import { getStoredRecords } from '../../data/readRecords';
import type { Store } from '../../data/store';
import type { RecordType } from '../../domain/entityTypes';
import { getDefinition } from '../../domain/records';
import { Banner } from '../../ui/Banner';
import { ErrorState } from '../../ui/EmptyState';
import { ScrollContent } from '../../ui/ScrollContent';
import { SheetScreen } from '../../ui/SheetScreen';
import { getBlankValues, type FormValues } from './formValues';
import { RecordFormContext } from './RecordFormContext';
import { useRecordForm, type LoadedForm, type RecordFormOptions } from './useRecordForm';

interface RecordFormProps extends RecordFormOptions {
  /** Defaults to "New contact". */
  newTitle?: string;
  /** Values that a new record starts with. `parameters.initialValues` take precedence. */
  defaultValues?: FormValues;
  /** `FieldGroup` elements and other inputs, which read the form from context. */
  children: ReactNode;
}

function getTitle({ entityType, newTitle }: RecordFormProps, isNew: boolean): string {
  const { singularLabel } = getDefinition(entityType);
  return isNew ? (newTitle ?? `New ${singularLabel}`) : `Edit ${singularLabel}`;
}

function OpenForm({ loaded: latest, ...props }: RecordFormProps & { loaded: LoadedForm }) {
  const { entityType, children } = props;
  // Later writes to the record, such as those from sync, must not move the base of the comparison.
  const [{ isNew, baseValues }] = useState(latest);
  const [textInputPaths] = useState(() => new Set<string>());
  const { form, save } = useRecordForm(props, { ...latest, isNew, baseValues });
  const { setFocus } = form;
  const context = useMemo(
    () => ({ entityType, isNew, customFields: latest.customFields, textInputPaths, setFocus }),
    [entityType, isNew, latest.customFields, textInputPaths, setFocus],
  );
  return (
    <SheetScreen
      title={getTitle(props, isNew)}
      confirm={{ label: 'Save', onPress: () => void save() }}
    >
      <ScrollContent>
        {latest.isDeleted && (
          <Banner
            glyph={Trash}
            hue="amber"
            title={`This ${getDefinition(entityType).singularLabel} was deleted`}
            message="Saving brings it back."
          />
        )}
        <FormProvider {...form}>
          <RecordFormContext value={context}>{children}</RecordFormContext>
        </FormProvider>
      </ScrollContent>
    </SheetScreen>
  );
}

function observeStoredRecords(store: Store, entityType: RecordType, id: string) {
  return observeRead(store, [entityType], () => getStoredRecords(store, entityType, [id]));
}

/** The sheet that creates or edits a record, with validation, drafts and a guard against discarding. */
export function RecordForm(props: RecordFormProps) {
  const { entityType, parameters, defaultValues } = props;
  const { createId } = useStore();
  const [recordId] = useState(() => parameters.id ?? parameters.draftId ?? createId());
  const records = useLiveQuery(observeStoredRecords, entityType, recordId);
  const customFields = useCustomFields(entityType);

  if (!records.data || !customFields.data) {
    const failedQuery = [records, customFields].find((query) => query.error);
    return (
      <SheetScreen title={getTitle(props, !parameters.id)}>
        {failedQuery && <ErrorState onRetry={failedQuery.retry} />}
      </SheetScreen>
    );
  }

  const [record] = records.data;
  const blankValues = getBlankValues(entityType, customFields.data);
  const values: FormValues = record
    ? pick(record, Object.keys(blankValues))
    : { ...blankValues, ...defaultValues, ...parameters.initialValues };
  const baseValues = {
    ...values,
    custom: { ...(blankValues.custom as object), ...(values.custom as object) },
  };
  return (
    <OpenForm
      {...props}
      loaded={{
        recordId,
        isNew: !record,
        baseValues,
        customFields: customFields.data,
        isDeleted: Boolean(record?.deletedAt),
      }}
    />
  );
}
