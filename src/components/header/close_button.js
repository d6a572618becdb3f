import {useNavigation} from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';

import {IconButton} from '../controls/icon_button';

export function CloseButton() {
  const navigation = useNavigation();
  const {t} = useTranslation();

  return (
    <IconButton
      icon={X}
      label={t('common.close')}
      onPress={() => navigation.goBack()}
    />
  );
}
