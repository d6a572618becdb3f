import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';

import {Button} from '../controls/button';
import {EmptyState} from '../controls/empty_state';
import {PaperStack} from '../controls/paper_stack';
import {useOpenNewNote} from '../hooks/use_open_new_note';

export function BoardEmptyState() {
  const openNewNote = useOpenNewNote();
  const {t} = useTranslation();

  return (
    <EmptyState
      illustration={
        <PaperStack
          themeIds={['airmail', 'classic', 'cherry_blossom']}
          text={t('board.greeting')}
        />
      }
      title={t('board.emptyTitle')}
      message={t('board.emptyMessage')}>
      <Button icon={Plus} label={t('common.newNote')} onPress={openNewNote} />
    </EmptyState>
  );
}
