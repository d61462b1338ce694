import fc from 'fast-check';
import {SubstringFinder} from './substringFinder';

test('findIndexes equals a search of each key', () => {
  const keyLists = fc.array(fc.stringMatching(/^[ab ]{0,6}$/), {
    maxLength: 30,
    size: 'max',
  });
  const substringLists = fc.array(fc.stringMatching(/^[ab ]{1,3}$/), {
    maxLength: 3,
  });
  fc.assert(
    fc.property(keyLists, substringLists, (keys, substrings) => {
      const expected = [...keys.keys()].filter(index =>
        substrings.some(substring => keys[index].includes(substring)),
      );
      expect([...new SubstringFinder(keys).findIndexes(substrings)]).toEqual(
        expected,
      );
    }),
    {seed: 1},
  );
});
