import {getBlockText} from '@paperpin/protocol/note_fields';

/**
 * Returns the index of the check block with `blockText` that is nearest to
 * `blockIndex`, the lower of two equally near, or -1. In a note that has not
 * changed since the toggle, that is `blockIndex` itself.
 */
export function findToggledBlockIndex(blocks, {blockIndex, blockText}) {
  let nearestIndex = -1;
  let nearestDistance = Infinity;
  blocks.forEach((block, index) => {
    const distance = Math.abs(index - blockIndex);
    if (
      distance < nearestDistance &&
      block.type === 'check' &&
      getBlockText(block) === blockText
    ) {
      nearestIndex = index;
      nearestDistance = distance;
    }
  });
  return nearestIndex;
}

/** Changes only `body`. Returns `note` itself when `toggle` has no effect. */
export function applyWidgetToggle(note, toggle) {
  const blocks = [...note.body.blocks];
  const index = findToggledBlockIndex(blocks, toggle);
  if (index === -1 || blocks[index].checked === toggle.checked) {
    return note;
  }
  blocks[index] = {...blocks[index], checked: toggle.checked};
  return {...note, body: {blocks}};
}
