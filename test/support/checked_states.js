export function getCheckedStates(note) {
  return note.body.blocks.map(block => block.checked);
}
