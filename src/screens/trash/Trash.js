import Trash from 'lucide-react-native/icons/trash';
import {observer} from 'mobx-react';
import {useLayoutEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {NoteList} from '../../components/cells/note_list';
import {EmptyState} from '../../components/controls/empty_state';
import {PaperStack} from '../../components/controls/paper_stack';
import {WriteErrorBanner} from '../../components/controls/write_error_banner';
import {createHeaderOptions} from '../../components/header/header_options';
import {useStore} from '../../components/hooks/use_store';
import {EmptyTrashButton} from '../../components/trash/empty_trash_button';
import {TrashCell} from '../../components/trash/trash_cell';
import {useResumeTime} from '../../components/trash/use_resume_time';
import {getTrashStartTime, TRASH_RETENTION_DAYS} from '../../utils/trash';

function sortByDeletionTime(trashedNotes) {
  return [...trashedNotes].sort(
    (first, second) => getTrashStartTime(second) - getTrashStartTime(first),
  );
}

export const TrashScreen = observer(function TrashScreen({navigation}) {
  const {trashedNotes} = useStore().notes;
  const now = useResumeTime();
  const {t} = useTranslation();
  const hasNotes = trashedNotes.length > 0;
  const retentionText = t('trash.retention', {dayCount: TRASH_RETENTION_DAYS});

  useLayoutEffect(() => {
    const right = hasNotes ? <EmptyTrashButton /> : <></>;
    navigation.setOptions(createHeaderOptions({right}));
  }, [navigation, hasNotes]);

  return (
    <>
      <WriteErrorBanner />
      {hasNotes ? (
        <NoteList
          notes={sortByDeletionTime(trashedNotes)}
          caption={retentionText}
          renderItem={({item}) => <TrashCell note={item} now={now} />}
        />
      ) : (
        <EmptyState
          illustration={
            <PaperStack
              themeIds={['receipt', 'classic', 'kraft']}
              icon={Trash}
            />
          }
          title={t('trash.emptyTitle')}
          message={retentionText}
        />
      )}
    </>
  );
});
