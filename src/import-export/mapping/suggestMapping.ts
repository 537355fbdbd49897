import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';
import sum from 'lodash/sum';
import { CUSTOM_PATH_PREFIX, getCustomPath } from '../../domain/customFields';
import { RECORD_TYPES, type RecordType } from '../../domain/entityTypes';
import { getDefinition } from '../../domain/records';
import { getSampleValues, type Table } from '../readers/table';
import { parseDateParts } from '../values/dates';
import { isHonorific } from '../values/names';
import { parseRecurrence } from '../values/recurrence';
import { REASON_HEADER } from '../writers/writeSkippedRows';
import { TYPE_NOUNS } from './aliases';
import { findChoiceValue } from './choiceAliases';
import { createTextKey, parseAliases } from './headerKeys';
import type { ImportMapping } from './importMapping';
import { matchHeader } from './matchHeader';
import {
  acceptsManyColumns,
  APPEND_TO_NOTES,
  listStandardTargets,
  NEW_CUSTOM_FIELD,
  SKIP,
  VALUE_LABEL,
  type CustomField,
  type Target,
} from './targets';

/** Unmatched columns past this count go to the notes, so that forms stay usable. */
const MAX_NEW_CUSTOM_FIELD_COUNT = 20;
const SAMPLE_COUNT = 50;
const MAX_LABEL_LENGTH = 100;

/** Marks an exported custom field whose label is also a standard column header. */
export const CUSTOM_HEADER_SUFFIX = ' (custom)';

/** A product can spread one of these over columns of which a row fills one: "Contact" or "Lead". */
const ALTERNATING_TARGETS = new Set(['contact.name', 'website', 'closedAt']);

const isDate = (value: string) => parseDateParts(value) !== null;

/** For headers with several meanings: whether a column's sample values suit the target. */
const VALUE_CHECKS: Record<Target, (values: string[]) => boolean> = {
  outcome: (values) => values.every((value) => findChoiceValue(value, 'opportunity.outcome')),
  recurrence: (values) => values.every(parseRecurrence),
  timeOfDay: (values) => !values.some(isDate),
  followUpIntervalDays: (values) => values.some((value) => /\d/.test(value)),
  occurredAt: (values) => values.some((value) => /\d{4}|\d[./-]\d+[./-]\d/.test(value)),
  createdAt: (values) => values.every(isDate),
  closedAt: (values) => values.some(isDate),
  completedAt: (values) => values.some(isDate),
  resolvedAt: (values) => values.some(isDate),
  status: (values) => !values.every(isDate),
  title: (values) => !values.every(isHonorific),
};

export function isStandardHeader(header: string, recordType: RecordType): boolean {
  const headerKey = createTextKey(header);
  return listStandardTargets(recordType).some(({ label }) => createTextKey(label) === headerKey);
}

/** Returns the label of the custom field that keeps the unmatched column `header`. */
export function getNewFieldLabel(header: string, recordType: RecordType): string {
  const label = header.slice(0, MAX_LABEL_LENGTH);
  if (label.endsWith(CUSTOM_HEADER_SUFFIX)) return label.slice(0, -CUSTOM_HEADER_SUFFIX.length);
  // Without the suffix, this field would capture that header's column in every later import.
  return matchHeader(header, recordType).length > 0 ? `${label} (imported)` : label;
}

function isLabelHeader(header: string, nextHeader = ''): boolean {
  const series = /^((?:e-?mail|phone) \d+) - (?:label|type)$/i.exec(header)?.[1];
  return series !== undefined && nextHeader.startsWith(series);
}

/** An unmapped currency column would silently put every amount in the default currency. */
function isCurrencyColumn(header: string, values: string[]): boolean {
  return (
    /currency|wahrung|devise|moneda|divisa/.test(createTextKey(header)) &&
    !header.endsWith(CUSTOM_HEADER_SUFFIX) &&
    values.every((value) => /^[A-Z]{3}( - \D+)?$/.test(value))
  );
}

function areColumnsDisjoint({ rows }: Table, leftIndex: number, rightIndex: number): boolean {
  return rows.every(({ cells }) => !cells[leftIndex] || !cells[rightIndex]);
}

/** Beside first and last names a full name is not read, so it must not hide other values. */
function holdsOtherNames(table: Table, targets: (Target | undefined)[], index: number): boolean {
  const partIndexes = [targets.indexOf('firstName'), targets.indexOf('lastName')];
  if (partIndexes.includes(-1)) return false;
  const agreements = table.rows.slice(0, SAMPLE_COUNT).flatMap(({ cells }) => {
    const parts = partIndexes.flatMap((partIndex) => cells[partIndex] || []);
    const fullName = cells[index];
    return fullName && parts.length > 0 ? parts.some((part) => fullName.includes(part)) : [];
  });
  return agreements.filter(Boolean).length < agreements.length / 2;
}

