import Big from 'big.js';
import {findCurrencySymbol, getDecimalCount} from '../domain/currency';

/**
 * "€1,040", "€12.50", "−¥300", "CHF 20". Intl.NumberFormat is not used, because
 * on Hermes it converts `amount` to a double.
 */
export function formatMoney(amount: string | Big, currency: string): string {
  const decimalCount = getDecimalCount(currency);
  const rounded = Big(amount).round(decimalCount, Big.roundHalfUp);
  const [integer, fraction] = rounded.abs().toFixed(decimalCount).split('.');
  return [
    rounded.lt(0) ? '−' : '',
    findCurrencySymbol(currency) ?? `${currency}\u00A0`,
    integer.replace(/\B(?=(\d{3})+$)/g, ','),
    Number(fraction) > 0 ? `.${fraction}` : '',
  ].join('');
}
