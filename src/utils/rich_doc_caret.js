import {getBlockText, getPlainText} from '@paperpin/protocol/note_fields';

import {EMPTY_PARAGRAPH} from './rich_doc_html';
import {findChange} from './text_changes';

/**
 * Converts a caret offset of the iOS input, which counts the zero-width space
 * that anchors each empty check block, to an offset in the plain text.
 */
export function getPlainTextOffset(richDoc, inputOffset) {
  let offset = inputOffset;
  let blockStart = 0;
  for (const block of richDoc.blocks) {
    const {length} = getBlockText(block);
    if (block.type === 'check' && length === 0 && blockStart < offset) {
      offset -= 1;
    }
    blockStart += length + 1;
  }
  return offset;
}

/**
 * Returns the caret's offset in `richDoc`: beside the same text as `offset` in
 * `previousRichDoc`, or after the changed text if `shouldRevealChange` is true.
 */
export function mapCaretOffset({
  previousRichDoc,
  richDoc,
  offset,
  shouldRevealChange,
}) {
  const {start, removed, inserted} = findChange(
    getPlainText(previousRichDoc),
    getPlainText(richDoc),
  );
  if (shouldRevealChange && removed !== inserted) {
    return start + inserted.length;
  }
  if (offset <= start) {
    return offset;
  }
  return Math.max(start, offset - removed.length) + inserted.length;
}

function isEmptyCheckBlock(block) {
  return block?.type === 'check' && block.runs.length === 0;
}

/**
 * Returns `richDoc` without the block at the caret's `offset`, if that is what
 * Return adds to an empty check block: a second one. Otherwise returns null.
 */
export function removeRepeatedEmptyCheckBlock(richDoc, offset) {
  const {blocks} = richDoc;
  const text = getPlainText(richDoc);
  const caretIndex = text.slice(0, offset).split('\n').length - 1;
  const isRepeated =
    offset <= text.length &&
    isEmptyCheckBlock(blocks[caretIndex]) &&
    isEmptyCheckBlock(blocks[caretIndex - 1]);
  return isRepeated
    ? {blocks: blocks.filter((_, index) => index !== caretIndex)}
    : null;
}

/** Appends the trailing empty paragraphs that a caret at `offset` is in. */
export function padToOffset(richDoc, offset) {
  const length = Math.max(0, offset - getPlainText(richDoc).length);
  return {blocks: [...richDoc.blocks, ...Array(length).fill(EMPTY_PARAGRAPH)]};
}
