import {SECOND_MS} from './durations';
import {findBodyChange, findChange} from './text_changes';

const MAX_SNAPSHOT_COUNT = 100;
const STEP_TIMEOUT_MS = SECOND_MS;
// An IME or autocorrection replaces several characters in one keystroke.
const MAX_KEYSTROKE_LENGTH = 20;
const WORD_END_PATTERN = /[\s、。，！？]$/;

/** A snapshot is a draft, `{title, body}`. `openStep` can absorb more edits. */
export const EMPTY_HISTORY = {undoStack: [], redoStack: [], openStep: null};

/** Edits of equal `kind` can share a step. It is null for formats and pastes. */
function classifyEdit(previousDraft, draft) {
  const field = previousDraft.title === draft.title ? 'body' : 'title';
  const {removed, inserted} =
    field === 'title'
      ? findChange(previousDraft.title, draft.title)
      : findBodyChange(previousDraft.body, draft.body);
  const changeLength = Math.max(removed.length, inserted.length);
  const isKeystroke = changeLength > 0 && changeLength <= MAX_KEYSTROKE_LENGTH;
  const operation = inserted === '' ? 'delete' : 'insert';
  return {
    kind: isKeystroke ? `${field}:${operation}` : null,
    isBlockStart: inserted.startsWith('\n'),
    isStepEnd: !isKeystroke || WORD_END_PATTERN.test(inserted),
  };
}

export function recordEdit(history, {previousDraft, draft, now}) {
  const {undoStack, openStep} = history;
  const {kind, isBlockStart, isStepEnd} = classifyEdit(previousDraft, draft);
  const isSameStep =
    openStep?.kind === kind &&
    now - openStep.editedAt < STEP_TIMEOUT_MS &&
    !isBlockStart;
  return {
    undoStack: isSameStep
      ? undoStack
      : [...undoStack, previousDraft].slice(-MAX_SNAPSHOT_COUNT),
    redoStack: [],
    openStep: isStepEnd ? null : {kind, editedAt: now},
  };
}

/** Returns the next `{history, draft}`. `undoStack` must not be empty. */
export function undoStep({undoStack, redoStack}, draft) {
  return {
    draft: undoStack.at(-1),
    history: {
      undoStack: undoStack.slice(0, -1),
      redoStack: [...redoStack, draft],
      openStep: null,
    },
  };
}

/** Returns the next `{history, draft}`. `redoStack` must not be empty. */
export function redoStep({undoStack, redoStack}, draft) {
  return {
    draft: redoStack.at(-1),
    history: {
      undoStack: [...undoStack, draft],
      redoStack: redoStack.slice(0, -1),
      openStep: null,
    },
  };
}
