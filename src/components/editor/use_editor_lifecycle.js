import {useNavigation} from '@react-navigation/native';
import {when} from 'mobx';
import {useEffect, useEffectEvent, useLayoutEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {SheetManager} from 'react-native-actions-sheet';

import {useServices} from '../hooks/use_services';
import {useStore} from '../hooks/use_store';
import {endEditing} from './editor_commands';
import {useOfferRestore} from './use_offer_restore';

/** Keeps the note open in the store until the screen unmounts, for any reason. */
export function useKeepNoteOpen(noteId) {
  const {editor} = useStore();
  const offerRestore = useOfferRestore();

  const closeNote = useEffectEvent(() => {
    // It differs from `noteId` after the recovery of a purged note.
    const openNoteId = editor.noteId;
    if (editor.closeNote() === 'trashed') {
      offerRestore(openNoteId);
    }
  });

  useLayoutEffect(() => {
    editor.openNote(noteId);
    return () => closeNote();
  }, [editor, noteId]);
}

/** Reads the inputs before the screen goes; an unmounted one cannot be read. */
export function useSaveBeforeLeaving() {
  const navigation = useNavigation();
  const {editor} = useStore();

  useEffect(
    () =>
      // GO_BACK comes from the header's button and from Android's Back.
      navigation.addListener('beforeRemove', async event => {
        const {action} = event.data;
        if (action.type !== 'GO_BACK') {
          return;
        }
        event.preventDefault();
        await endEditing(editor);
        if (navigation.isFocused()) {
          navigation.dispatch(action);
        }
      }),
    [editor, navigation],
  );

  useEffect(
    () =>
      // The iOS back swipe cannot be delayed, but it reports its start.
      navigation.addListener('transitionStart', event => {
        if (event.data.closing) {
          endEditing(editor);
        }
      }),
    [editor, navigation],
  );
}

export function useLeaveWhenDeleted() {
  const navigation = useNavigation();
  const {editor} = useStore();
  const {toast} = useServices();
  const {t} = useTranslation();

  const leaveEditor = useEffectEvent(() => {
    SheetManager.hideAll();
    navigation.popToTop();
    toast.showToast(t('common.noteWasDeleted'));
  });

  useEffect(
    () =>
      when(
        () => editor.isNoteDeleted,
        () => leaveEditor(),
      ),
    [editor],
  );
}
