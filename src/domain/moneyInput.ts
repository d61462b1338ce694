import Big from 'big.js';
import * as v from 'valibot';
import {getDecimalCount} from './currency';

/** The API accepts at most 12 integer digits. */
const AMOUNT_LIMIT = Big('1e12');

/** Parses "12.50" or "12,50" into a decimal string. Empty text is zero. */
export function createMoneySchema(currency: string) {
  const decimalCount = getDecimalCount(currency);
  const examples = decimalCount === 0 ? '1500' : '1500 or 12.50';
  return v.config(
    v.pipe(
      v.string(),
      v.trim(),
      v.check(
        text => !mayHaveThousandsSeparator(text, decimalCount),
        `Write it without a thousands separator, like ${examples}`,
      ),
      v.regex(/^(\d+[.,]?|\d*[.,]\d+)?$/, `Enter an amount like ${examples}`),
      v.transform(text => Big(text.replace(',', '.') || 0)),
      v.check(
        amount => amount.round(decimalCount).eq(amount),
        decimalCount === 0
          ? `${currency} has no decimals`
          : `Use at most ${decimalCount} decimals`,
      ),
      v.check(amount => amount.lt(AMOUNT_LIMIT), 'That amount is too large'),
      v.transform(amount => amount.toFixed()),
    ),
    {abortPipeEarly: true},
  );
}

/** The text of a money field: "12.50", "12", or empty for zero. It never rounds. */
export function formatMoneyInput(amount: string, currency: string) {
  const [integer, fraction] = Big(amount).toFixed().split('.');
  if (fraction) {
    return `${integer}.${fraction.padEnd(getDecimalCount(currency), '0')}`;
  }
  return integer === '0' ? '' : integer;
}

function mayHaveThousandsSeparator(text: string, decimalCount: number) {
  // "1.250" is the form in which the app itself shows a three-decimal currency.
  if (decimalCount === 3 && /^\d+\.\d{3}$/.test(text)) {
    return false;
  }
  return /^[1-9]\d*([.,\s]\d{3})+([.,]\d*)?$/.test(text);
}
