import { useMemo } from 'react';
import { RECORD_TYPES } from '../../domain/entityTypes';
import { changeTarget, type ImportMapping } from '../../import-export/mapping/importMapping';
import { listTargets, SKIP } from '../../import-export/mapping/targets';
import { getSampleValues } from '../../import-export/readers/table';
import { useIsEntityVisible } from '../../records/useIsEntityVisible';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { useFormatter } from '../../ui/format/FormatterContext';
import { ScrollContent } from '../../ui/ScrollContent';
import { Group } from '../../ui/Section';
import { MenuRow } from '../../ui/SettingRows';
import { Text } from '../../ui/Text';
import { ActionBar } from './ActionBar';
import { FileRow } from './FileRow';
import type { TableInput } from './importSteps';
import { QuestionCard } from './QuestionCard';
import { RecordTypeRow } from './RecordTypeRow';
import { StepIndicator } from './StepIndicator';
import type { ImportFlow } from './useImportFlow';
import { useQuestions } from './useQuestions';

const SAMPLE_COUNT = 3;
const MAX_SAMPLE_LENGTH = 60;

export function ColumnsStep({ flow, input }: { flow: ImportFlow; input: TableInput }) {
  const { table, mapping, customFields } = input;
  const { formatCount } = useFormatter();
  const isEntityVisible = useIsEntityVisible();
  const recordTypes = RECORD_TYPES.filter(
    (recordType) => isEntityVisible(recordType) || recordType === mapping.recordType,
  );
  const { questions, isCurrent } = useQuestions(input);
  const openQuestionCount = questions.filter(({ id }) => !mapping.answers[id]).length;
  const targetOptions = listTargets(mapping.recordType, customFields);
  const editMapping = (newMapping: ImportMapping) =>
    flow.editInput({ ...input, mapping: newMapping });
  const filledColumns = useMemo(
    () =>
      table.headers
        .map((header, index) => ({
          header,
          index,
          samples: getSampleValues(table, index, SAMPLE_COUNT),
        }))
        .filter(({ samples }) => samples.length > 0),
    [table],
  );
  const emptyColumnCount =
    table.format === 'cards' ? 0 : table.headers.length - filledColumns.length;
  const omissions = [
    emptyColumnCount > 0 && formatCount(emptyColumnCount, 'empty column'),
    table.ignoredRowCount > 0 && formatCount(table.ignoredRowCount, 'title or total row'),
  ].filter(Boolean);

  return (
    <>
      <ScrollContent>
        <StepIndicator currentLabel="Columns" />
        <Card>
          <FileRow input={input} />
          {table.format !== 'cards' && (
            <RecordTypeRow
              title="Import as"
              recordTypes={recordTypes}
              value={mapping.recordType}
              onChange={(recordType) => void flow.changeRecordType(input, recordType)}
            />
          )}
        </Card>
        {questions.map((question) => (
          <QuestionCard
            key={question.id}
            question={question}
            answer={mapping.answers[question.id]}
            onAnswer={(answer) =>
              editMapping({ ...mapping, answers: { ...mapping.answers, [question.id]: answer } })
            }
          />
        ))}
        <Group
          title="Where each column goes"
          footer={omissions.length > 0 ? `Left out: ${omissions.join(' and ')}.` : undefined}
        >
          <Card>
            {filledColumns.map(({ header, index, samples }) => {
              const target = mapping.targets[index];
              const label = targetOptions.find((option) => option.target === target)?.label ?? '';
              return (
                <MenuRow
                  key={index}
                  title={header}
                  subtitle={samples
                    .map((sample) => sample.slice(0, MAX_SAMPLE_LENGTH).replace(/\s+/g, ' '))
                    .join(', ')}
                  value={label}
                  trailing={
                    <Text
                      variant="secondary"
                      weight="medium"
                      color={target === SKIP ? 'secondaryText' : 'accent'}
                      numberOfLines={2}
                    >
                      {label}
                    </Text>
                  }
                  items={targetOptions.map((option) => ({
                    label: option.label,
                    isSelected: option.target === target,
                    onSelect: () => editMapping(changeTarget(mapping, index, option.target)),
                  }))}
                />
              );
            })}
          </Card>
        </Group>
      </ScrollContent>
      <ActionBar
        note={
          openQuestionCount > 0
            ? `Answer ${formatCount(openQuestionCount, 'question')} first`
            : undefined
        }
      >
        <Button
          label="Preview"
          isDisabled={!isCurrent || openQuestionCount > 0}
          onPress={() => void flow.previewImport(input)}
        />
      </ActionBar>
    </>
  );
}
