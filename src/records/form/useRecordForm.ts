import { toNestErrors } from '@hookform/resolvers';
import isEmpty from 'lodash/isEmpty';
import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';
import upperFirst from 'lodash/upperFirst';
import { useEffect, useRef, useState } from 'react';
import { useForm, type FieldValues } from 'react-hook-form';
import type { Commit } from '../../data/commitChanges';
import { getFormDrafts, setFormDraft } from '../../data/formDrafts';
import { useDatabaseId, useStore } from '../../data/hooks/contexts';
import { getFieldValue } from '../../domain/applyChange';
import type { Change } from '../../domain/changes';
import type { RecordType } from '../../domain/entityTypes';
import { getDefinition, type RecordOf } from '../../domain/records';
import { validateRecord } from '../../domain/validation';
import type { FormParameters } from '../../routes/recordParameters';
import { useCloseWithResult } from '../../routes/screenResults';
import { useServices } from '../../services/ServicesContext';
import { commitEdit } from '../../sync/commitEdit';
import { showToast } from '../../ui/Toast';
import { showWriteError, useRunCommand } from '../useRunCommand';
import {
  applyEdits,
  getEdits,
  normalizeValues,
  pickEntityValues,
  type FormValues,
} from './formValues';
import { useDiscardGuard } from './useDiscardGuard';

export interface SaveContext {
  recordId: string;
  isNew: boolean;
  /** The normalized values, including those that only the form has. */
  values: FormValues;
}

export interface SaveDecision {
  /** Saves the values to the record with `id`, instead of committing the form's own change. */
  replacement?: { id: string; commit(): Promise<Commit> };
  onSaved?(): void;
}

export interface RecordFormOptions {
  entityType: RecordType;
  parameters: FormParameters;
  /** Runs after validation. Resolving with null keeps the form open without saving. */
  confirmSave?(context: SaveContext): Promise<SaveDecision | null>;
  /** Returns changes to commit in the same transaction, such as a follow-up task. */
  buildExtraChanges?(context: SaveContext): Change[];
}

export interface LoadedForm {
  recordId: string;
  isNew: boolean;
  /** The values when the form opened. Only differences from them are saved. */
  baseValues: FormValues;
  customFields: RecordOf<'customField'>[];
  isDeleted: boolean;
}

/** Holds a form's values, keeps its draft, and validates and saves it. */
export function useRecordForm(
  { entityType, parameters, confirmSave, buildExtraChanges }: RecordFormOptions,
  loaded: LoadedForm,
) {
  const { recordId, isNew, customFields, isDeleted } = loaded;
  const store = useStore();
  const databaseId = useDatabaseId();
  const { keyValueStore, dialogs } = useServices();
  const runCommand = useRunCommand();
  const closeWithResult = useCloseWithResult(parameters.requestId);
  const isSavingRef = useRef(false);

  const [draft] = useState(() =>
    getFormDrafts(keyValueStore).find((candidate) => candidate.recordId === recordId),
  );
  // A restored edit was made on the value that its form showed, not on one that synced in since.
  const [baseValues] = useState(() => applyEdits(loaded.baseValues, draft?.editedBaseValues));
  const [hasChanges, setHasChanges] = useState(draft !== undefined);
  const removeDraft = () => setFormDraft(keyValueStore, recordId, null);
  const markSaved = useDiscardGuard(hasChanges, removeDraft);

  const [defaultValues] = useState(() => applyEdits(baseValues, draft?.edits));
  const form = useForm<FieldValues>({
    defaultValues,
    resolver: (input, _context, options) => {
      const values = normalizeValues(entityType, input);
      const errors = validateRecord(entityType, values, { isNew, customFields });
      if (isEmpty(errors)) return { values, errors: {} };
      return {
        values: {},
        errors: toNestErrors(
          mapValues(errors, (message) => ({ type: 'validate', message })),
          options,
        ),
      };
    },
  });

  useEffect(() => {
    return form.subscribe({
      formState: { values: true },
      callback: ({ values }) => {
        const edits = getEdits(
          normalizeValues(entityType, baseValues),
          normalizeValues(entityType, values),
        );
        setHasChanges(!isEmpty(edits));
        setFormDraft(
          keyValueStore,
          recordId,
          isEmpty(edits)
            ? null
            : {
                databaseId,
                entityType,
                recordId,
                initialValues: parameters.initialValues,
                edits,
                editedBaseValues: mapValues(edits, (_value, path) =>
                  getFieldValue(baseValues, path),
                ),
              },
        );
      },
    });
  }, [form, keyValueStore, databaseId, entityType, recordId, baseValues, parameters.initialValues]);

  function buildChange(values: FormValues): Change {
    if (isNew) {
      const statedValues = pickBy(pickEntityValues(entityType, values), (value) => value !== null);
      return { kind: 'create', entityType, id: recordId, databaseId, values: statedValues };
    }
    const edit = pickEntityValues(
      entityType,
      getEdits(normalizeValues(entityType, baseValues), values),
    );
    return {
      kind: 'update',
      entityType,
      id: recordId,
      edit: isDeleted ? { ...edit, deletedAt: null, deletionBatchId: null } : edit,
    };
  }

  /** Resolves with whether the values were saved. */
  async function saveValues(values: FormValues): Promise<boolean> {
    const context = { recordId, isNew, values };
    const decision = confirmSave ? await confirmSave(context) : {};
    if (!decision) return false;
    const { replacement } = decision;
    const commit = await runCommand(() =>
      replacement
        ? replacement.commit()
        : commitEdit(store, buildChange(values), baseValues, buildExtraChanges?.(context)),
    );
    if (!commit) return false;
    removeDraft();
    markSaved();
    closeWithResult(replacement?.id ?? recordId);
    showToast({ message: `${upperFirst(getDefinition(entityType).singularLabel)} saved` });
    decision.onSaved?.();
    return true;
  }

  async function save() {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    let isSaved = false;
    try {
      await form.handleSubmit(async (values) => {
        isSaved = await saveValues(values);
      })();
    } catch (error) {
      void showWriteError(dialogs, error);
    }
    // After a save the sheet is closing, and a second tap must do nothing.
    isSavingRef.current = isSaved;
  }

  return { form, save };
}
