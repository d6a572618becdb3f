import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';

import {useStore} from './use_store';

/**
 * Returns the active notes to an `observer`. While another screen covers the
 * caller, it returns the last list and does not observe the store, so that an
 * autosave costs no work proportional to the note count.
 */
export function useActiveNotes() {
  const {notes} = useStore();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [lastNotes, setLastNotes] = useState(() => notes.activeNotes);

  useEffect(
    () =>
      // The iOS back swipe uncovers a screen before it gets the focus.
      navigation.addListener('transitionStart', event => {
        if (!event.data.closing) {
          setLastNotes(notes.activeNotes);
        }
      }),
    [navigation, notes],
  );

  const activeNotes = isFocused ? notes.activeNotes : lastNotes;
  if (activeNotes !== lastNotes) {
    setLastNotes(activeNotes);
  }
  return activeNotes;
}
