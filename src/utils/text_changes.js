import {getBlockText} from '@paperpin/protocol/note_fields';
import isEqual from 'fast-deep-equal';

/** Trims the common prefix and suffix of two strings or two arrays. */
export function findChange(previous, current) {
  let start = 0;
  let previousEnd = previous.length;
  let end = current.length;
  const maxStart = Math.min(previousEnd, end);
  while (start < maxStart && isEqual(previous[start], current[start])) {
    start += 1;
  }
  while (
    previousEnd > start &&
    end > start &&
    isEqual(previous[previousEnd - 1], current[end - 1])
  ) {
    previousEnd -= 1;
    end -= 1;
  }
  return {
    start,
    removed: previous.slice(start, previousEnd),
    inserted: current.slice(start, end),
  };
}

function joinBlockTexts(blocks) {
  return blocks.map(block => `\n${getBlockText(block)}`).join('');
}

/** Returns the `removed` and `inserted` text, reading only changed blocks. */
export function findBodyChange(previousBody, body) {
  const blockChange = findChange(previousBody.blocks, body.blocks);
  const {removed, inserted} = findChange(
    joinBlockTexts(blockChange.removed),
    joinBlockTexts(blockChange.inserted),
  );
  return {removed, inserted};
}
