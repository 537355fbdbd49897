import { getStageValues, type Stage } from '../../domain/entities/opportunity';
import { FieldGroup, MoreFields } from '../../records/form/FieldGroup';
import { RecordForm } from '../../records/form/RecordForm';
import type { ScreenProps } from '../../routes/screens';
import { useServices } from '../../services/ServicesContext';
import { buildProbabilityChanges, StageFields } from './StageFields';

export function OpportunityFormScreen({ route }: ScreenProps<'OpportunityForm'>) {
  const { locale, clock } = useServices();
  const { stage = 'prospect' } = (route.params.initialValues ?? {}) as { stage?: Stage };
  return (
    <RecordForm
      entityType="opportunity"
      parameters={route.params}
      defaultValues={{
        amount: null,
        currency: locale.currencyCode,
        ...getStageValues(null, stage, clock.getNow().toISOString()),
      }}
      buildExtraChanges={buildProbabilityChanges}
    >
      <FieldGroup names={['name', 'amount', 'currency']} autoFocus />
      <FieldGroup names={['organizationId', 'contactId']} />
      <StageFields />
      <MoreFields names={['notes']} />
    </RecordForm>
  );
}
