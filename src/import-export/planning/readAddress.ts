import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import { formatAddress } from '../../domain/addresses';
import { joinAddresses } from '../values/addresses';
import type { Cell, RowDraft } from './rowDraft';

/** Pipedrive derives these columns from its "Address" column, in other spellings. */
const DERIVED_HEADER = / of address$/i;

function getBase({ column }: Cell) {
  return column.qualifiedHeader?.base ?? 'formatted';
}

function joinTexts(cells: Cell[], base: string): string {
  return cells
    .filter((cell) => getBase(cell) === base)
    .map(({ text }) => text)
    .join('\n');
}

/** Some products write the whole address and then each part again. */
function dropRepeatedParts(cells: Cell[], formatted: string): Cell[] {
  const parts = cells.filter((cell) => getBase(cell) !== 'formatted');
  const repeatedParts = parts.filter(({ text }) => formatted.includes(text));
  // One match can be chance, as for "12 Austin Road" in the city of Austin.
  const isChance = repeatedParts.length === 1 && parts.length > 1 && !/[,\n]/.test(formatted);
  return isChance ? parts : parts.filter((part) => !repeatedParts.includes(part));
}

function dropDerivedCells(cells: Cell[]): Cell[] {
  const sourceCells = cells.filter(
    (cell) => !DERIVED_HEADER.test(cell.column.header) || getBase(cell) === 'postalCode',
  );
  if (sourceCells.some((cell) => getBase(cell) === 'formatted')) return sourceCells;
  const formattedCells = cells.filter((cell) => getBase(cell) === 'formatted');
  return formattedCells.length > 0 ? formattedCells : cells;
}

function buildAddress(allCells: Cell[]): string {
  const cells = dropDerivedCells(allCells);
  const formatted = joinTexts(cells, 'formatted');
  const parts = dropRepeatedParts(cells, formatted);
  const [streetName, ...otherStreetLines] = joinTexts(parts, 'street').split('\n');
  const firstStreetLine = `${streetName} ${joinTexts(parts, 'houseNumber')}`.trim();
  const assembled = formatAddress({
    street: [firstStreetLine, ...otherStreetLines].filter(Boolean).join('\n'),
    city: joinTexts(parts, 'city'),
    region: joinTexts(parts, 'region'),
    postalCode: joinTexts(parts, 'postalCode'),
    country: joinTexts(parts, 'country'),
  });
  const otherTexts = ['email', 'phone', 'mobile', 'fax'].map((base) => joinTexts(parts, base));
  return [formatted, assembled, ...otherTexts].filter(Boolean).join('\n');
}

export function readAddress(draft: RowDraft, cells: Cell[]): void {
  const groups = groupBy(
    sortBy(cells, ({ column }) => column.qualifiedHeader?.rank),
    ({ column }) => `${column.qualifiedHeader?.label}:${column.qualifiedHeader?.seriesNumber}`,
  );
  const address = joinAddresses(
    Object.values(groups).map((groupCells) => ({
      label: groupCells[0]?.column.qualifiedHeader?.label ?? '',
      value: buildAddress(groupCells),
    })),
  );
  if (address) draft.values.address = address;
}
