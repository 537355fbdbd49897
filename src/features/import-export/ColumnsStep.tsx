import upperFirst from 'lodash/upperFirst';
import { useEffect, useMemo, useState } from 'react';
import { RECORD_TYPES } from '../../domain/entityTypes';
import { getDefinition } from '../../domain/records';
import { JobCancelledError } from '../../import-export/job';
import { analyzeColumns } from '../../import-export/mapping/analyzeColumns';
import {
  changeTarget,
  type ImportMapping,
  type Question,
} from '../../import-export/mapping/importMapping';
import { listTargets, SKIP, type Target } from '../../import-export/mapping/targets';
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
import { StepIndicator } from './StepIndicator';
import type { ImportFlow } from './useImportFlow';

const SAMPLE_COUNT = 3;
const MAX_SAMPLE_LENGTH = 60;

/** Finds the questions that the current targets raise. `isCurrent` is false while that runs. */
function useQuestions({ table, customFields, mapping: { recordType, targets } }: TableInput) {
  const [result, setResult] = useState<{ targets?: Target[]; questions: Question[] }>({
    questions: [],
  });
  useEffect(() => {
    const controller = new AbortController();
    const mapping = { recordType, targets, answers: {}, usesEmailAsName: false };
    analyzeColumns(table, mapping, customFields, { signal: controller.signal }).then(
      ({ questions }) => !controller.signal.aborted && setResult({ targets, questions }),
      (error: unknown) => {
        if (!(error instanceof JobCancelledError)) throw error;
      },
    );
    return () => controller.abort();
  }, [table, customFields, recordType, targets]);
  return { questions: result.questions, isCurrent: result.targets === targets };
}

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
            <MenuRow
              title="Import as"
              value={upperFirst(getDefinition(mapping.recordType).pluralLabel)}
              items={recordTypes.map((recordType) => ({
                label: upperFirst(getDefinition(recordType).pluralLabel),
                isSelected: recordType === mapping.recordType,
                onSelect: () => void flow.changeRecordType(input, recordType),
              }))}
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
      <ActionBar>
        <Button
          label={
            openQuestionCount > 0
              ? `Answer ${formatCount(openQuestionCount, 'question')} first`
              : 'Preview'
          }
          isDisabled={!isCurrent || openQuestionCount > 0}
          onPress={() => void flow.previewImport(input)}
        />
      </ActionBar>
    </>
  );
}
