import {useEffect, useMemo, useReducer} from 'react';

import {compareNewestFirst} from '../../utils/note_records';
import {prepareSearch, searchNotes} from '../../utils/note_search';
import {useActiveNotes} from '../hooks/use_active_notes';

// About half a frame of work for a phone's interpreter.
const CHARACTERS_PER_BATCH = 40000;

/**
 * Returns the matches for `query` to an `observer`, newest first, or null while
 * the notes' text is still being normalised in the background.
 */
export function useSearchResults(query) {
  const activeNotes = useActiveNotes();
  const [, requestRender] = useReducer(renderCount => renderCount + 1, 0);
  const sortedNotes = useMemo(
    () => [...activeNotes].sort(compareNewestFirst),
    [activeNotes],
  );
  const isPrepared = prepareSearch(sortedNotes, CHARACTERS_PER_BATCH);

  useEffect(() => {
    if (isPrepared) {
      return undefined;
    }
    const timer = setInterval(() => {
      if (prepareSearch(sortedNotes, CHARACTERS_PER_BATCH)) {
        clearInterval(timer);
        requestRender();
      }
    }, 0);
    return () => clearInterval(timer);
  }, [isPrepared, sortedNotes]);

  return useMemo(
    () => (isPrepared ? searchNotes(sortedNotes, query) : null),
    [isPrepared, sortedNotes, query],
  );
}
