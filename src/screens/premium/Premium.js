import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';

import {AppText} from '../../components/controls/app_text';
import {useStore} from '../../components/hooks/use_store';
import {BenefitList} from '../../components/premium/benefit_list';
import {PremiumHero} from '../../components/premium/premium_hero';
import {PurchaseBar} from '../../components/premium/purchase_bar';
import {useColors} from '../../theme/colors';
import {SPACING} from '../../theme/metrics';

export function PremiumScreen() {
  const {entitlement} = useStore();
  const colors = useColors();
  const {t} = useTranslation();

  useEffect(() => {
    entitlement.loadPrice();
  }, [entitlement]);

  return (
    <View style={[styles.screen, {backgroundColor: colors.surface}]}>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <PremiumHero />
        <View style={styles.titles}>
          <AppText role="heading" variant="largeTitle" style={styles.centered}>
            {t('premium.title')}
          </AppText>
          <AppText color="secondary" style={styles.centered}>
            {t('premium.tagline')}
          </AppText>
        </View>
        <BenefitList />
      </ScrollView>
      <PurchaseBar />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  content: {flexGrow: 1},
  titles: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
  centered: {textAlign: 'center'},
});
