import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';

import {Banner} from '../controls/banner';
import {useStore} from '../hooks/use_store';
import {PURCHASE_MESSAGES} from './purchase_messages';

function getPurchaseStatus(entitlement, result) {
  if (entitlement.purchaseState !== 'none') {
    return entitlement.purchaseState;
  }
  // StoreKit reports a pending purchase only as the result of buying.
  if (['pending', 'none', 'failed'].includes(result)) {
    return result;
  }
  return entitlement.priceState === 'failed' ? 'unavailable' : null;
}

/** `result` is the result of the latest `buyPremium` or `restorePurchase`. */
export const PurchaseStatus = observer(function PurchaseStatus({result}) {
  const {entitlement} = useStore();
  const {t} = useTranslation();
  const status = getPurchaseStatus(entitlement, result);

  if (!status) {
    return null;
  }
  const {icon, tone, messageKey} = PURCHASE_MESSAGES[status];
  return <Banner icon={icon} tone={tone} message={t(messageKey)} />;
});
