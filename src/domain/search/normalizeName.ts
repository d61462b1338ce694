/** Letters that Unicode decomposition does not reduce to a base letter. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  ß: 'ss',
  ı: 'i',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  þ: 'th',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
  // Persian keyboards have their own forms of the Arabic letters yeh and kaf.
  '\u06cc': '\u064a',
  '\u06a9': '\u0643',
};
const REPLACED_LETTERS = new RegExp(
  `[${Object.keys(LETTER_REPLACEMENTS).join('')}]`,
  'g',
);
/** Accents, the optional marks of Hebrew and Arabic, and emoji variation selectors. */
const DIACRITICS =
  /[\u0300-\u036f\u05b0-\u05bc\u05c1-\u05c2\u064b-\u0655\ufe00-\ufe0f]/g;
/** Unicode classifies some of these as letters, and decomposes one to a space. */
const APOSTROPHES = /['’‘`´ʻʼ]/g;
const PUNCTUATION = /[^\p{L}\p{M}\p{N}\s]/gu;
const KATAKANA = /[\u30a1-\u30f6]/g;
const KATAKANA_OFFSET = 0x60;
const PLAIN_NAME = /^[a-z]+( [a-z]+)*$/;

interface NormalizedName {
  /** Punctuation separates words: "O’Brien" gives "o brien". */
  separated: string;
  /** Punctuation is removed: "O’Brien" gives "obrien". */
  joined: string;
}

/**
 * Removes letter case, accents and punctuation, with one space between words.
 * A name without a letter or digit keeps its symbols.
 */
export function normalizeName(name: string): NormalizedName {
  const lowercase = name.toLowerCase();
  // Most names need nothing more, and the Unicode patterns are slow.
  if (PLAIN_NAME.test(lowercase)) {
    return {separated: lowercase, joined: lowercase};
  }
  const folded = name
    .replace(APOSTROPHES, "'")
    .normalize('NFKD')
    .toLowerCase()
    .replace(DIACRITICS, '')
    .replace(REPLACED_LETTERS, letter => LETTER_REPLACEMENTS[letter])
    .replace(KATAKANA, convertToHiragana);
  const replacePunctuation = (replacement: string) =>
    collapseSpaces(folded.replace(PUNCTUATION, replacement)) ||
    collapseSpaces(name);
  return {separated: replacePunctuation(' '), joined: replacePunctuation('')};
}

/** Equal for names that differ only in case, accents, punctuation or word order. */
export function getNameIdentity(name: string): string {
  const {separated} = normalizeName(name.replace(APOSTROPHES, ''));
  return separated.split(' ').sort().join(' ');
}

function convertToHiragana(katakana: string) {
  return String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_OFFSET);
}

function collapseSpaces(text: string) {
  return text.replace(/\s+/g, ' ').trim();
}
