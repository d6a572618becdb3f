import {useIsFocused} from '@react-navigation/native';
import {useRef} from 'react';

import {useStore} from './use_store';

/**
 * Returns the active notes to an `observer`. While another screen covers the
 * caller, it returns the last list and does not observe the store, so that an
 * autosave costs no work proportional to the note count.
 */
export function useActiveNotes() {
  const {notes} = useStore();
  const isFocused = useIsFocused();
  const activeNotesRef = useRef(null);

  if (isFocused || activeNotesRef.current === null) {
    activeNotesRef.current = notes.activeNotes;
  }
  return activeNotesRef.current;
}
