import uniq from 'lodash/uniq';
import { CUSTOM_PATH_PREFIX } from '../../domain/customFields';
import type { HistoryType } from '../../domain/entities/history';
import type { RecordType } from '../../domain/entityTypes';
import { quoteValue, RowError } from '../errors';
import type { Column } from '../mapping/analyzeColumns';
import { findChoiceValue } from '../mapping/choiceAliases';
import { APPEND_TO_NOTES, getNotesFieldName, VALUE_LABEL } from '../mapping/targets';
import type { Table, TableRow } from '../readers/table';
import { isMissingValue } from '../values/cells';
import { findCurrency } from '../values/currencies';
import { parseTimeParts } from '../values/dates';
import { convertHtmlCell } from '../values/htmlCells';
import { parseTags } from '../values/lists';
import { splitMailbox } from '../values/names';
import { parseNumberParts } from '../values/numbers';
import { readAddress } from './readAddress';
import { readCell, type CellContext } from './readCell';
import { readEmails, readFullName, readPhones } from './readContactDetails';
import type { Cell, LinkKind, LinkReference, RowDraft } from './rowDraft';

interface RowReaderOptions {
  table: Table;
  recordType: RecordType;
  columns: Column[];
  defaultCurrency: string;
  usesEmailAsName: boolean;
}

/** Targets that are read together with other cells of the row. */
const COMBINED_TARGETS = new Set([
  'email',
  'phone',
  'address',
  'fullName',
  'secondLastName',
  'timeOfDay',
  'outcome',
  VALUE_LABEL,
]);
/** Columns that can name several records, separated by semicolons. */
const LIST_HEADER =
  /^(associated|zugehörige|zugeordnete)|(associée?|asociad[oa])s?$|^(contacts|companies|participants|asistentes)$|attendees|teilnehmer/i;
const DERIVED_SUBJECT_LENGTH = 80;

/** Products export each kind of activity to its own file, whose headers show the kind. */
const HISTORY_TYPE_HEADERS: [HistoryType, RegExp][] = [
  ['call', /\bcall|anruf|\bappel|llamada/i],
  ['meeting', /meeting|event|location|all ?day|attendees|besprechung|réunion|reunión/i],
  ['email', /^email (subject|body|direction)|^(bcc|cc)\b/i],
];

function listCells({ cells }: TableRow, columns: Column[]): Cell[] {
  return columns.flatMap((column, position) => {
    const text = cells[column.index];
    if (!text) return [];
    const hasLabelColumn = columns[position - 1]?.target === VALUE_LABEL;
    return { column, text, valueLabel: hasLabelColumn ? cells[column.index - 1] : undefined };
  });
}

/** A record links to one record of each type. Further names in the cell go to the notes. */
function readLinkCell(draft: RowDraft, { column, text }: Cell): void {
  const [kind, part] = column.target.split('.') as [LinkKind, keyof LinkReference];
  const isList = part === 'id' || part === 'email' || LIST_HEADER.test(column.header);
  const firstItem = (isList ? text.split(';')[0]?.trim() : text) ?? '';
  if (firstItem !== text && part !== 'id') draft.noteParagraphs.push(`${column.header}: ${text}`);
  if (part !== 'name' && isMissingValue(firstItem)) return;

  const reference = (draft.links[kind] ??= {});
  if (kind === 'contact' && part === 'name') {
    const { name, email } = splitMailbox(firstItem);
    reference.name = name || undefined;
    reference.email ??= email || undefined;
  } else if (reference[part] === undefined) reference[part] = firstItem;
  else if (reference[part] !== firstItem && firstItem === text)
    draft.noteParagraphs.push(`${column.header}: ${text}`);
}

/** Under the header of this app's own export, markup is text that the user typed. */
function readNoteCell({ column, text }: Cell): string {
  return column.header === column.field?.label ? text : convertHtmlCell(text);
}

function readSingleCell(draft: RowDraft, cell: Cell, context: CellContext): void {
  const { column, text } = cell;
  const { target } = column;
  if (target === 'id') draft.id = text;
  else if (target === 'tags')
    draft.values.tags = uniq([...((draft.values.tags ?? []) as string[]), ...parseTags(text)]);
  else if (target === getNotesFieldName(draft.recordType))
    draft.noteParagraphs.push(readNoteCell(cell));
  else if (target === APPEND_TO_NOTES) draft.noteParagraphs.push(`${column.header}: ${text}`);
  else if (target.includes('.') && !target.startsWith(CUSTOM_PATH_PREFIX))
    readLinkCell(draft, cell);
  else {
    const value = readCell(column, text, context);
    if (value === undefined) return;
    if (target === 'createdAt') draft.createdAt = value as string;
    else if (target.startsWith(CUSTOM_PATH_PREFIX))
      draft.custom[target.slice(CUSTOM_PATH_PREFIX.length)] = value;
    else draft.values[target] = value;
  }
}

