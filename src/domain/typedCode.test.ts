import * as v from 'valibot';
import {formatTypedCode, typedCodeSchema} from './typedCode';

test.each(['acde3467', 'ACDE 3467', ' acde-3467\n', 'ACDE\u00a03467\u200b'])(
  '%j is read as ACDE3467',
  text => {
    expect(v.parse(typedCodeSchema, text)).toBe('ACDE3467');
  },
);

test.each([
  [' ', 'Enter the code'],
  ['ACDE 346', 'The code has 8 letters and digits'],
  ['ACDE 34679', 'The code has 8 letters and digits'],
])('%j is refused with "%s"', (text, expectedMessage) => {
  expect(() => v.parse(typedCodeSchema, text)).toThrow(expectedMessage);
});

test('a code is shown in two groups of four', () => {
  expect(formatTypedCode('ACDE3467')).toBe('ACDE 3467');
});
