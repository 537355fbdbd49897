import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useStore } from '../../data/hooks/contexts';
import { caseDefinition, OPEN_CASE_STATUSES } from '../../domain/entities/case';
import { FieldGroup, MoreFields } from '../../records/form/FieldGroup';
import { FieldInput } from '../../records/form/FieldInput';
import { RecordForm } from '../../records/form/RecordForm';
import type { ScreenProps } from '../../routes/screens';

/**
 * The resolution is a rare field while the case is open, and a main one afterwards. A finished case
 * without one opens with it focused.
 */
function CaseFields() {
  const [status, resolution] = useWatch({ name: ['status', 'resolution'] });
  const isOpen = OPEN_CASE_STATUSES.includes(status);
  const [needsResolution] = useState(!isOpen && !resolution);
  return (
    <>
      <FieldGroup names={['subject', 'description']} autoFocus>
        {!isOpen && (
          <FieldInput
            path="resolution"
            field={caseDefinition.fields.resolution}
            autoFocus={needsResolution}
          />
        )}
      </FieldGroup>
      <FieldGroup names={['organizationId', 'contactId', 'assetId']} />
      <FieldGroup names={['status', 'priority', 'openedAt']} />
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