function completeOpportunity({ values }: RowDraft, cells: Cell[], defaultCurrency: string): void {
  const outcomeCell = cells.find(({ column }) => column.target === 'outcome');
  const outcome = outcomeCell && findChoiceValue(outcomeCell.text, 'opportunity.outcome');
  if (outcome === 'won' || outcome === 'lost') {
    // The row's probability belongs to the last open stage, which the outcome replaces.
    if (values.stage !== outcome) delete values.probability;
    values.stage = outcome;
  }
  if (values.stage !== 'won' && values.stage !== 'lost') delete values.closedAt;

  const amountCell = cells.find(({ column }) => column.target === 'amount');
  if (!amountCell || values.currency) return;
  const unit =
    parseNumberParts(amountCell.text)?.unit ||
    /[$€£¥]|\b[A-Z]{3}\b/.exec(amountCell.column.header)?.[0];
  const currency = unit && findCurrency(unit, defaultCurrency);
  if (currency) values.currency = currency;
}

/** An end time implies the first of `endStatuses`. A reopened record has none. */
function reconcileEndTime({ values }: RowDraft, fieldName: string, endStatuses: unknown[]): void {
  if (!values[fieldName]) return;
  values.status ??= endStatuses[0];
  if (!endStatuses.includes(values.status)) delete values[fieldName];
}

/** A card with only a company describes the organization itself. */
function convertToOrganization(draft: RowDraft, cells: Cell[]): RowDraft {
  const getText = (header: string) => cells.find(({ column }) => column.header === header)?.text;
  const { phone, address, tags } = draft.values;
  const values = {
    name: draft.links.organization?.name,
    website: getText('Website'),
    phone,
    address,
    tags,
  };
  const fieldHeaders = ['Organization', 'Website', 'Phone', 'Address', 'Tags', 'ID', 'Notes'];
  const otherLines = cells
    .filter(({ column }) => !fieldHeaders.includes(column.header))
    .map(({ column, text }) => `${column.header}: ${text}`);
  return {
    recordType: 'organization',
    id: draft.id,
    values: Object.fromEntries(Object.entries(values).filter(([, value]) => value)),
    custom: {},
    links: {},
    noteParagraphs: [getText('Notes') ?? [], otherLines].flat(),
  };
}

/** Returns the function that converts a row. It throws `RowError` for a cell that it cannot read. */
export function createRowReader(options: RowReaderOptions): (row: TableRow) => RowDraft {
  const { table, recordType, columns, defaultCurrency } = options;
  const mappedTargets = new Set(columns.map(({ target }) => target));
  const [impliedHistoryType = 'note'] =
    HISTORY_TYPE_HEADERS.find(([, pattern]) =>
      table.headers.some((header) => pattern.test(header)),
    ) ?? [];

  const isSubjectOptional = columns.every(
    ({ target, header }) => target !== 'subject' || /^note title$/i.test(header),
  );

  function completeContact(draft: RowDraft, cells: Cell[]): RowDraft {
    const fullName = cells.find(({ column }) => column.target === 'fullName')?.text;
    if (fullName) readFullName(draft, fullName, mappedTargets);
    const secondLastName = cells.find(({ column }) => column.target === 'secondLastName')?.text;
    if (secondLastName)
      draft.values.lastName = [draft.values.lastName, secondLastName].filter(Boolean).join(' ');
    const hasName = Boolean(draft.values.firstName || draft.values.lastName);
    if (!hasName && table.format === 'cards' && draft.links.organization)
      return convertToOrganization(draft, cells);
    readEmails(
      draft,
      cells.filter(({ column }) => column.target === 'email'),
    );
    if (!hasName && options.usesEmailAsName && draft.values.email)
      draft.values.firstName = draft.values.email;
    return draft;
  }

  function completeHistory({ values, noteParagraphs }: RowDraft): void {
    if (!mappedTargets.has('type')) values.type = impliedHistoryType;
    // An export of notes has text, and either no subject or an optional "Note Title".
    const firstLine = noteParagraphs[0]?.split('\n')[0];
    if (!values.subject && isSubjectOptional && firstLine)
      values.subject = [...firstLine].slice(0, DERIVED_SUBJECT_LENGTH).join('');
  }

  return (row) => {
    const extraCell = row.cells.slice(table.headers.length).find(Boolean);
    if (extraCell)
      throw new RowError(
        `${quoteValue(extraCell)} is past the last column. A value may need quotation marks.`,
      );

    const cells = listCells(row, columns);
    const findCells = (target: string) => cells.filter(({ column }) => column.target === target);
    const timeText = findCells('timeOfDay')[0]?.text ?? '';
    const timeParts = isMissingValue(timeText) ? undefined : parseTimeParts(timeText);
    if (timeParts === null) throw new RowError(`${quoteValue(timeText)} is not a time of day`);

    const draft: RowDraft = { recordType, values: {}, custom: {}, links: {}, noteParagraphs: [] };
    for (const cell of cells)
      if (!COMBINED_TARGETS.has(cell.column.target))
        readSingleCell(draft, cell, { defaultCurrency, timeParts });
    if (mappedTargets.has('phone')) readPhones(draft, findCells('phone'));
    if (mappedTargets.has('address')) readAddress(draft, findCells('address'));

    if (recordType === 'contact') return completeContact(draft, cells);
    if (recordType === 'opportunity') completeOpportunity(draft, cells, defaultCurrency);
    if (recordType === 'history') completeHistory(draft);
    if (recordType === 'task') reconcileEndTime(draft, 'completedAt', ['done']);
    if (recordType === 'case') reconcileEndTime(draft, 'resolvedAt', ['closed', 'resolved']);
    return draft;
  };
}
