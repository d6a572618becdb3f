import {disassemble} from 'es-hangul';

// Diacritics, invisible characters and variation selectors. The kana voicing
// marks U+3099 and U+309A are kept, because they distinguish words.
const IGNORED_PATTERN =
  /[\u0300-\u036F\u00AD\u200B-\u200F\u2060]|\uFE0E|\uFE0F/g;
// Variants that Unicode normalisation does not decompose.
const CHARACTER_FOLDS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const FOLDED_PATTERN = new RegExp(
  `[${Object.keys(CHARACTER_FOLDS).join('')}]`,
  'g',
);
const IRREGULAR_SPACE_PATTERN = /\s{2,}|[^\S ]/g;
const HANGUL_SYLLABLE_PATTERN = /[가-힣]/g;
const LEADING_INITIAL_PATTERN = /^[\u1100-\u1112](?=[가-힣])/;
const CJK_PATTERN = /[\u1100-\u11FF\u3040-\u9FFF가-힣]/;

const expansionsBySyllable = new Map();

// Expands a syllable in typing order, so that every state of an IME composition
// is a prefix of the finished text: 웅 is ㅇ우ㅇ and 우유 is ㅇ우ㅇ유.
function expandSyllable(syllable) {
  let expansion = expansionsBySyllable.get(syllable);
  if (!expansion) {
    const jamo = disassemble(syllable);
    expansion = (jamo[0] + jamo).normalize('NFKC');
    expansionsBySyllable.set(syllable, expansion);
  }
  return expansion;
}

export function normalizeText(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_PATTERN, '')
    .normalize('NFC')
    .replace(FOLDED_PATTERN, character => CHARACTER_FOLDS[character])
    .replace(IRREGULAR_SPACE_PATTERN, ' ')
    .replace(HANGUL_SYLLABLE_PATTERN, expandSyllable);
}

export function removeSpaces(normalizedText) {
  return normalizedText.replace(/ /g, '');
}

export function hasCjkText(text) {
  return CJK_PATTERN.test(text);
}

/**
 * Returns the `term` to find in normalised text. Word spacing is optional in
 * CJK text, so such a term `isSpaceless`. A single syllable is not: its final
 * consonant would match the start of the next word.
 */
export function parseQuery(query) {
  const normalizedQuery = normalizeText(query).trim();
  const isSpaceless =
    hasCjkText(normalizedQuery) && query.normalize('NFC').trim().length > 1;
  // The syllable implies its initial, and a rarer first character scans faster.
  const term = normalizedQuery.replace(LEADING_INITIAL_PATTERN, '');
  return {term: isSpaceless ? removeSpaces(term) : term, isSpaceless};
}
