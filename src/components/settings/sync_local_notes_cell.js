import Smartphone from 'lucide-react-native/icons/smartphone';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';

import {Cell} from '../cells/cell';
import {useServices} from '../hooks/use_services';
import {useStore} from '../hooks/use_store';

/** Lets the user upload the notes that they chose to keep on this device. */
export const SyncLocalNotesCell = observer(function SyncLocalNotesCell() {
  const {account, sync} = useStore();
  const {dialog} = useServices();
  const {t} = useTranslation();
  const count = sync.localOnlyCount;

  async function confirmUpload() {
    const isAllowed = await dialog.requestConfirmation({
      title: t('sync.consentTitle', {count}),
      message: t('sync.consentMessage', {count, email: account.email}),
      confirmLabel: t('sync.upload'),
      cancelLabel: t('common.cancel'),
    });
    if (isAllowed) {
      sync.resolveUploadConsent(true);
    }
  }

  return (
    <Cell
      icon={Smartphone}
      label={t('sync.localOnly')}
      detail={t('sync.localOnlyCount', {count})}
      hasChevron
      onPress={confirmUpload}
    />
  );
});
