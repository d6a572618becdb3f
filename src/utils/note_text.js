import {getBlockText, getPlainText} from '@paperpin/protocol/note_fields';

const CHECKED_MARK = '☑';
const UNCHECKED_MARK = '☐';
const FIRST_TEXT_LINE_PATTERN = /\S.*/;

export function isNoteEmpty(note) {
  return note.title.trim() === '' && note.plainText.trim() === '';
}

/** Returns the title, or else the first line with text, or else ''. */
export function getNoteHeading(note) {
  const [firstLine = ''] = FIRST_TEXT_LINE_PATTERN.exec(note.plainText) ?? [];
  return note.title.trim() || firstLine.trim();
}

/** Reads `body`, because a synced note has no `plainText`. */
export function getFullText(note) {
  return `${note.title}\n${getPlainText(note.body)}`;
}

function formatBlock(block) {
  if (block.type !== 'check') {
    return getBlockText(block);
  }
  const mark = block.checked ? CHECKED_MARK : UNCHECKED_MARK;
  return `${mark} ${getBlockText(block)}`;
}

/** Returns the title and body as plain text that keeps the checked states. */
export function formatNoteText(note) {
  const lines = note.body.blocks.map(formatBlock);
  return (note.title ? [note.title, ...lines] : lines).join('\n');
}
