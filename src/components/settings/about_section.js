import {useNavigation} from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import {useTranslation} from 'react-i18next';

import {version} from '../../../package.json';
import {Cell} from '../cells/cell';
import {CellGroup} from '../cells/cell_group';

export function AboutSection() {
  const navigation = useNavigation();
  const {t} = useTranslation();

  return (
    <CellGroup title={t('settings.about')} footer={t('settings.privacy')}>
      <Cell icon={Info} label={t('settings.version')} value={version} />
      <Cell
        icon={ScrollText}
        label={t('settings.licenses')}
        hasChevron
        onPress={() => navigation.navigate('Licenses')}
      />
    </CellGroup>
  );
}
