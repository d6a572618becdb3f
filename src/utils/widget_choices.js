import {WIDGET_SIZES} from './widget_sizes';

/**
 * Returns `choices` with `choice`, a `{noteId, size}`, first. Each size keeps
 * its previous choice, which applies again if this note moves to another size.
 */
export function addNoteChoice(choices, choice) {
  const otherChoices = choices.filter(({noteId}) => noteId !== choice.noteId);
  const latestChoices = otherChoices.filter(
    other => other === otherChoices.find(({size}) => size === other.size),
  );
  return [choice, ...latestChoices];
}

export function getChosenNoteIds(choices) {
  const entries = WIDGET_SIZES.map(size => [
    size,
    choices.find(choice => choice.size === size)?.noteId ?? null,
  ]);
  return Object.fromEntries(entries);
}
