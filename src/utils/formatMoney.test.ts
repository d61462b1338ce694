import Big from 'big.js';
import {formatMoney} from './formatMoney';

test.each([
  ['omits the decimals of a whole amount', '1040.00', 'EUR', '€1,040'],
  ['pads a fraction to the decimal count', '12.5', 'USD', '$12.50'],
  ['rounds a currency without decimals', '1500.5', 'JPY', '¥1,501'],
  ['keeps three decimals', '1.005', 'KWD', 'KWD\u00A01.005'],
  ['rounds half up', '1.005', 'EUR', '€1.01'],
  ['puts the sign before the symbol', '-50', 'GBP', '−£50'],
  ['has no negative zero', '-0.001', 'EUR', '€0'],
])('%s', (_rule, amount, currency, expected) => {
  expect(formatMoney(amount, currency)).toBe(expected);
});

test('stays exact beyond the precision of a double', () => {
  expect(formatMoney(Big('999999999999.99').times(99_999), 'EUR')).toBe(
    '€99,998,999,999,999,000.01',
  );
});
