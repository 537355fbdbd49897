import { useEffect, useState } from 'react';
import { JobCancelledError } from '../../import-export/job';
import { analyzeColumns } from '../../import-export/mapping/analyzeColumns';
import type { Question } from '../../import-export/mapping/importMapping';
import type { Target } from '../../import-export/mapping/targets';
import type { TableInput } from './importSteps';

/** Finds the questions that the current targets raise. `isCurrent` is false while that runs. */
export function useQuestions({
  table,
  customFields,
  mapping: { recordType, targets },
}: TableInput) {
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