/** Returns one target for each column of `table`. Only a column without data is skipped. */
function suggestTargets(
  table: Table,
  recordType: RecordType,
  customFields: readonly CustomField[],
): Target[] {
  const { headers } = table;
  const samples = headers.map((_header, index) => getSampleValues(table, index, SAMPLE_COUNT));
  const targets = samples.map((values, index): Target | undefined =>
    values.length === 0 || headers[index] === REASON_HEADER ? SKIP : undefined,
  );

  function assignTarget(index: number, target: Target) {
    const isSingleValued =
      !acceptsManyColumns(target) || (recordType === 'organization' && target === 'phone');
    const isTaken = targets.some(
      (otherTarget, otherIndex) =>
        otherTarget === target &&
        !(ALTERNATING_TARGETS.has(target) && areColumnsDisjoint(table, index, otherIndex)),
    );
    if (!(isSingleValued && isTaken)) targets[index] ??= target;
  }

  function assignCustomField(index: number, label: string) {
    for (const customField of customFields) {
      if (customField.label.toLowerCase() === label.toLowerCase())
        assignTarget(index, getCustomPath(customField.key));
    }
  }

  headers.forEach((header, index) => {
    if (!isStandardHeader(header, recordType)) assignCustomField(index, header);
    if (recordType === 'contact' && isLabelHeader(header, headers[index + 1]))
      assignTarget(index, VALUE_LABEL);
  });

  const matches = headers.flatMap((header, index) =>
    header.endsWith(CUSTOM_HEADER_SUFFIX)
      ? []
      : matchHeader(header, recordType).map((match) => ({ ...match, index })),
  );
  const targetOrder = listStandardTargets(recordType).map(({ target }) => target);
  const hasJobTitleHeader = headers.some((header) => createTextKey(header) === 'jobtitle');
  for (const { target, index, rank } of sortBy(
    matches,
    (match) => targetOrder.indexOf(match.target),
    'rank',
  )) {
    // Beside "Job Title", even an empty one, "Title" is an honorific.
    if (recordType === 'contact' && target === 'title' && hasJobTitleHeader && rank > 0) continue;
    if (target === 'fullName' && holdsOtherNames(table, targets, index)) continue;
    // Zoho writes a related record's name under "Parent ID", and its id under "Parent ID.id".
    if (target === 'related.id' && headers.includes(`${headers[index]}.id`))
      assignTarget(index, 'related.name');
    const isExactLabel = rank === 0 && target === 'title';
    if (isExactLabel || (VALUE_CHECKS[target]?.(samples[index] ?? []) ?? true))
      assignTarget(index, target);
  }

  if (recordType === 'opportunity') {
    headers.forEach((header, index) => {
      if (isCurrencyColumn(header, samples[index] ?? [])) assignTarget(index, 'currency');
    });
  }

  headers.forEach((header, index) =>
    assignCustomField(index, getNewFieldLabel(header, recordType)),
  );

  // Counting the columns that an earlier import turned into fields keeps a second import the same.
  let customFieldCount = targets.filter((target) => target?.startsWith(CUSTOM_PATH_PREFIX)).length;
  return targets.map((target) => {
    if (target) return target;
    customFieldCount += 1;
    return customFieldCount <= MAX_NEW_CUSTOM_FIELD_COUNT ? NEW_CUSTOM_FIELD : APPEND_TO_NOTES;
  });
}

export function suggestMapping(
  table: Table,
  recordType: RecordType,
  customFields: readonly CustomField[],
): ImportMapping {
  return {
    recordType,
    targets: suggestTargets(table, recordType, customFields),
    answers: {},
    usesEmailAsName: false,
  };
}

/** Returns the record type that the headers of `table` and `fileName` describe best. */
export function suggestRecordType(table: Table, fileName: string): RecordType {
  const fileKey = createTextKey(fileName);
  // A header that only one type knows is stronger evidence than one that all of them know.
  const typesByHeader = table.headers.map((header) =>
    RECORD_TYPES.filter((recordType) => matchHeader(header, recordType).length > 0),
  );
  const getScore = (recordType: RecordType) => {
    const { titleFields, pluralLabel } = getDefinition(recordType);
    const titleTargets: string[] = [...titleFields, 'fullName'];
    const hasTitle = table.headers.some((header) =>
      matchHeader(header, recordType).some(({ target }) => titleTargets.includes(target)),
    );
    const isInFileName = parseAliases(`${TYPE_NOUNS[recordType]}, ${pluralLabel}`).some((noun) =>
      fileKey.includes(noun),
    );
    const headerScore = sum(
      typesByHeader.map((types) => (types.includes(recordType) ? 1 / types.length : 0)),
    );
    return headerScore + Number(hasTitle) + Number(isInFileName);
  };
  return maxBy<RecordType>(['contact', ...RECORD_TYPES], getScore) ?? 'contact';
}
