import {graphemeSegments} from 'unicode-segmenter/grapheme';

import {truncateText} from './graphemes';
import {normalizeText, parseQuery, removeSpaces} from './search_text';

// A chunk ends at whitespace, so it normalises independently of the next one.
const CHUNK_PATTERN = /[\s\S]{1,200}\S*/g;
const MAX_EXCERPT_LENGTH = 160;
// Short enough for full-width characters to leave the match on the first line.
const MAX_PREFIX_GRAPHEME_COUNT = 10;
const MAX_UNCUT_PREFIX_LENGTH = 16;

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
  for (const {segment} of graphemeSegments(text.slice(start))) {
    remainingLength -= getSpacelessLength(segment);
    if (remainingLength < 0) {
      return {start, end: start + segment.length};
    }
    start += segment.length;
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
  if (line.length <= MAX_UNCUT_PREFIX_LENGTH) {
    return line;
  }
  const ending = [...graphemeSegments(line.slice(-MAX_EXCERPT_LENGTH))]
    .slice(-MAX_PREFIX_GRAPHEME_COUNT)
    .map(({segment}) => segment)
    .join('');
  return `…${ending.slice(ending.indexOf(' ') + 1)}`;
}

/**
 * Returns a short single-line excerpt of `text` as `{prefix, match, suffix}`.
 * Without a match for `query`, `suffix` holds the start of `text`.
 */
export function createExcerpt(text, query) {
  const {start, end} = findMatchRange(text, query) ?? {start: 0, end: 0};
  return {
    prefix: shortenPrefix(text.slice(0, start)),
    match: joinLines(text.slice(start, end)),
    suffix: joinLines(text.slice(end)),
  };
}
