import {getBlockText} from '@paperpin/protocol/note_fields';

import {truncateText} from './graphemes';

// More than the largest card shows; the Editor has the rest.
const MAX_LABEL_BLOCK_COUNT = 20;
const MAX_LABEL_BLOCK_LENGTH = 400;

function joinLabels(labels) {
  return labels.filter(Boolean).join('. ');
}

function formatBlockLabel(block, t) {
  const text = truncateText(getBlockText(block), MAX_LABEL_BLOCK_LENGTH).trim();
  if (block.type !== 'check' || text === '') {
    return text;
  }
  return block.checked
    ? t('board.checkedBlock', {text})
    : t('board.uncheckedBlock', {text});
}

/** Returns what a screen reader announces for the card of `note`. */
export function formatCardLabel(note, t) {
  const blockLabels = note.body.blocks
    .slice(0, MAX_LABEL_BLOCK_COUNT)
    .map(block => formatBlockLabel(block, t));
  const text = joinLabels([note.title.trim(), ...blockLabels]);
  return joinLabels([
    text || t('common.untitled'),
    note.starred && t('board.starred'),
    note.reminderId && t('board.hasReminder'),
  ]);
}
