import {normalizeName} from './normalizeName';

/** A shorter query with one error starts too many names, so it must be a whole word. */
const MIN_TYPO_PREFIX_LENGTH = 4;
/** Thai, Lao, Myanmar, Hangul, Khmer, kana and Han write a name without spaces. */
const UNSPACED_SCRIPT =
  /[\u0e00-\u0eff\u1000-\u109f\u1100-\u11ff\u1780-\u17ff\u3040-\u9fff]/;

export interface NameQuery {
  /** Every term starts a word of the name. */
  isMatch(searchKey: string): boolean;
  /** One term may have one typing error. */
  isSimilar(searchKey: string): boolean;
}

/** The words of a name, each preceded by a space. It also sorts names. */
export function buildSearchKey(name: string): string {
  const {separated, joined} = normalizeName(name);
  return separated === joined ? ` ${joined}` : ` ${joined} ${separated}`;
}

/** Returns `null` when `text` is blank. */
export function parseNameQuery(text: string): NameQuery | null {
  const {separated, joined} = normalizeName(text);
  if (joined === '') {
    return null;
  }
  const terms = joined.split(' ');
  const patterns = terms.map(buildPattern);
  const separatedPatterns =
    separated === joined ? null : separated.split(' ').map(buildPattern);
  const typoMatchers = terms.map(term =>
    createTypoMatcher(term, {
      isWholeWord: joined.length < MIN_TYPO_PREFIX_LENGTH,
    }),
  );

  return {
    isMatch: searchKey =>
      includesAll(searchKey, patterns) ||
      (separatedPatterns !== null && includesAll(searchKey, separatedPatterns)),
    isSimilar(searchKey) {
      const missingIndex = findMissingIndex(searchKey, patterns, 0);
      return (
        missingIndex !== -1 &&
        findMissingIndex(searchKey, patterns, missingIndex + 1) === -1 &&
        typoMatchers[missingIndex](searchKey)
      );
    },
  };
}

function buildPattern(term: string) {
  return UNSPACED_SCRIPT.test(term) ? term : ` ${term}`;
}

function includesAll(searchKey: string, patterns: string[]) {
  return findMissingIndex(searchKey, patterns, 0) === -1;
}

function findMissingIndex(
  searchKey: string,
  patterns: string[],
  startIndex: number,
) {
  for (let index = startIndex; index < patterns.length; index++) {
    if (!searchKey.includes(patterns[index])) {
      return index;
    }
  }
  return -1;
}

function createTypoMatcher(
  term: string,
  {isWholeWord}: {isWholeWord: boolean},
) {
  const terminator = isWholeWord ? ' ' : '';
  // One error leaves the text on one side of the middle letter intact, which
  // rules out most names before they are split into words.
  const middleIndex = Math.floor((term.length - 1) / 2);
  const prefix = ` ${term.slice(0, middleIndex)}`;
  const suffix = term.slice(middleIndex + 1);
  return (searchKey: string) =>
    middleIndex > 0 &&
    (searchKey.includes(prefix) || searchKey.includes(suffix)) &&
    searchKey
      .split(' ')
      .some(word => startsWithOneTypo(word + terminator, term + terminator));
}

/** Allows one wrong, extra, missing or transposed letter in `term`. */
function startsWithOneTypo(word: string, term: string) {
  let index = 0;
  while (index < term.length && word[index] === term[index]) {
    index++;
  }
  const remainder = term.slice(index + 1);
  return (
    word.startsWith(remainder, index + 1) ||
    word.startsWith(remainder, index) ||
    word.startsWith(term.slice(index), index + 1) ||
    word.startsWith(remainder[0] + term[index] + remainder.slice(1), index)
  );
}
