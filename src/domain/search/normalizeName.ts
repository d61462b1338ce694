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
};
const REPLACED_LETTERS = new RegExp(
  `[${Object.keys(LETTER_REPLACEMENTS).join('')}]`,
  'g',
);
/** Accents, and the optional vowel marks of Hebrew and Arabic. */
const DIACRITICS = /[\u0300-\u036f\u05b0-\u05bc\u064b-\u0655]/g;
const PUNCTUATION = /[^\p{L}\p{M}\p{N}\s]|[ʻʼ]/gu;
const PLAIN_NAME = /^[a-z]+( [a-z]+)*$/;

export interface NormalizedName {
  /** Punctuation separates words: "O’Brien" gives "o brien". */
  separated: string;
  /** Punctuation is removed: "O’Brien" gives "obrien". */
  joined: string;
}

/** Removes letter case, accents and punctuation, with one space between words. */
export function normalizeName(name: string): NormalizedName {
  const lowercase = name.toLowerCase();
  // Most names need nothing more, and the Unicode patterns are slow.
  if (PLAIN_NAME.test(lowercase)) {
    return {separated: lowercase, joined: lowercase};
  }
  const folded = name
    .normalize('NFKD')
    .toLowerCase()
    .replace(DIACRITICS, '')
    .replace(REPLACED_LETTERS, letter => LETTER_REPLACEMENTS[letter]);
  return {
    separated: collapseSpaces(folded.replace(PUNCTUATION, ' ')),
    joined: collapseSpaces(folded.replace(PUNCTUATION, '')),
  };
}

/** Equal for names that differ only in case, accents, punctuation or word order. */
export function getNameIdentity(name: string): string {
  return (
    normalizeName(name).separated.split(' ').sort().join(' ') || name.trim()
  );
}

function collapseSpaces(text: string) {
  return text.replace(/\s+/g, ' ').trim();
}
