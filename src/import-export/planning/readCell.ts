import { quoteValue, RowError } from '../errors';
import type { Column } from '../mapping/analyzeColumns';
import { findChoiceValue } from '../mapping/choiceAliases';
import { isMissingValue } from '../values/cells';
import { findCurrency } from '../values/currencies';
import {
  buildInstant,
  isLocalMidnight,
  parseDateParts,
  resolveDate,
  type TimeParts,
} from '../values/dates';
import { parseLabeledValues } from '../values/lists';
import { parseNumberParts, resolveNumber } from '../values/numbers';
import { parseRecurrence } from '../values/recurrence';

export interface CellContext {
  defaultCurrency: string;
  /** The row's time of day, when a column of its own holds it. */
  timeParts?: TimeParts;
}

const PERCENT = 100;

function createCellError(column: Column, text: string, expected: string): RowError {
  return new RowError(`${column.header}: ${quoteValue(text)} is not ${expected}`);
}

function readDate(column: Column, text: string, context: CellContext): string | undefined {
  const parts = parseDateParts(text);
  if (!parts) throw createCellError(column, text, 'a date');
  const isoDate = resolveDate(parts, column.dateOrder);
  if (!isoDate || column.field?.type === 'date') return isoDate;
  const takesRowTime = column.target === 'dueAt' || column.target === 'occurredAt';
  const timeParts =
    takesRowTime && isLocalMidnight(parts.timeParts) ? context.timeParts : parts.timeParts;
  const isAllDay = column.field?.type === 'dueDate' && isLocalMidnight(timeParts);
  return isAllDay ? isoDate : buildInstant(isoDate, timeParts);
}

function readAmount(column: Column, text: string, context: CellContext): string | undefined {
  const parts = parseNumberParts(text);
  // An unknown unit could be a multiplier, as in "12k".
  if (!parts || (parts.unit && !findCurrency(parts.unit, context.defaultCurrency)))
    throw createCellError(column, text, 'an amount');
  return resolveNumber(parts, column.decimalSeparator);
}

function readNumber(column: Column, text: string, context: CellContext): number | undefined {
  const parts = parseNumberParts(text);
  if (
    !parts ||
    !(/^(%|days?)?$/i.test(parts.unit) || findCurrency(parts.unit, context.defaultCurrency))
  )
    throw createCellError(column, text, 'a number');
  const decimal = resolveNumber(parts, column.decimalSeparator);
  if (decimal === undefined) return undefined;
  if (column.target !== 'probability') return Number(decimal);
  return Math.round(Number(decimal) * (column.holdsFractions ? PERCENT : 1));
}

function readTypedCell(column: Column, text: string, context: CellContext): unknown {
  switch (column.field?.type) {
    case 'amount':
      return readAmount(column, text, context);
    case 'number':
      return readNumber(column, text, context);
    case 'currency': {
      const currency = findCurrency(text, context.defaultCurrency);
      if (!currency && !/^[A-Z]{3}$/.test(text)) throw createCellError(column, text, 'a currency');
      return currency ?? text;
    }
    case 'boolean': {
      const value = findChoiceValue(text, 'boolean');
      if (!value) throw createCellError(column, text, 'yes or no');
      return value === 'true';
    }
    default:
      return readDate(column, text, context);
  }
}

function readChoice(column: Column, text: string, options: readonly { value: string }[]) {
  if (!column.choiceValues) {
    const option =
      options.find(({ value }) => value === text) ??
      options.find(({ value }) => value.toLowerCase() === text.toLowerCase());
    return option?.value ?? text;
  }
  if (column.choiceValues.has(text) || isMissingValue(text)) return column.choiceValues.get(text);
  throw createCellError(column, text, 'one of the choices');
}

/**
 * Converts the non-empty `text` to the value of `column.field`. Returns undefined for a missing
 * value or an unanswered question. Throws `RowError` for unreadable text.
 */
export function readCell(column: Column, text: string, context: CellContext): unknown {
  switch (column.field?.type) {
    case 'choice':
      return readChoice(column, text, column.field.options);
    case 'labeledValues':
      return parseLabeledValues(text);
    case 'amount':
    case 'number':
    case 'currency':
    case 'boolean':
    case 'date':
    case 'dateTime':
    case 'dueDate':
      return isMissingValue(text) ? undefined : readTypedCell(column, text, context);
    default: {
      if (column.target !== 'recurrence') return text;
      const recurrence = parseRecurrence(text);
      if (!recurrence) throw createCellError(column, text, 'a rule like “weekly from 2027-01-15”');
      return recurrence;
    }
  }
}
