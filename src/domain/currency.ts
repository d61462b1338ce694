// The English names of Unicode CLDR. Hermes has no Intl.DisplayNames.
import currencyNames from './currencyNames.json';

export const CURRENCY_NAMES: Record<string, string> = currencyNames;

// ISO 4217 gives every other currency in circulation two decimals.
const ZERO_DECIMAL_CODES =
  /^(BIF|CLP|DJF|GNF|ISK|JPY|KMF|KRW|PYG|RWF|UGX|VND|VUV|XAF|XOF|XPF)$/;
const THREE_DECIMAL_CODES = /^(BHD|IQD|JOD|KWD|LYD|OMR|TND)$/;

const SYMBOLS: Record<string, string> = {
  AUD: 'A$',
  BRL: 'R$',
  CAD: 'CA$',
  CNY: 'CN¥',
  EUR: '€',
  GBP: '£',
  HKD: 'HK$',
  ILS: '₪',
  INR: '₹',
  JPY: '¥',
  KRW: '₩',
  MXN: 'MX$',
  NZD: 'NZ$',
  PHP: '₱',
  TWD: 'NT$',
  USD: '$',
  VND: '₫',
};

export function getDecimalCount(currency: string): number {
  if (ZERO_DECIMAL_CODES.test(currency)) {
    return 0;
  }
  return THREE_DECIMAL_CODES.test(currency) ? 3 : 2;
}

export function findCurrencySymbol(currency: string): string | undefined {
  return SYMBOLS[currency];
}

/** A national currency's code starts with its region, as USD does for "en-US". */
export function getLocaleCurrency(locale: string): string {
  const region = locale.match(/-([A-Z]{2})\b/)?.[1];
  const codes = Object.keys(CURRENCY_NAMES);
  return codes.find(code => code.slice(0, 2) === region) ?? 'EUR';
}
