import {
  MAX_BLOCK_COUNT,
  MAX_RUN_COUNT,
  MAX_TEXT_LENGTH,
  MAX_TITLE_LENGTH,
} from '@paperpin/protocol/note_limits';

import {truncateText} from './graphemes';
import {findChange} from './text_changes';

/** Returns 'textLength', 'blockCount', 'runCount' or null. */
export function findExceededLimit({blocks}) {
  // Each line break between blocks counts as one character.
  let textLength = blocks.length - 1;
  let runCount = 0;
  for (const {runs} of blocks) {
    runCount += runs.length;
    for (const {text} of runs) {
      textLength += text.length;
    }
  }
  if (textLength > MAX_TEXT_LENGTH) {
    return 'textLength';
  }
  if (blocks.length > MAX_BLOCK_COUNT) {
    return 'blockCount';
  }
  return runCount > MAX_RUN_COUNT ? 'runCount' : null;
}

/** Truncates the text that `title` adds to `previousTitle` to fit the limit. */
export function limitTitle(previousTitle, title) {
  if (title.length <= MAX_TITLE_LENGTH) {
    return title;
  }
  const {start, removed, inserted} = findChange(previousTitle, title);
  const previousHead = truncateText(previousTitle, start + removed.length);
  const tail = previousTitle.slice(previousHead.length);
  const maxHeadLength = Math.min(
    start + inserted.length,
    MAX_TITLE_LENGTH - tail.length,
  );
  return truncateText(title, maxHeadLength) + tail;
}
