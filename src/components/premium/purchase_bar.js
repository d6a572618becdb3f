import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {SIZES, SPACING} from '../../theme/metrics';
import {Button} from '../controls/button';
import {TextButton} from '../controls/text_button';
import {useServices} from '../hooks/use_services';
import {useStore} from '../hooks/use_store';
import {BuyButton} from './buy_button';
import {PurchaseStatus} from './purchase_status';

export const PurchaseBar = observer(function PurchaseBar() {
  const navigation = useNavigation();
  const {entitlement} = useStore();
  const {haptics} = useServices();
  const insets = useSafeAreaInsets();
  const {t} = useTranslation();
  const [result, setResult] = useState(null);
  const paddingBottom = Math.max(insets.bottom, SPACING.md);

  async function runRequest(sendRequest) {
    setResult(null);
    const nextResult = await sendRequest();
    setResult(nextResult);
    if (nextResult === 'purchased') {
      haptics.triggerSuccess();
    }
  }

  return (
    <View style={[styles.bar, {paddingBottom}]}>
      <PurchaseStatus result={result} />
      {entitlement.isPremium ? (
        <Button label={t('common.done')} onPress={() => navigation.goBack()} />
      ) : (
        <View style={styles.buttons}>
          <BuyButton onBuy={() => runRequest(entitlement.buyPremium)} />
          <TextButton
            label={t('premium.restore')}
            isBusy={entitlement.activeRequest === 'restore'}
            isDisabled={entitlement.activeRequest === 'buy'}
            onPress={() => runRequest(entitlement.restorePurchase)}
          />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    alignSelf: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
  },
  buttons: {gap: SPACING.xs},
});
