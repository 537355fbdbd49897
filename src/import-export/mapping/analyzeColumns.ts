import { CUSTOM_PATH_PREFIX } from '../../domain/customFields';
import type { FieldKind } from '../../domain/fields';
import { iterateBatches, type JobControl } from '../job';
import { getSampleValues, type Table } from '../readers/table';
import { isMissingValue } from '../values/cells';
import { getDateEvidence, parseDateParts, type DateOrder } from '../values/dates';
import { getNumberEvidence, parseNumberParts, type DecimalSeparator } from '../values/numbers';
import { findChoiceValue } from './choiceAliases';
import type { ImportMapping, Question } from './importMapping';
import { getQualifiedHeader } from './matchHeader';
import type { QualifiedHeader } from './qualifiedHeaders';
import { listTargets, SKIP, type CustomField, type Target } from './targets';

/** A mapped column with everything that reading its cells needs. */
export interface Column {
  index: number;
  header: string;
  target: Target;
  field?: FieldKind & { label?: string };
  qualifiedHeader: QualifiedHeader | null;
  dateOrder?: DateOrder;
  decimalSeparator?: DecimalSeparator;
  /** Set when a percentage column holds fractions, so that 0.6 means 60%. */
  holdsFractions?: boolean;
  /** The choice value for each cell text. Undefined while its question has no answer. */
  choiceValues?: Map<string, string | undefined>;
}

interface Analysis {
  table: Table;
  mapping: ImportMapping;
  control: JobControl;
  questions: Question[];
}

const MAX_CHOICE_QUESTION_COUNT = 40;
const OTHER_COLUMN_SAMPLE_COUNT = 100;

function getOnlyItem<Item>(items: Set<Item>): Item | undefined {
  return items.size === 1 ? [...items][0] : undefined;
}

/** Records `question` and returns its answer, if it has one. */
function askQuestion(
  analysis: Analysis,
  column: Column,
  question: Omit<Question, 'id' | 'header'>,
) {
  const id = [column.index, column.target, question.value].join(':');
  analysis.questions.push({ ...question, id, header: column.header });
  return analysis.mapping.answers[id];
}

/** Returns the date order that the file's other date columns prove, if they agree. */
function findTableDateOrder(table: Table): DateOrder | undefined {
  const orders = new Set<DateOrder>();
  table.headers.forEach((_header, index) => {
    const dates = getSampleValues(table, index, OTHER_COLUMN_SAMPLE_COUNT).map(parseDateParts);
    if (dates.includes(null)) return;
    for (const evidence of dates.map((parts) => parts && getDateEvidence(parts)))
      if (evidence && evidence !== 'ambiguous') orders.add(evidence);
  });
  return getOnlyItem(orders);
}

/** Returns the formats that `values` prove, and the first value whose reading depends on one. */
async function collectEvidence<Format>(
  { control }: Analysis,
  values: string[],
  getEvidence: (value: string) => Format | 'ambiguous' | null,
) {
  const formats = new Set<Format>();
  let example: string | undefined;
  for await (const batch of iterateBatches(values, control)) {
    for (const value of batch) {
      const evidence = getEvidence(value);
      if (evidence === 'ambiguous') example ??= value;
      else if (evidence) formats.add(evidence);
    }
  }
  return { formats, example };
}

async function decideDateOrder(analysis: Analysis, column: Column, values: string[]) {
  const { formats: orders, example } = await collectEvidence<DateOrder>(
    analysis,
    values,
    (value) => {
      const parts = parseDateParts(value);
      return parts && getDateEvidence(parts);
    },
  );
  if (example === undefined || orders.size === 1) return getOnlyItem(orders);
  const { dayFirst = '', monthFirst = '', isDotted } = parseDateParts(example) ?? {};
  // No locale writes the month first with dots.
  const impliedOrder = isDotted ? 'dayFirst' : findTableDateOrder(analysis.table);
  if (orders.size === 0 && impliedOrder) return impliedOrder;
  const options = [
    { value: 'monthFirst', label: monthFirst },
    { value: 'dayFirst', label: dayFirst },
  ];
  return askQuestion(analysis, column, { kind: 'dateOrder', value: example, options }) as
    DateOrder | undefined;
}

