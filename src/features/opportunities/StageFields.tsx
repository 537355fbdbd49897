import { useEffect } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useStore } from '../../data/hooks/contexts';
import { buildUpdateChange, type Change } from '../../domain/changes';
import {
  DEFAULT_PROBABILITIES,
  getStageValues,
  OPEN_STAGES,
  opportunityDefinition,
  STAGE_LABELS,
  type Stage,
} from '../../domain/entities/opportunity';
import { FieldFrame } from '../../records/form/FieldFrame';
import { FieldInput } from '../../records/form/FieldInput';
import { DecimalInput } from '../../records/form/TextInputs';
import type { SaveContext } from '../../records/form/useRecordForm';
import { STAGES } from '../../records/stagePresentation';
import { Card } from '../../ui/Card';
import { DateRow } from '../../ui/DateRow';
import { Group } from '../../ui/Section';
import { MenuRow } from '../../ui/SettingRows';

interface StageFormValues {
  stage: Stage;
  /** Null while the input is blank, which stands for the default of `stage`. */
  probability: number | null;
  closedAt: string | null;
  /** Only the form has this: the probability on screen, once the user has changed it or `stage`. */
  shownProbability: number | null;
}

/**
 * Stores the probability that the form shows. The form saves only changed fields, so a new stage
 * would otherwise replace a probability that the user typed back to its previous value.
 */
export function buildProbabilityChanges({ recordId, values }: SaveContext): Change[] {
  const probability = values.shownProbability;
  if (typeof probability !== 'number') return [];
  return [buildUpdateChange('opportunity', recordId, { probability })];
}

/** The stage, with the probability and close date of an open one or the closing time of a closed one. */
export function StageFields() {
  const { clock } = useStore();
  const { control, setValue, clearErrors, formState } = useFormContext<StageFormValues>();
  const [stage, typedProbability] = useWatch({ control, name: ['stage', 'probability'] });
  const initialValues = formState.defaultValues;
  const defaultProbability = DEFAULT_PROBABILITIES[stage];
  const probability = typedProbability ?? defaultProbability;
  const isEdited = stage !== initialValues?.stage || typedProbability !== initialValues.probability;

  useEffect(
    () => setValue('shownProbability', isEdited ? probability : null),
    [setValue, isEdited, probability],
  );

  function selectStage(nextStage: Stage) {
    if (nextStage === stage) return;
    const values = getStageValues({ stage, probability }, nextStage, clock.getNow().toISOString());
    const initialClosedAt = nextStage === initialValues?.stage ? initialValues.closedAt : null;
    setValue('stage', nextStage);
    setValue('probability', values.probability);
    setValue('closedAt', initialClosedAt ?? values.closedAt);
    clearErrors('probability');
  }

  const stageRow = (
    <MenuRow
      title="Stage"
      value={STAGE_LABELS[stage]}
      items={STAGES.map((option) => ({
        label: STAGE_LABELS[option],
        isSelected: option === stage,
        onSelect: () => selectStage(option),
      }))}
    />
  );

  if (!OPEN_STAGES.includes(stage)) {
    return (
      <Card>
        {stageRow}
        <FieldFrame<string> path="closedAt">
          {({ value, setValue: setClosedAt }) => (
            <DateRow label="Closed" value={value} time="always" onChange={setClosedAt} />
          )}
        </FieldFrame>
      </Card>
    );
  }

  const footer =
    probability === defaultProbability
      ? 'The probability follows the stage until you change it.'
      : `Your own probability stays when the stage changes. Clear it to use ${defaultProbability}%.`;
  return (
    <Group footer={footer}>
      <Card>
        {stageRow}
        <FieldInput path="closeDate" field={opportunityDefinition.fields.closeDate} />
        <DecimalInput
          path="probability"
          label="Probability (%)"
          keyboardType="number-pad"
          placeholder={String(defaultProbability)}
        />
      </Card>
    </Group>
  );
}
