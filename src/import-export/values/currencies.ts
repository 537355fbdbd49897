import { data as currencies } from 'currency-codes';
import { foldText } from '../../domain/text';

/** The currencies that write each symbol, most common first. */
const CURRENCIES_BY_SYMBOL: Record<string, string[]> = {
  $: ['USD', 'CAD', 'AUD', 'NZD', 'SGD', 'HKD', 'MXN', 'ARS', 'CLP', 'COP', 'TWD'],
  '¥': ['JPY', 'CNY'],
  kr: ['SEK', 'NOK', 'DKK', 'ISK'],
};
const CODES_BY_SYMBOL = {
  ...{ '€': 'EUR', euros: 'EUR', '£': 'GBP', britishpound: 'GBP', '₹': 'INR', rs: 'INR' },
  ...{ us$: 'USD', $us: 'USD', ca$: 'CAD', c$: 'CAD', a$: 'AUD', au$: 'AUD', nz$: 'NZD' },
  ...{ mx$: 'MXN', hk$: 'HKD', s$: 'SGD', r$: 'BRL', fr: 'CHF', sfr: 'CHF', zl: 'PLN', kc: 'CZK' },
  ...{ '₩': 'KRW', '₽': 'RUB', '₺': 'TRY', '₪': 'ILS', '₴': 'UAH', 円: 'JPY', japaneseyen: 'JPY' },
};

function createCurrencyKey(text: string): string {
  return foldText(text).replace(/[\s.]/g, '');
}

const codesByKey = new Map([
  ...currencies.map(({ code, currency }) => [createCurrencyKey(currency), code] as const),
  ...currencies.map(({ code }) => [code.toLowerCase(), code] as const),
  ...Object.entries(CODES_BY_SYMBOL),
]);
const sharedSymbols = new Map(Object.entries(CURRENCIES_BY_SYMBOL));

/**
 * Returns the ISO 4217 code of a code, name or symbol. A symbol that several currencies share
 * means `defaultCurrency` if that is one of them.
 */
export function findCurrency(text: string, defaultCurrency: string): string | undefined {
  const key = createCurrencyKey(text);
  const candidates = sharedSymbols.get(key);
  if (candidates) return candidates.includes(defaultCurrency) ? defaultCurrency : candidates[0];
  const embeddedCode = /\b[A-Z]{3}\b|[€£]/.exec(text)?.[0] ?? '';
  return codesByKey.get(key) ?? codesByKey.get(embeddedCode.toLowerCase());
}
