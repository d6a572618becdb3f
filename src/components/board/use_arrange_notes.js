import {useTranslation} from 'react-i18next';

import {arrangeNotes} from '../../utils/board_layout';
import {useServices} from '../hooks/use_services';
import {useStore} from '../hooks/use_store';
import {useUndoBar} from '../hooks/use_undo_bar';

/** Returns a function that arranges the Board and offers an Undo. */
export function useArrangeNotes() {
  const {notes} = useStore();
  const {haptics, toast} = useServices();
  const {showUndoBar} = useUndoBar();
  const {t} = useTranslation();

  function isNoteAtPosition({id, x, y}) {
    const note = notes.getNote(id);
    return note?.x === x && note?.y === y;
  }

  // A card that has been dragged since Arrange keeps its new position.
  function undoMoves(moves, previousNotes) {
    const undoableIds = new Set(
      moves.filter(isNoteAtPosition).map(({id}) => id),
    );
    notes.moveNotes(previousNotes.filter(({id}) => undoableIds.has(id)));
  }

  return function arrangeBoard() {
    const previousNotes = notes.activeNotes;
    const moves = arrangeNotes(previousNotes).filter(
      position => !isNoteAtPosition(position),
    );
    if (moves.length === 0) {
      toast.showToast(t('board.alreadyArranged'));
      return;
    }
    notes.moveNotes(moves);
    haptics.triggerSuccess();
    showUndoBar({
      message: t('board.arranged'),
      onUndo: () => undoMoves(moves, previousNotes),
    });
  };
}
