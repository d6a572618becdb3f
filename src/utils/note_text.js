import {getBlockText} from '@paperpin/protocol/note_fields';

const CHECKED_MARK = '☑';
const UNCHECKED_MARK = '☐';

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
