import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';

import {useStore} from '../hooks/use_store';
import {ShareOptions} from '../share/share_options';
import {Sheet} from './sheet';

export const ShareSheet = observer(function ShareSheet({payload}) {
  const note = useStore().notes.getNote(payload.noteId);
  const {t} = useTranslation();

  return (
    <Sheet title={t('share.title')}>
      {note && <ShareOptions note={note} />}
    </Sheet>
  );
});
