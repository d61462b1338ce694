import Big from 'big.js';
import fc from 'fast-check';
import * as v from 'valibot';
import {getDecimalCount} from './currency';
import {createMoneySchema, formatMoneyInput} from './moneyInput';

test.each([
  ['12.50', 'EUR', '12.5'],
  ['12,50', 'EUR', '12.5'],
  [' 007 ', 'EUR', '7'],
  [',5', 'EUR', '0.5'],
  ['12.', 'EUR', '12'],
  ['', 'EUR', '0'],
  ['999999999999.99', 'EUR', '999999999999.99'],
  ['1500', 'JPY', '1500'],
  ['1.255', 'KWD', '1.255'],
  ['0,255', 'KWD', '0.255'],
])('%j in %s is %s', (text, currency, expected) => {
  expect(v.parse(createMoneySchema(currency), text)).toBe(expected);
});

test.each([
  ['1,000', 'EUR', 'without a thousands separator'],
  ['1.000', 'EUR', 'without a thousands separator'],
  ['1,000', 'JPY', 'without a thousands separator'],
  ['1,000', 'KWD', 'without a thousands separator'],
  ['1 000', 'EUR', 'without a thousands separator'],
  ['1000,000', 'EUR', 'without a thousands separator'],
  ['1.000,50', 'EUR', 'without a thousands separator'],
  ['0.125', 'EUR', 'at most 2 decimals'],
  ['12.5', 'JPY', 'JPY has no decimals'],
  ['-5', 'EUR', 'Enter an amount'],
  ['1e3', 'EUR', 'Enter an amount'],
  ['.', 'EUR', 'Enter an amount'],
  ['1000000000000', 'EUR', 'too large'],
])('%j in %s is refused: %s', (text, currency, expectedMessage) => {
  const {issues} = v.safeParse(createMoneySchema(currency), text);

  expect(issues?.[0].message).toContain(expectedMessage);
});

test('a stored amount parses back from its field text', () => {
  fc.assert(
    fc.property(
      fc.bigInt({min: 0n, max: 999_999_999_999n}),
      fc.constantFrom('JPY', 'EUR', 'KWD'),
      (minorUnits, currency) => {
        const amount = Big(
          `${minorUnits}e-${getDecimalCount(currency)}`,
        ).toFixed();
        const text = formatMoneyInput(amount, currency);
        expect(v.parse(createMoneySchema(currency), text)).toBe(amount);
      },
    ),
    {seed: 1},
  );
});
