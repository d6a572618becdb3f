import {SECOND_MS} from '../../utils/durations';

const AUTOSAVE_DELAY_MS = 500;
const MAX_AUTOSAVE_DELAY_MS = 3 * SECOND_MS;

/** Debounces `onSave`, with a maximum delay for continuous typing. */
export function createAutosaveTimer(onSave) {
  let debounceTimer = null;
  let deadlineTimer = null;

  function cancelSave() {
    clearTimeout(debounceTimer);
    clearTimeout(deadlineTimer);
    deadlineTimer = null;
  }

  function handleTimeout() {
    cancelSave();
    onSave();
  }

  function scheduleSave() {
    clearTimeout(debounceTimer);
    debounceTimer = setTimeout(handleTimeout, AUTOSAVE_DELAY_MS);
    deadlineTimer ??= setTimeout(handleTimeout, MAX_AUTOSAVE_DELAY_MS);
  }

  return {scheduleSave, cancelSave};
}
