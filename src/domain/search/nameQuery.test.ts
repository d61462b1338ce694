import fc from 'fast-check';
import {buildGuest} from '../../../test/support/eventView';
import {NameIndex} from './nameIndex';
import {parseNameQuery} from './nameQuery';

function classifyName(name: string, text: string) {
  const nameIndex = new NameIndex();
  nameIndex.setGuest('id', buildGuest({id: 'id', name}));
  const {matches, similarMatches} = nameIndex.searchByName(text);
  if (matches.length > 0) {
    return 'match';
  }
  return similarMatches.length > 0 ? 'similar' : 'none';
}

describe.each([
  [
    'ignores case',
    [
      ['Sam Lee', 'SAM'],
      ['ΟΔΥΣΣΕΑΣ', 'οδυσσεας'],
      ['Οδυσσέας', 'ΟΔΥΣ'],
    ],
  ],
  [
    'ignores accents',
    [
      ['José Álvarez', 'jose alvarez'],
      ['Jose Alvarez', 'José'],
      ['Jose\u0301', 'josé'],
      ['Søren Løkke', 'soren lokke'],
      ['Łukasz Wałęsa', 'lukasz walesa'],
      ['Jürgen Weiß', 'weiss'],
      ['İpek Yılmaz', 'ipek yilmaz'],
      ['Nguyễn Đức', 'nguyen duc'],
      ['Þóra Sæmundsdóttir', 'thora saem'],
    ],
  ],
  [
    'ignores punctuation',
    [
      ['Finn O’Brien', "o'brien"],
      ['Finn O’Brien', 'obrien'],
      ['Finn O’Brien', 'o brien'],
      ['Finn O’Brien', 'brien'],
      ['Finn O´Brien', 'obrien'],
      ['Anne-Marie Roy', 'marie'],
      ['Anne Marie Roy', 'anne-marie'],
      ['J.R. Smith', 'jr'],
      ['Kaʻiulani', 'kaiulani'],
      ['Sam (Press)', 'press)'],
      ['❤️Anna❤️', 'anna'],
    ],
  ],
  [
    'ignores word order and extra spaces',
    [
      ['Sam Lee', 'lee sam'],
      ['Sam\u00a0Lee', '  le   sa '],
    ],
  ],
  [
    'works from the first letter',
    [
      ['Sam Lee', 's'],
      ['Sam Lee', 'l'],
    ],
  ],
  [
    'works in any script',
    [
      ['Алёна Иванова', 'алена'],
      ['王小明', '小明'],
      ['김민준', '민준'],
      ['김민준', '기'],
      ['ヤマダタロウ', 'ﾀﾛｳ'],
      ['ヤマダタロウ', 'やまだ'],
      ['สมชายใจดี', 'ใจดี'],
      ['ສົມພອນວົງສາ', 'ວົງສາ'],
      ['مُحَمَّد أحمد', 'احمد محمد'],
      ['علی کریمی', 'علي كريمي'],
      ['שָׂרָה', 'שרה'],
      ['प्रिया नायर', 'नायर'],
      ['Ｓａｍ', 'sam'],
    ],
  ],
  [
    'finds a name without letters',
    [
      ['!!!', '!'],
      ['🦊', '🦊'],
    ],
  ],
])('a search %s', (_, cases) => {
  test.each(cases)('%p matches the query %p', (name, text) => {
    expect(classifyName(name, text)).toBe('match');
  });
});

test.each([
  ['a wrong letter', 'Amara Okafor', 'okafur'],
  ['a wrong first letter', 'Katherine Wu', 'catherine'],
  ['a missing letter', 'Josie Tan', 'jose'],
  ['an extra letter', 'Amara Okafor', 'ammara'],
  ['transposed letters', 'Michael Ross', 'micheal'],
  ['an error in one of two words', 'Sam Lee', 'sam lea'],
  ['an error in a word of three letters', 'John Park', 'jon'],
])('a query with %s is similar', (_, name, text) => {
  expect(classifyName(name, text)).toBe('similar');
});

test.each([
  ['the middle of a word', 'Amara Okafor', 'for'],
  ['two errors in one word', 'Amara Okafor', 'ukafur'],
  ['an error in each of two words', 'Amara Okafor', 'amira okafur'],
  ['a word that the name lacks', 'Sam Lee', 'sam jones'],
  ['an error in two letters', 'Sam Lee', 'so'],
  [
    'an error in the first three letters of a longer word',
    'Josefine Berg',
    'jon',
  ],
  ['regular expression syntax', 'Sam Lee', '.*'],
])('a query with %s finds nothing', (_, name, text) => {
  expect(classifyName(name, text)).toBe('none');
});

test('a blank query is not parsed', () => {
  expect(parseNameQuery(' \t')).toBeNull();
});

test('every name matches itself', () => {
  const names = fc
    .string({unit: 'grapheme', minLength: 1})
    .filter(name => name.trim() !== '');
  fc.assert(
    fc.property(names, name => {
      expect(classifyName(name, name)).toBe('match');
    }),
    {seed: 1, numRuns: 500},
  );
});

test('every single edit of a word still finds it', () => {
  const words = fc.stringMatching(/^[a-e]{5,10}$/);
  fc.assert(
    fc.property(words, fc.nat(), (word, randomIndex) => {
      const index = randomIndex % (word.length - 1);
      const prefix = word.slice(0, index);
      const [first, second] = word.slice(index);
      const suffix = word.slice(index + 2);
      const replacements = [
        `x${second}`,
        `${first}x`,
        first,
        second,
        `x${first}${second}`,
        second + first,
      ];
      for (const replacement of replacements) {
        expect(
          classifyName(`Zoe ${word}`, prefix + replacement + suffix),
        ).not.toBe('none');
      }
    }),
    {seed: 1, numRuns: 300},
  );
});
