import Check from 'lucide-react-native/icons/check';
import { useDatabaseSelection } from '../../data/hooks/contexts';
import { Button } from '../../ui/Button';
import { useFormatter } from '../../ui/format/FormatterContext';
import { PageHeading } from '../../ui/PageHeading';
import { ScrollContent } from '../../ui/ScrollContent';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { ActionBar } from './ActionBar';
import type { ImportStep } from './importSteps';
import { formatImportCount, PlanSummary } from './PlanSummary';
import { SkippedRows } from './SkippedRows';
import { StepIndicator } from './StepIndicator';
import type { ImportFlow } from './useImportFlow';

interface ResultStepProps {
  flow: ImportFlow;
  result: Extract<ImportStep, { name: 'result' }>;
  onClose(): void;
}

export function ResultStep({
  flow,
  result: { input, plan, completedImport },
  onClose,
}: ResultStepProps) {
  const formatter = useFormatter();
  const { database } = useDatabaseSelection();
  const { newDatabase } = plan.destination;
  const writeCount = plan.createdCount + plan.updatedCount;
  const headline =
    writeCount > 0
      ? `${formatImportCount(formatter, input, writeCount)} imported`
      : 'Import complete';
  useAnnouncement(headline);
  return (
    <>
      <ScrollContent>
        <StepIndicator currentLabel="Done" hasColumnsStep={input.kind === 'table'} />
        <PageHeading
          glyph={Check}
          hue="green"
          title={headline}
          message={
            newDatabase ? `Into the new database “${newDatabase.name}”` : `Into “${database?.name}”`
          }
        />
        <PlanSummary plan={plan} input={input} isDone />
        {input.kind === 'table' && <SkippedRows flow={flow} input={input} plan={plan} isDone />}
        <Button
          label="Undo import"
          variant="plain"
          onPress={() => void flow.undoCompletedImport(completedImport)}
        />
      </ScrollContent>
      <ActionBar>
        <Button label={newDatabase ? 'Open database' : 'Done'} onPress={onClose} />
      </ActionBar>
    </>
  );
}
