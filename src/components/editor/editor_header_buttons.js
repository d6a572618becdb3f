import Redo2 from 'lucide-react-native/icons/redo-2';
import Share from 'lucide-react-native/icons/share';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';

import {IconButton} from '../controls/icon_button';
import {useServices} from '../hooks/use_services';
import {useStore} from '../hooks/use_store';
import {SHEET_IDS} from '../sheets/sheet_ids';
import {openNoteSheet} from './editor_commands';
import {useDeleteOpenNote} from './use_delete_open_note';

export const EditorHeaderButtons = observer(function EditorHeaderButtons() {
  const {editor, notes} = useStore();
  const {haptics} = useServices();
  const deleteOpenNote = useDeleteOpenNote();
  const {t} = useTranslation();
  const isStarred = Boolean(editor.note?.starred);

  function toggleStar() {
    haptics.triggerSelection();
    notes.updateNote(editor.noteId, {starred: !isStarred});
  }

  return (
    <>
      <IconButton
        icon={Undo2}
        label={t('common.undo')}
        isDisabled={!editor.canUndo}
        onPress={() => editor.undoEdit()}
      />
      <IconButton
        icon={Redo2}
        label={t('editor.redo')}
        isDisabled={!editor.canRedo}
        onPress={() => editor.redoEdit()}
      />
      <IconButton
        role="switch"
        aria-checked={isStarred}
        icon={Star}
        label={t('editor.star')}
        color={isStarred ? 'accent' : 'text'}
        isFilled={isStarred}
        onPress={toggleStar}
      />
      <IconButton
        icon={Share}
        label={t('editor.share')}
        onPress={() => openNoteSheet(editor, SHEET_IDS.share)}
      />
      <IconButton
        icon={Trash}
        label={t('common.delete')}
        onPress={deleteOpenNote}
      />
    </>
  );
});
