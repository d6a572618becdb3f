import {reaction} from 'mobx';
import {useEffect, useEffectEvent, useRef} from 'react';

import {findCard} from '../../utils/board_index';
import {isNoteEmpty} from '../../utils/note_text';
import {useStore} from '../hooks/use_store';

/** Calls `onReveal(card)` once a note written on this device is on the Board. */
export function useRevealNewNote(boardIndex, onReveal) {
  const {editor, notes} = useStore();
  const newNoteIdRef = useRef(null);
  const revealCard = useEffectEvent(onReveal);

  useEffect(
    () =>
      reaction(
        () => editor.noteId,
        noteId => {
          const note = notes.getNote(noteId);
          if (note && isNoteEmpty(note)) {
            newNoteIdRef.current = noteId;
          }
        },
      ),
    [editor, notes],
  );

  useEffect(() => {
    const card =
      newNoteIdRef.current && findCard(boardIndex, newNoteIdRef.current);
    // An empty note is about to be discarded, or to receive its final save.
    if (card && !isNoteEmpty(card.note)) {
      newNoteIdRef.current = null;
      revealCard(card);
    }
  }, [boardIndex]);
}
