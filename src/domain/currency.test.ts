import {getLocaleCurrency} from './currency';

test.each([
  ['en-US', 'USD'],
  ['de-CH', 'CHF'],
  ['zh-Hant-TW-u-nu-latn', 'TWD'],
  ['de-DE', 'EUR'],
  ['en', 'EUR'],
])('the currency of locale %s is %s', (locale, expected) => {
  expect(getLocaleCurrency(locale)).toBe(expected);
});
