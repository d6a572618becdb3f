import {useNavigation} from '@react-navigation/native';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import LogOut from 'lucide-react-native/icons/log-out';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';

import {Cell} from '../cells/cell';
import {CellGroup} from '../cells/cell_group';
import {useDateFormat} from '../hooks/use_date_format';
import {useServices} from '../hooks/use_services';
import {useStore} from '../hooks/use_store';
import {SyncLocalNotesCell} from './sync_local_notes_cell';
import {SyncNotices} from './sync_notices';
import {SyncNowCell} from './sync_now_cell';
import {SyncToggleCell} from './sync_toggle_cell';

export const SyncSection = observer(function SyncSection() {
  const navigation = useNavigation();
  const {account, sync} = useStore();
  const {dialog} = useServices();
  const {formatDateTime} = useDateFormat();
  const {t} = useTranslation();
  const {isSignedIn} = account;

  function getFooter() {
    if (!isSignedIn) {
      return t('sync.signedOutHint');
    }
    return sync.lastSyncAt === null
      ? t('sync.neverSynced')
      : t('sync.lastSynced', {time: formatDateTime(sync.lastSyncAt)});
  }

  async function confirmSignOut() {
    const isConfirmed = await dialog.requestConfirmation({
      title: t('sync.signOutTitle'),
      message:
        sync.pendingIds.size > 0
          ? t('sync.signOutUnsyncedMessage')
          : t('sync.signOutMessage'),
      confirmLabel: t('sync.signOut'),
      cancelLabel: t('common.cancel'),
    });
    if (isConfirmed) {
      account.signOut();
    }
  }

  return (
    <CellGroup title={t('sync.title')} footer={getFooter()}>
      <>
        <SyncToggleCell />
        <SyncNotices />
      </>
      {isSignedIn && (
        <Cell
          icon={CircleUserRound}
          label={t('sync.account')}
          value={account.email}
        />
      )}
      {sync.isEnabled && <SyncNowCell />}
      {sync.isEnabled && sync.isUploadConsentDenied && <SyncLocalNotesCell />}
      {(isSignedIn || account.isSessionExpired) && (
        <Cell
          icon={LogOut}
          label={t('sync.signOut')}
          onPress={confirmSignOut}
        />
      )}
      {isSignedIn && (
        <Cell
          icon={UserRoundX}
          label={t('sync.deleteAccount')}
          isDestructive
          hasChevron
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      )}
    </CellGroup>
  );
});
