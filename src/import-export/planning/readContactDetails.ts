import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { emailSchema } from '../../domain/fields';
import type { LabeledValue } from '../../services/deviceContacts';
import { quoteValue, RowError } from '../errors';
import { isMissingValue } from '../values/cells';
import { isFaxLabel, splitEmails, splitPhones } from '../values/lists';
import { splitFullName } from '../values/names';
import type { Cell, RowDraft } from './rowDraft';

/** Outlook exports a colleague's directory path in place of an email address. */
const EXCHANGE_ADDRESS = /^\/o=/i;
const PREFERRED_LABEL_PREFIX = '* ';

/** Returns the values of `cells` with their labels, the preferred one first. */
function listEntries(cells: Cell[], splitValues: (text: string) => string[]): LabeledValue[] {
  const sortedCells = sortBy(
    cells.filter(({ text }) => !isMissingValue(text)),
    ({ valueLabel }) => !valueLabel?.startsWith(PREFERRED_LABEL_PREFIX),
    ({ column }) => column.qualifiedHeader?.rank ?? 0,
  );
  const entries = sortedCells.flatMap(({ column, text, valueLabel }) => {
    const label = valueLabel?.replace(/^\* ?/, '') ?? column.qualifiedHeader?.label ?? '';
    return splitValues(text).map((value) => ({ label, value }));
  });
  return uniqBy(entries, ({ value }) => value.toLowerCase());
}

function getEntries(draft: RowDraft, fieldName: string): LabeledValue[] {
  return (draft.values[fieldName] as LabeledValue[] | undefined) ?? [];
}

const isValidEmail = ({ value }: LabeledValue) => emailSchema.safeParse(value).success;

/** Beside a valid address, an invalid one goes to the notes. On its own it is an error. */
export function readEmails(draft: RowDraft, cells: Cell[]): void {
  const directoryCells = cells.filter(({ text }) => EXCHANGE_ADDRESS.test(text));
  const entries = listEntries(
    cells.filter((cell) => !directoryCells.includes(cell)),
    splitEmails,
  );
  const primaryEntry = entries.find(isValidEmail);
  if (entries[0] && !primaryEntry && !getEntries(draft, 'additionalEmails').some(isValidEmail))
    throw new RowError(`${quoteValue(entries[0].value)} is not an email address`);

  const otherEntries = [
    ...entries.filter((entry) => entry !== primaryEntry),
    ...getEntries(draft, 'additionalEmails'),
  ];
  const invalidTexts = otherEntries
    .filter((entry) => !isValidEmail(entry))
    .map(({ value }) => value);
  for (const text of [...invalidTexts, ...directoryCells.map((cell) => cell.text)])
    draft.noteParagraphs.push(`Email: ${text}`);
  if (primaryEntry) draft.values.email = primaryEntry.value;
  if (otherEntries.length > 0) draft.values.additionalEmails = otherEntries.filter(isValidEmail);
}

export function readPhones(draft: RowDraft, cells: Cell[]): void {
  const entries = listEntries(cells, splitPhones);
  const primaryEntry = entries.find(({ label }) => !isFaxLabel(label) && label !== 'Assistant');
  const otherEntries = entries.filter((entry) => entry !== primaryEntry);
  if (primaryEntry) draft.values.phone = primaryEntry.value;
  if (otherEntries.length === 0) return;
  if (draft.recordType === 'contact')
    draft.values.additionalPhones = [...otherEntries, ...getEntries(draft, 'additionalPhones')];
  else draft.noteParagraphs.push(...otherEntries.map(({ value }) => `Phone: ${value}`));
}

/**
 * Fills the name parts that have no column of their own. Beside "Vorname" or "Prénom", the column
 * "Name" or "Nom" holds the last name; beside "Apellidos", "Nombre" holds the first name.
 */
export function readFullName(draft: RowDraft, fullName: string, mappedTargets: Set<string>): void {
  const { firstName = '', lastName = '' } = draft.values as Record<string, string | undefined>;
  const hasFirstNameColumn = mappedTargets.has('firstName');
  if (hasFirstNameColumn === mappedTargets.has('lastName')) {
    if (!firstName && !lastName) Object.assign(draft.values, splitFullName(fullName));
  } else if (hasFirstNameColumn) {
    const includesFirstName = firstName !== '' && fullName.startsWith(`${firstName} `);
    draft.values.lastName = includesFirstName ? fullName.slice(firstName.length + 1) : fullName;
  } else {
    const includesLastName = lastName !== '' && fullName.endsWith(` ${lastName}`);
    draft.values.firstName = includesLastName ? fullName.slice(0, -lastName.length - 1) : fullName;
  }
}
