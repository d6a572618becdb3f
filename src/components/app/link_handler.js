import {useNavigation} from '@react-navigation/native';
import {reaction} from 'mobx';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {SheetManager} from 'react-native-actions-sheet';

import {useOpenNewNote} from '../hooks/use_open_new_note';
import {useServices} from '../hooks/use_services';
import {useStore} from '../hooks/use_store';

/**
 * Navigates to the pending deep link. Mount it once navigation is ready. It is
 * not an `observer`: React 19.2 never updates an Effect Event inside `memo`.
 */
export function LinkHandler() {
  const navigation = useNavigation();
  const store = useStore();
  const {toast} = useServices();
  const openNewNote = useOpenNewNote();
  const {t} = useTranslation();

  function showOverBoard(routes) {
    const [boardRoute] = navigation.getRootState().routes;
    navigation.reset({index: routes.length, routes: [boardRoute, ...routes]});
  }

  function openNote(noteId) {
    if (!store.notes.getActiveNote(noteId)) {
      showOverBoard([]);
      toast.showToast(t('common.noteWasDeleted'));
    } else if (store.editor.noteId === noteId) {
      navigation.navigate('Editor', {noteId}, {pop: true});
    } else {
      showOverBoard([{name: 'Editor', params: {noteId}}]);
    }
  }

  const openLink = useEffectEvent(async link => {
    await store.editor.flushDraft();
    // The link can come from a widget whose toggles are still pending.
    await store.widgets.mergeToggles();
    SheetManager.hideAll();
    switch (link.type) {
      case 'note':
        openNote(link.noteId);
        break;
      case 'premium':
        navigation.navigate('Premium');
        break;
      case 'widgets':
        showOverBoard([{name: 'Settings'}, {name: 'Widgets'}]);
        break;
      case 'new':
        showOverBoard([]);
        openNewNote();
        break;
    }
  });

  useEffect(
    () =>
      reaction(
        () => store.notes.loadState === 'loaded' && store.links.pendingLink,
        link => {
          if (link) {
            store.links.clearPendingLink();
            openLink(link);
          }
        },
        {fireImmediately: true},
      ),
    [store],
  );

  return null;
}
