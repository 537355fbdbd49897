/** A spreadsheet evaluates a cell that starts with one of these. Apostrophes before it are data. */
export const FORMULA_START = /^'*[=+\-@\t\r]/;

/** Outlook's empty dates, HubSpot's empty property and Zoho's empty choice. */
const EMPTY_PLACEHOLDER =
  /^(0{1,2}[/.]0{1,2}[/.]00|0000-00-00( 00:00:00)?|0?1[/.]0?1[/.]4501|\((no value|kein wert|aucune valeur|sin valor)\)|-none-)$/i;
const MISSING_VALUE =
  /^(-+|–|—|\?|n\/a|na|n\.a\.|k\.a\.|#n\/a|#nv|null|nan|tbd|unknown|none|keine?|keine angabe|ohne|aucune?|ninguno|ninguna)$/i;

/** Returns the text that a cell stands for, without padding or formula protection. */
export function cleanCell(cell: string): string {
  const text = cell.replaceAll('\0', '').trim();
  if (text.startsWith("'") && FORMULA_START.test(text)) return text.slice(1);
  if (EMPTY_PLACEHOLDER.test(text)) return '';
  // Exporters write ="007" to make Excel keep leading zeros.
  return /^="([^"]*)"$/.exec(text)?.[1] ?? text;
}

/** Returns whether `text` means "no value" in a column of dates, numbers or email addresses. */
export function isMissingValue(text: string): boolean {
  return text === '' || MISSING_VALUE.test(text);
}
