import {splitGraphemes} from 'unicode-segmenter/grapheme';

import {truncateText} from './graphemes';
import {
  hasCjkText,
  normalizeText,
  parseQuery,
  removeSpaces,
} from './search_text';

// A chunk ends before whitespace or an ideograph, so it normalises independently
// of the next one.
const CHUNK_PATTERN = /[\s\S]{1,200}[^\s\u4E00-\u9FFF]*/g;
const MAX_EXCERPT_LENGTH = 160;
// Keeps the match within the two lines of a row on a small phone.
const MAX_PREFIX_LENGTH = 26;
const MAX_CJK_PREFIX_LENGTH = 13;

function getSpacelessLength(text) {
  return removeSpaces(normalizeText(text)).length;
}

/** Maps an index in normalised, spaceless text to its grapheme in `text`. */
function findSourceRange(text, spacelessIndex) {
  let remainingLength = spacelessIndex;
  let start = 0;
  for (const chunk of text.match(CHUNK_PATTERN)) {
    const chunkLength = getSpacelessLength(chunk);
    if (chunkLength > remainingLength) {
      break;
    }
    remainingLength -= chunkLength;
    start += chunk.length;
  }
  for (const grapheme of splitGraphemes(text.slice(start))) {
    remainingLength -= getSpacelessLength(grapheme);
    if (remainingLength < 0) {
      return {start, end: start + grapheme.length};
    }
    start += grapheme.length;
  }
  return {start, end: start};
}

function findMatchRange(text, query) {
  const {term, isSpaceless} = parseQuery(query);
  if (term === '') {
    return null;
  }
  const normalizedText = normalizeText(text);
  const searchedText = isSpaceless
    ? removeSpaces(normalizedText)
    : normalizedText;
  const matchIndex = searchedText.indexOf(term);
  if (matchIndex === -1) {
    return null;
  }
  const firstIndex = removeSpaces(searchedText.slice(0, matchIndex)).length;
  const lastIndex = firstIndex + removeSpaces(term).length - 1;
  return {
    start: findSourceRange(text, firstIndex).start,
    end: findSourceRange(text, lastIndex).end,
  };
}

function joinLines(text) {
  return truncateText(text, MAX_EXCERPT_LENGTH).replace(/\s*\n\s*/g, ' · ');
}

function shortenPrefix(prefix) {
  const line = prefix.slice(prefix.lastIndexOf('\n') + 1).trimStart();
  const maxLength = hasCjkText(line)
    ? MAX_CJK_PREFIX_LENGTH
    : MAX_PREFIX_LENGTH;
  const graphemes = [...splitGraphemes(line.slice(-MAX_EXCERPT_LENGTH))];
  if (graphemes.length <= maxLength) {
    return line;
  }
  const ending = graphemes.slice(-maxLength).join('');
  return `…${ending.slice(ending.indexOf(' ') + 1)}`;
}

/**
 * Returns a short single-line excerpt of `text` as `{prefix, match, suffix}`.
 * Without a match for `query`, `suffix` holds the start of `text`.
 */
export function createMatchExcerpt(text, query) {
  const {start, end} = findMatchRange(text, query) ?? {start: 0, end: 0};
  return {
    prefix: shortenPrefix(text.slice(0, start)),
    match: joinLines(text.slice(start, end)),
    suffix: joinLines(text.slice(end)),
  };
}
