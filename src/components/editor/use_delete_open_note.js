import {useNavigation} from '@react-navigation/native';

import {useStore} from '../hooks/use_store';
import {endEditing} from './editor_commands';
import {useOfferRestore} from './use_offer_restore';

export function useDeleteOpenNote() {
  const navigation = useNavigation();
  const {editor} = useStore();
  const offerRestore = useOfferRestore();

  return async function deleteOpenNote() {
    await endEditing(editor);
    const {noteId} = editor;
    // The second tap of a double tap finds the note closed.
    if (noteId === null) {
      return;
    }
    if (editor.deleteNote()) {
      offerRestore(noteId);
    }
    navigation.pop();
  };
}
