import {SECOND_MS} from '../../utils/durations';
import {findBodyChange} from '../../utils/text_changes';

// Over twice the HTML of the largest valid note. More is refused unparsed.
export const MAX_HTML_LENGTH = 1000000;

const READ_TIMEOUT_MS = SECOND_MS;
const BLOCK_STYLE_PATTERN = /<li|text-align/;

/** Resolves to null if `input` fails, unmounts or does not answer in time. */
export function readInputHtml(input) {
  return new Promise(resolve => {
    const timer = setTimeout(() => resolve(null), READ_TIMEOUT_MS);
    input
      .getHTML()
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

/** On Android, pasted lines share the checkbox or alignment of the first. */
export function isStyledMultilinePaste({previousBody, body, html}) {
  return (
    BLOCK_STYLE_PATTERN.test(html) &&
    findBodyChange(previousBody, body).inserted.trim().includes('\n')
  );
}
