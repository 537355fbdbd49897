import { useEffect, useState } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useDatabaseId, useStore } from '../../data/hooks/contexts';
import { useRecord } from '../../data/hooks/useRecords';
import { buildCreateChange, type Change } from '../../domain/changes';
import { getContactName } from '../../domain/entities/contact';
import {
  HISTORY_TYPE_LABELS,
  MAX_HISTORY_SUBJECT_LENGTH,
  type HistoryType,
} from '../../domain/entities/history';
import type { ValuesOf } from '../../domain/records';
import { AboutInput } from '../../records/form/AboutInput';
import { FieldGroup, MoreFields } from '../../records/form/FieldGroup';
import { RecordForm } from '../../records/form/RecordForm';
import { useRecordFormInfo } from '../../records/form/RecordFormContext';
import { FormTextInput } from '../../records/form/TextInputs';
import type { SaveContext } from '../../records/form/useRecordForm';
import { useIsEntityVisible } from '../../records/useIsEntityVisible';
import type { ScreenProps } from '../../routes/screens';
import { Card } from '../../ui/Card';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SheetScreen } from '../../ui/SheetScreen';
import { FollowUpChips } from './FollowUpChips';
import { getFollowUpValues } from './followUpValues';
import { useClearPendingCallLog } from './PendingCallLogJob';

const TITLE = 'Log history';
const HISTORY_TYPES = Object.keys(HISTORY_TYPE_LABELS) as HistoryType[];
const TYPE_OPTIONS = HISTORY_TYPES.map((value) => ({ value, label: HISTORY_TYPE_LABELS[value] }));
const PREPOSITIONS: Record<HistoryType, string> = {
  call: 'with',
  email: 'to',
  meeting: 'with',
  note: 'about',
};

/** "Call with Maya Okafor", or "Call" when `customerName` is empty. */
function buildSubject(type: HistoryType, customerName: string): string {
  const subject = customerName
    ? `${HISTORY_TYPE_LABELS[type]} ${PREPOSITIONS[type]} ${customerName}`
    : HISTORY_TYPE_LABELS[type];
  return subject.slice(0, MAX_HISTORY_SUBJECT_LENGTH);
}

/** Returns the name of the contact, or else of the organization. It is undefined while loading. */
function useCustomerName(contactId: unknown, organizationId: unknown): string | undefined {
  const contact = useRecord('contact', (contactId as string | null) ?? null);
  const organization = useRecord('organization', (organizationId as string | null) ?? null);
  if (!contact.isCurrent || !organization.isCurrent) return undefined;
  return contact.data ? getContactName(contact.data) : (organization.data?.name ?? '');
}

/** Keeps a new entry's subject in step with its type and customer until the user changes it. */
function useSuggestedSubject(initialSubject: string): void {
  const { isNew } = useRecordFormInfo();
  const { getValues, setValue } = useFormContext();
  const [type, contactId, organizationId] = useWatch({
    name: ['type', 'contactId', 'organizationId'],
  });
  const customerName = useCustomerName(contactId, organizationId);
  const [suggestions] = useState(() => new Set([initialSubject]));

  useEffect(() => {
    if (!isNew || customerName === undefined) return;
    const suggestion = buildSubject(type, customerName);
    if (suggestions.has(getValues('subject'))) setValue('subject', suggestion);
    suggestions.add(suggestion);
  }, [isNew, type, customerName, suggestions, getValues, setValue]);
}

function HistoryFields({
  initialSubject,
  hasCustomer,
}: {
  initialSubject: string;
  hasCustomer: boolean;
}) {
  const { isNew } = useRecordFormInfo();
  const isEntityVisible = useIsEntityVisible();
  const { field: typeField } = useController({ name: 'type' });
  useSuggestedSubject(initialSubject);
  const customerFields = <FieldGroup names={['contactId', 'organizationId']} />;
  return (
    <>
      <SegmentedControl
        label="Type"
        options={TYPE_OPTIONS}
        value={typeField.value}
        onChange={typeField.onChange}
      />
      {!hasCustomer && customerFields}
      <Card>
        <FormTextInput path="subject" label="Subject" isLabelHidden />
        <FormTextInput
          path="body"
          label="Details"
          placeholder="What was said?"
          isLabelHidden
          multiline
          autoFocus={isNew && hasCustomer}
        />
      </Card>
      <FieldGroup names={['occurredAt']}>
        <AboutInput />
      </FieldGroup>
      {isNew && isEntityVisible('task') && <FollowUpChips />}
      {hasCustomer && customerFields}
      <MoreFields names={['opportunityId', 'caseId']} />
    </>
  );
}

export function HistoryFormScreen({ route }: ScreenProps<'HistoryForm'>) {
  const { clock, createId } = useStore();
  const databaseId = useDatabaseId();
  useClearPendingCallLog(route.params.draftId);
  const {
    type = 'call',
    contactId,
    organizationId,
  } = (route.params.initialValues ?? {}) as Partial<ValuesOf<'history'>>;
  const customerName = useCustomerName(contactId, organizationId);
  if (customerName === undefined) return <SheetScreen title={TITLE}>{null}</SheetScreen>;

  function buildFollowUpChanges({ values }: SaveContext): Change[] {
    const entry = values as ValuesOf<'history'> & { followUpDate?: string | null };
    if (!entry.followUpDate) return [];
    const task = { ...getFollowUpValues(entry), dueAt: entry.followUpDate };
    return [buildCreateChange('task', { id: createId(), databaseId }, task)];
  }

  const subject = buildSubject(type, customerName);
  return (
    <RecordForm
      entityType="history"
      parameters={route.params}
      newTitle={TITLE}
      defaultValues={{ subject, occurredAt: clock.getNow().toISOString() }}
      buildExtraChanges={buildFollowUpChanges}
    >
      <HistoryFields initialSubject={subject} hasCustomer={customerName !== ''} />
    </RecordForm>
  );
}
