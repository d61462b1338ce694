import {normalizeName} from './normalizeName';

const MIN_TYPO_TERM_LENGTH = 3;
/** A shorter query with one error starts too many names, so it must be a whole word. */
const MIN_TYPO_PREFIX_LENGTH = 4;
/** Thai, Lao, Myanmar, Hangul, Khmer, kana and Han write a name without spaces. */
const UNSPACED_SCRIPT =
  /[\u0e00-\u0eff\u1000-\u109f\u1100-\u11ff\u1780-\u17ff\u3040-\u9fff]/;

export interface KeyMatcher {
  /** Every key that matches contains at least one of these. */
  substrings: string[];
  isMatch(searchKey: string): boolean;
}

interface NameQuery {
  /** Every term starts a word of the name. */
  exact: KeyMatcher;
  /** Exactly one term has one typing error. */
  similar: KeyMatcher;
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
  return {
    exact: createExactMatcher([...new Set([joined, separated])]),
    similar: createSimilarMatcher(joined),
  };
}

function createExactMatcher(queryVariants: string[]): KeyMatcher {
  const patternLists = queryVariants.map(variant =>
    splitTerms(variant).map(buildPattern),
  );
  return {
    substrings: patternLists.map(patterns => patterns[0]),
    isMatch: searchKey =>
      patternLists.some(patterns =>
        patterns.every(pattern => searchKey.includes(pattern)),
      ),
  };
}

function createSimilarMatcher(query: string): KeyMatcher {
  const terms = splitTerms(query);
  const patterns = terms.map(buildPattern);
  const terminator = query.length < MIN_TYPO_PREFIX_LENGTH ? ' ' : '';
  return {
    substrings:
      terms[0].length < MIN_TYPO_TERM_LENGTH
        ? []
        : splitAtMiddleLetter(terms[0]),
    isMatch(searchKey) {
      const missingTerms = terms.filter(
        (_, index) => !searchKey.includes(patterns[index]),
      );
      const [term] = missingTerms;
      return (
        missingTerms.length === 1 &&
        term.length >= MIN_TYPO_TERM_LENGTH &&
        searchKey
          .split(' ')
          .some(word => startsWithOneTypo(word + terminator, term + terminator))
      );
    },
  };
}

/** Longest first, because the longest term rules out the most names. */
function splitTerms(query: string) {
  return query.split(' ').sort((first, second) => second.length - first.length);
}

function buildPattern(term: string) {
  return UNSPACED_SCRIPT.test(term) ? term : ` ${term}`;
}

/** One typing error leaves the text on one side of the middle letter intact. */
function splitAtMiddleLetter(term: string) {
  const middleIndex = Math.floor((term.length - 1) / 2);
  return [` ${term.slice(0, middleIndex)}`, term.slice(middleIndex + 1)];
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
