import { useWatch } from 'react-hook-form';
import { useStore } from '../../data/hooks/contexts';
import { OPEN_CASE_STATUSES, type CaseStatus } from '../../domain/entities/case';
import { FieldGroup, MoreFields } from '../../records/form/FieldGroup';
import { RecordForm } from '../../records/form/RecordForm';
import type { ScreenProps } from '../../routes/screens';

/** The resolution is a rare field while the case is open, and a main one afterwards. */
function CaseFields() {
  const status: CaseStatus = useWatch({ name: 'status' });
  const isOpen = OPEN_CASE_STATUSES.includes(status);
  return (
    <>
      <FieldGroup names={['subject', 'description']} autoFocus />
      <FieldGroup names={['organizationId', 'contactId', 'assetId']} />
      <FieldGroup
        names={
          isOpen
            ? ['priority', 'status', 'openedAt']
            : ['priority', 'status', 'resolution', 'openedAt']
        }
      />
      <MoreFields names={isOpen ? ['resolution'] : []} />
    </>
  );
}

export function CaseFormScreen({ route }: ScreenProps<'CaseForm'>) {
  const { clock } = useStore();
  return (
    <RecordForm
      entityType="case"
      parameters={route.params}
      defaultValues={{ openedAt: clock.getNow().toISOString() }}
    >
      <CaseFields />
    </RecordForm>
  );
}
