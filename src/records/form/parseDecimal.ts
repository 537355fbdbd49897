/** Returns `text` as a decimal string with a point, or null if it is not a plain decimal number. */
export function parseDecimal(text: string, decimalSeparator: string): string | null {
  const [, sign = '', whole = '', separator, fraction = ''] =
    /^(-?)(\d*)(\D)?(\d*)$/.exec(text.replace(/\s/g, '')) ?? [];
  if (whole + fraction === '' || (separator && separator !== decimalSeparator)) return null;
  return `${sign}${whole.replace(/^0+/, '') || '0'}${fraction && `.${fraction}`}`;
}
