import {useNavigation} from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {SPACING} from '../../theme/metrics';
import {Banner} from '../controls/banner';
import {useStore} from '../hooks/use_store';
import {SyncConsentCard} from './sync_consent_card';

export const SyncNotices = observer(function SyncNotices() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {account, sync} = useStore();

  return (
    <>
      {account.isSessionExpired && (
        <Banner
          icon={KeyRound}
          message={t('sync.sessionExpired')}
          actionLabel={t('sync.signIn')}
          onAction={() => navigation.navigate('SignIn')}
          style={styles.notice}
        />
      )}
      {sync.status === 'paused' && (
        <Banner
          icon={CloudAlert}
          message={t('sync.paused')}
          style={styles.notice}
        />
      )}
      {sync.status === 'offline' && (
        <Banner
          icon={CloudOff}
          message={t('sync.offline')}
          style={styles.notice}
        />
      )}
      {sync.isEnabled && sync.rejectedCount > 0 && (
        <Banner
          icon={TriangleAlert}
          tone="danger"
          message={t('sync.rejected', {count: sync.rejectedCount})}
          style={styles.notice}
        />
      )}
      {sync.isAwaitingUploadConsent && <SyncConsentCard />}
    </>
  );
});

const styles = StyleSheet.create({
  notice: {
    marginHorizontal: SPACING.sm,
    marginBottom: SPACING.sm,
    // Aligns the icon with the icons of the cells.
    paddingHorizontal: SPACING.sm,
  },
});
