import CloudSync from 'lucide-react-native/icons/cloud-sync';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';

import {Cell} from '../cells/cell';
import {useStore} from '../hooks/use_store';

function formatProgress({completedCount, totalCount}, t) {
  return totalCount === null
    ? t('sync.downloadProgress', {count: completedCount})
    : t('sync.uploadProgress', {completedCount, totalCount});
}

export const SyncNowCell = observer(function SyncNowCell() {
  const {sync} = useStore();
  const {t} = useTranslation();
  const isSyncing = sync.status === 'syncing';

  return (
    <Cell
      icon={CloudSync}
      label={isSyncing ? t('sync.syncing') : t('sync.syncNow')}
      detail={sync.progress && formatProgress(sync.progress, t)}
      isBusy={isSyncing}
      isDisabled={sync.status === 'offline'}
      onPress={() => sync.syncNotes()}
    />
  );
});
