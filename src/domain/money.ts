import Big from 'big.js';
import { data as currencies } from 'currency-codes';

const DEFAULT_FRACTION_DIGITS = 2;
const fractionDigitsByCurrency = new Map(currencies.map(({ code, digits }) => [code, digits]));

/** Returns the ISO 4217 minor-unit exponent of `currency`: 0 for JPY, 2 for USD, 3 for KWD. */
export function getFractionDigits(currency: string): number {
  return fractionDigitsByCurrency.get(currency) ?? DEFAULT_FRACTION_DIGITS;
}

/** Converts the decimal string `amount` to integer minor units, rounding half up. */
export function convertToMinorUnits(amount: string, currency: string): number {
  return new Big(amount)
    .times(10 ** getFractionDigits(currency))
    .round()
    .toNumber();
}