async function decideNumberFormat(analysis: Analysis, column: Column, values: string[]) {
  const { formats: separators, example } = await collectEvidence<DecimalSeparator>(
    analysis,
    values,
    (value) => {
      const parts = parseNumberParts(value);
      return parts && getNumberEvidence(parts);
    },
  );
  if (example === undefined || separators.size === 1) return getOnlyItem(separators);
  const { point = '', comma = '', unit = '' } = parseNumberParts(example) ?? {};
  if (separators.size === 0) {
    // These currencies never have three decimal places, and a workbook stores numbers with a point.
    if (/[$€£¥]|^(USD|EUR|GBP)$/.test(unit)) return example.includes(',') ? 'point' : 'comma';
    const isPercentage = column.target === 'probability';
    if (isPercentage) return example.includes(',') ? 'comma' : 'point';
    if (analysis.table.format === 'xlsx' && example === point) return 'point';
  }
  const options = [
    { value: 'point', label: point },
    { value: 'comma', label: comma },
  ];
  return askQuestion(analysis, column, { kind: 'decimalSeparator', value: example, options }) as
    DecimalSeparator | undefined;
}

function decideChoiceValues(analysis: Analysis, column: Column, values: string[]) {
  const options = column.field?.type === 'choice' ? column.field.options : [];
  const vocabulary = `${analysis.mapping.recordType}.${column.target}`;
  const choiceValues = new Map<string, string | undefined>();
  let questionCount = 0;
  for (const value of values) {
    const knownValue = findChoiceValue(value, vocabulary, options);
    if (knownValue) choiceValues.set(value, knownValue);
    else if (!isMissingValue(value) && questionCount < MAX_CHOICE_QUESTION_COUNT) {
      questionCount += 1;
      choiceValues.set(value, askQuestion(analysis, column, { kind: 'choice', value, options }));
    }
  }
  return choiceValues;
}

function holdsFractions(values: string[]): boolean {
  const numbers = values.filter((value) => !isMissingValue(value));
  return (
    numbers.every((value) => /^(0?[.,]\d+|[01]([.,]0+)?)$/.test(value)) &&
    numbers.some((value) => /[.,]/.test(value))
  );
}

async function analyzeColumn(analysis: Analysis, column: Column): Promise<Column> {
  const getValues = () => getSampleValues(analysis.table, column.index, Infinity);
  switch (column.field?.type) {
    case 'date':
    case 'dateTime':
    case 'dueDate':
      return { ...column, dateOrder: await decideDateOrder(analysis, column, getValues()) };
    case 'amount':
    case 'number':
      return {
        ...column,
        decimalSeparator: await decideNumberFormat(analysis, column, getValues()),
        holdsFractions: column.target === 'probability' && holdsFractions(getValues()),
      };
    case 'choice':
      if (column.target.startsWith(CUSTOM_PATH_PREFIX)) return column;
      return { ...column, choiceValues: decideChoiceValues(analysis, column, getValues()) };
    default:
      return column;
  }
}

/** Decides the date order, number format and choice values of each mapped column, or asks. */
export async function analyzeColumns(
  table: Table,
  mapping: ImportMapping,
  customFields: readonly CustomField[],
  control: JobControl = {},
): Promise<{ columns: Column[]; questions: Question[] }> {
  const analysis: Analysis = { table, mapping, control: { signal: control.signal }, questions: [] };
  const fieldsByTarget = new Map<Target, FieldKind | undefined>(
    listTargets(mapping.recordType, customFields).map(({ target, field }) => [target, field]),
  ).set('createdAt', { type: 'dateTime' });
  const columns: Column[] = [];
  for (const [index, target] of mapping.targets.entries()) {
    if (target === SKIP) continue;
    const header = table.headers[index] ?? '';
    const qualifiedHeader = getQualifiedHeader(header, mapping.recordType);
    const field = fieldsByTarget.get(target);
    columns.push(await analyzeColumn(analysis, { index, header, target, field, qualifiedHeader }));
  }
  return { columns, questions: analysis.questions };
}
