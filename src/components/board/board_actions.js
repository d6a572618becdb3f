import {useNavigation} from '@react-navigation/native';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Trash from 'lucide-react-native/icons/trash';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';

import {IconButton} from '../controls/icon_button';
import {useActiveNotes} from '../hooks/use_active_notes';
import {useStore} from '../hooks/use_store';
import {NewNoteButton} from './new_note_button';
import {useArrangeNotes} from './use_arrange_notes';

export const BoardActions = observer(function BoardActions({canvasRef}) {
  const navigation = useNavigation();
  const {notes} = useStore();
  const activeNotes = useActiveNotes();
  const arrangeBoard = useArrangeNotes();
  const {t} = useTranslation();
  const isLoaded = notes.loadState === 'loaded';

  function handleArrange() {
    arrangeBoard();
    canvasRef.current.scrollToOffset(0);
  }

  return (
    <>
      <IconButton
        icon={Search}
        label={t('search.title')}
        isDisabled={!isLoaded}
        onPress={() => navigation.navigate('Search')}
      />
      <IconButton
        icon={LayoutDashboard}
        label={t('board.arrange')}
        isDisabled={activeNotes.length === 0}
        onPress={handleArrange}
      />
      <IconButton
        icon={Trash}
        label={t('trash.title')}
        isDisabled={!isLoaded}
        onPress={() => navigation.navigate('Trash')}
      />
      <IconButton
        icon={Settings}
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
      <NewNoteButton isDisabled={!isLoaded} />
    </>
  );
});
