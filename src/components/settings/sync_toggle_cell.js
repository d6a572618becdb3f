import {useNavigation} from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';

import {Cell} from '../cells/cell';
import {SwitchCell} from '../cells/switch_cell';
import {Icon} from '../controls/icon';
import {useStore} from '../hooks/use_store';

const LOCK_ICON_SIZE = 16;

export const SyncToggleCell = observer(function SyncToggleCell() {
  const navigation = useNavigation();
  const {account, entitlement, sync} = useStore();
  const {t} = useTranslation();

  function handleChange(isOn) {
    if (account.isSignedIn) {
      account.setSyncEnabled(isOn);
    } else {
      navigation.navigate('SignIn');
    }
  }

  if (!entitlement.isPremium) {
    return (
      <Cell
        icon={RefreshCw}
        label={t('sync.toggle')}
        accessory={<Icon icon={Lock} color="secondary" size={LOCK_ICON_SIZE} />}
        value={t('sync.premiumOnly')}
        onPress={() => navigation.navigate('Premium')}
      />
    );
  }
  return (
    <SwitchCell
      icon={RefreshCw}
      label={t('sync.toggle')}
      isOn={sync.isEnabled}
      onChange={handleChange}
    />
  );
});
