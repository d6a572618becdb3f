import Lock from 'lucide-react-native/icons/lock';
import {useTranslation} from 'react-i18next';

import {Banner} from '../controls/banner';

export function WidgetLimitBanner({onOpenPremium}) {
  const {t} = useTranslation();

  return (
    <Banner
      icon={Lock}
      message={t('widgets.limitReached')}
      actionLabel={t('widgets.getPremium')}
      onAction={onOpenPremium}
    />
  );
}
