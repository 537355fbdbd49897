import Big from 'big.js';

export type DecimalSeparator = 'point' | 'comma';

interface NumberParts {
  /** The decimal string under each separator with which the text is a valid number. */
  point?: string;
  comma?: string;
  /** The text around the digits, such as "€", "USD" or "%". */
  unit: string;
}

const MAX_NUMBER_LENGTH = 60;
const NUMBER_PATTERN =
  /^([^\d.,]*|[A-Za-z]+\. ?)([.,]?\d(?:[\d.,'’ ]*\d)?(?:e[+-]?\d{1,3})?)(\D*)$/i;
/** Groups have three digits, or two in the Indian system ("12,34,567"). */
const POINT_PATTERN = /^(\d*|[1-9]\d{0,2}(([,'’ ]\d{3})+|(,\d{2})+,\d{3}))(\.\d+)?(e[+-]?\d+)?$/i;
const COMMA_PATTERN = /^(\d*|[1-9]\d{0,2}([.'’ ]\d{3})+)(,\d+)?(e[+-]?\d+)?$/i;

/** Parses any common spelling of a number with an optional unit. Returns null for other text. */
export function parseNumberParts(text: string): NumberParts | null {
  if (text.length > MAX_NUMBER_LENGTH) return null;
  // NFKC turns no-break spaces and full-width digits into ASCII. "12,-" is a whole amount.
  const match = NUMBER_PATTERN.exec(text.normalize('NFKC').replace(/[.,][-–]+(?=\D*$)/, ''));
  if (!match) return null;
  const [, prefix = '', digits = '', suffix = ''] = match;
  const isNegative =
    /[-−–]/.test(prefix + suffix) || (prefix.includes('(') && suffix.includes(')'));
  const formatDecimal = (decimal: string) =>
    new Big(decimal)
      .times(isNegative ? -1 : 1)
      .plus(0)
      .toFixed();
  const point = POINT_PATTERN.test(digits)
    ? formatDecimal(digits.replace(/[,'’ ]/g, ''))
    : undefined;
  const comma = COMMA_PATTERN.test(digits)
    ? formatDecimal(digits.replace(/[.'’ ]/g, '').replace(',', '.'))
    : undefined;
  if (point === undefined && comma === undefined) return null;
  return { point, comma, unit: (prefix + suffix).replace(/[-−–+()\s]/g, '') };
}

/** Returns the separator that `parts` proves, `ambiguous` if it depends on one, or null if neither. */
export function getNumberEvidence({
  point,
  comma,
}: NumberParts): DecimalSeparator | 'ambiguous' | null {
  if (point === comma) return null;
  if (point && comma) return 'ambiguous';
  return point ? 'point' : 'comma';
}

/** Returns a decimal string, or undefined if `parts` is ambiguous and `separator` is undefined. */
export function resolveNumber(
  parts: NumberParts,
  separator: DecimalSeparator | undefined,
): string | undefined {
  if (getNumberEvidence(parts) !== 'ambiguous') return parts.point ?? parts.comma;
  return separator && parts[separator];
}
