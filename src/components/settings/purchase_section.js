import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';

import {Cell} from '../cells/cell';
import {CellGroup} from '../cells/cell_group';
import {useServices} from '../hooks/use_services';
import {useStore} from '../hooks/use_store';
import {PURCHASE_MESSAGES} from '../premium/purchase_messages';

export const PurchaseSection = observer(function PurchaseSection() {
  const {entitlement} = useStore();
  const {toast} = useServices();
  const {t} = useTranslation();

  async function restorePurchase() {
    const result = await entitlement.restorePurchase();
    if (result !== 'cancelled') {
      toast.showToast(t(PURCHASE_MESSAGES[result].messageKey));
    }
  }

  return (
    <CellGroup title={t('premium.purchaseSection')}>
      <Cell
        icon={RotateCcw}
        label={t('premium.restore')}
        isBusy={entitlement.activeRequest === 'restore'}
        onPress={restorePurchase}
      />
    </CellGroup>
  );
});
