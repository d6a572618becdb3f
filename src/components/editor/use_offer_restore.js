import {useTranslation} from 'react-i18next';

import {useStore} from '../hooks/use_store';
import {useUndoBar} from '../hooks/use_undo_bar';

export function useOfferRestore() {
  const {notes} = useStore();
  const {showUndoBar} = useUndoBar();
  const {t} = useTranslation();

  return function offerRestore(noteId) {
    showUndoBar({
      message: t('editor.movedToTrash'),
      onUndo: () => notes.restoreNote(noteId),
    });
  };
}
