import {graphemeSegments} from 'unicode-segmenter/grapheme';

/** Truncates `text` to at most `maxLength` code units, at a grapheme boundary. */
export function truncateText(text, maxLength) {
  if (text.length <= maxLength) {
    return text;
  }
  let endIndex = 0;
  for (const {segment} of graphemeSegments(text)) {
    if (endIndex + segment.length > maxLength) {
      break;
    }
    endIndex += segment.length;
  }
  return text.slice(0, endIndex);
}
