import {useTranslation} from 'react-i18next';

import {useServices} from '../hooks/use_services';
import {useStore} from '../hooks/use_store';

export function useTrashActions() {
  const {notes} = useStore();
  const {dialog, toast} = useServices();
  const {t} = useTranslation();

  async function purgeAfterConfirmation(noteIds, dialogText) {
    const isConfirmed = await dialog.requestConfirmation({
      ...dialogText,
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) {
      // Sync can restore a note while the dialog is open.
      const trashedIds = new Set(notes.trashedNotes.map(note => note.id));
      notes.purgeNotes(noteIds.filter(id => trashedIds.has(id)));
    }
  }

  function restoreNote(noteId) {
    notes.restoreNote(noteId);
    toast.showToast(t('trash.restored'));
  }

  function purgeNote(noteId) {
    return purgeAfterConfirmation([noteId], {
      title: t('trash.deleteForeverTitle'),
      message: t('trash.deleteForeverMessage'),
      confirmLabel: t('trash.deleteForever'),
    });
  }

  function emptyTrash() {
    const noteIds = notes.trashedNotes.map(note => note.id);
    return purgeAfterConfirmation(noteIds, {
      title: t('trash.emptyTrashTitle'),
      message: t('trash.emptyTrashMessage', {count: noteIds.length}),
      confirmLabel: t('trash.emptyTrash'),
    });
  }

  return {restoreNote, purgeNote, emptyTrash};
}
