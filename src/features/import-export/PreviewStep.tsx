import upperFirst from 'lodash/upperFirst';
import { useDatabaseSelection } from '../../data/hooks/contexts';
import { getDefinition } from '../../domain/records';
import { CONTENT_TYPES } from '../../import-export/json/format';
import type { ImportPlan } from '../../import-export/planning/importPlan';
import { RecordIcon } from '../../records/RecordIcon';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { useFormatter } from '../../ui/format/FormatterContext';
import { ScrollContent } from '../../ui/ScrollContent';
import { Group } from '../../ui/Section';
import { RadioRow } from '../../ui/SettingRows';
import { StaticRow } from '../../ui/StaticRow';
import { ActionBar } from './ActionBar';
import { FileRow } from './FileRow';
import type { ImportInput, JsonInput, TableInput } from './importSteps';
import { formatImportCount, PlanSummary } from './PlanSummary';
import { SkippedRows } from './SkippedRows';
import { StepIndicator } from './StepIndicator';
import type { ImportFlow } from './useImportFlow';

interface PreviewProps<Input> {
  flow: ImportFlow;
  input: Input;
  plan: ImportPlan;
}

function TableDetails({ flow, input, plan }: PreviewProps<TableInput>) {
  return (
    <>
      <SkippedRows flow={flow} input={input} plan={plan} />
      {plan.firstRecords.length > 0 && (
        <Group title="First records">
          <Card>
            {plan.firstRecords.map(({ recordType, id, title, detail }, index) => (
              <StaticRow
                key={index}
                title={title}
                subtitle={detail}
                leading={<RecordIcon entityType={recordType} id={id} title={title} />}
              />
            ))}
          </Card>
        </Group>
      )}
    </>
  );
}

function JsonDetails({ flow, input }: PreviewProps<JsonInput>) {
  const { database } = useDatabaseSelection();
  const { formatNumber } = useFormatter();
  const { records } = input.document;
  const entityTypes = CONTENT_TYPES.filter((entityType) => records[entityType].length > 0);
  return (
    <>
      {database && (
        <Group title="Import into">
          <Card>
            <RadioRow
              title="A new database"
              subtitle="Leaves your other databases as they are"
              lineCount={2}
              isSelected={input.isNewDatabase}
              onPress={() => void flow.previewImport({ ...input, isNewDatabase: true })}
            />
            <RadioRow
              title={database.name}
              subtitle="Adds new records and updates matching ones"
              lineCount={2}
              isSelected={!input.isNewDatabase}
              onPress={() => void flow.previewImport({ ...input, isNewDatabase: false })}
            />
          </Card>
        </Group>
      )}
      {entityTypes.length > 0 && (
        <Group title="In this file">
          <Card>
            {entityTypes.map((entityType) => (
              <StaticRow
                key={entityType}
                title={upperFirst(getDefinition(entityType).pluralLabel)}
                trailing={formatNumber(records[entityType].length)}
              />
            ))}
          </Card>
        </Group>
      )}
    </>
  );
}

export function PreviewStep({ flow, input, plan }: PreviewProps<ImportInput>) {
  const formatter = useFormatter();
  const writeCount = plan.createdCount + plan.updatedCount;
  const hasChanges = plan.changes.length > 0;
  const importLabel =
    writeCount > 0 ? `Import ${formatImportCount(formatter, input, writeCount)}` : 'Import';
  return (
    <>
      <ScrollContent>
        <StepIndicator currentLabel="Preview" hasColumnsStep={input.kind === 'table'} />
        <Card>
          <FileRow input={input} />
        </Card>
        <PlanSummary plan={plan} input={input} />
        {input.kind === 'table' ? (
          <TableDetails flow={flow} input={input} plan={plan} />
        ) : (
          <JsonDetails flow={flow} input={input} plan={plan} />
        )}
      </ScrollContent>
      <ActionBar>
        <Button
          label={hasChanges ? importLabel : 'Nothing to import'}
          isDisabled={!hasChanges}
          onPress={() => void flow.confirmImport(input, plan)}
        />
      </ActionBar>
    </>
  );
}
