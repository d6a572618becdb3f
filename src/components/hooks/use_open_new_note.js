import {MAX_NOTE_COUNT} from '@paperpin/protocol/note_limits';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useServices} from './use_services';
import {useStore} from './use_store';

/** Returns a function that creates a note and opens it in the Editor. */
export function useOpenNewNote() {
  const navigation = useNavigation();
  const {notes} = useStore();
  const {toast} = useServices();
  const {t} = useTranslation();

  return function openNewNote() {
    if (notes.isFull) {
      toast.showToast(t('common.noteLimitReached', {limit: MAX_NOTE_COUNT}));
      return;
    }
    // The second tap of a double tap arrives after the screen has lost focus.
    if (!navigation.isFocused()) {
      return;
    }
    const note = notes.createNote();
    navigation.navigate('Editor', {noteId: note.id});
  };
}
