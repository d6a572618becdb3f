import {useNavigation} from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';

import {CellBanner} from '../cells/cell_banner';
import {useStore} from '../hooks/use_store';
import {SyncConsentCard} from './sync_consent_card';

export const SyncNotices = observer(function SyncNotices() {
  const navigation = useNavigation();
  const {account, sync} = useStore();
  const {t} = useTranslation();

  return (
    <>
      {account.isSessionExpired && (
        <CellBanner
          icon={KeyRound}
          message={t('sync.sessionExpired')}
          actionLabel={t('sync.signIn')}
          onAction={() => navigation.navigate('SignIn')}
        />
      )}
      {sync.status === 'paused' && (
        <CellBanner icon={CloudAlert} message={t('sync.paused')} />
      )}
      {sync.status === 'offline' && (
        <CellBanner icon={CloudOff} message={t('sync.offline')} />
      )}
      {sync.isEnabled && sync.rejectedCount > 0 && (
        <CellBanner
          icon={TriangleAlert}
          tone="danger"
          message={t('sync.rejected', {count: sync.rejectedCount})}
        />
      )}
      {sync.isAwaitingUploadConsent && <SyncConsentCard />}
    </>
  );
});
