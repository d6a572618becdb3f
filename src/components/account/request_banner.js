import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Banner} from '../controls/banner';
import {useServices} from '../hooks/use_services';
import {getRequestMessage} from './error_messages';

/** Shows the request's `error`, or else that the device is offline. */
export function RequestBanner({error}) {
  const {network} = useServices();
  const {t} = useTranslation();
  const [isOnline, setIsOnline] = useState(true);
  const errorMessage = error && getRequestMessage(t, error);

  useEffect(() => network.addOnlineListener(setIsOnline), [network]);

  if (errorMessage) {
    return <Banner icon={CircleAlert} tone="danger" message={errorMessage} />;
  }
  if (!isOnline) {
    return <Banner icon={WifiOff} message={t('account.offline')} />;
  }
  return null;
}
