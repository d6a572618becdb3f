import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';

import {Button} from '../controls/button';
import {useStore} from '../hooks/use_store';

export const BuyButton = observer(function BuyButton({onBuy}) {
  const {entitlement} = useStore();
  const {t} = useTranslation();
  const {activeRequest, isPending, price, priceState} = entitlement;

  if (priceState === 'loading') {
    return <Button label={t('premium.loadingPrice')} isBusy />;
  }
  if (priceState === 'failed') {
    return (
      <Button
        label={t('common.retry')}
        onPress={() => entitlement.loadPrice()}
      />
    );
  }
  if (activeRequest === 'buy') {
    return <Button label={t('premium.buying')} isBusy />;
  }
  return (
    <Button
      label={t('premium.buy', {price})}
      isDisabled={isPending || activeRequest === 'restore'}
      onPress={onBuy}
    />
  );
});
