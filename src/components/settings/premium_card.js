import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {Image, Pressable, StyleSheet, View} from 'react-native';

import appIcon from '../../../assets/icon/app_icon.png';
import {useColors} from '../../theme/colors';
import {RADIUS, SPACING} from '../../theme/metrics';
import {CellGroup} from '../cells/cell_group';
import {AppText} from '../controls/app_text';
import {Icon} from '../controls/icon';
import {useStore} from '../hooks/use_store';
import {PURCHASE_MESSAGES} from '../premium/purchase_messages';

const APP_ICON_SIZE = 52;

const STATUS_BY_PURCHASE_STATE = {
  none: {icon: ChevronRight, messageKey: 'premium.summary'},
  pending: PURCHASE_MESSAGES.pending,
  purchased: PURCHASE_MESSAGES.purchased,
};

export const PremiumCard = observer(function PremiumCard() {
  const navigation = useNavigation();
  const {purchaseState} = useStore().entitlement;
  const colors = useColors();
  const {t} = useTranslation();
  const {icon, messageKey} = STATUS_BY_PURCHASE_STATE[purchaseState];

  return (
    <CellGroup>
      <Pressable
        role="button"
        onPress={() => navigation.navigate('Premium')}
        style={({pressed}) => [
          styles.card,
          pressed && {backgroundColor: colors.pressed},
        ]}>
        <Image source={appIcon} aria-hidden style={styles.appIcon} />
        <View style={styles.labels}>
          <AppText variant="bodyStrong">{t('premium.title')}</AppText>
          <AppText variant="secondary" color="secondary">
            {t(messageKey)}
          </AppText>
        </View>
        <Icon icon={icon} color="accentText" />
      </Pressable>
    </CellGroup>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
  },
  appIcon: {
    width: APP_ICON_SIZE,
    height: APP_ICON_SIZE,
    borderRadius: RADIUS.control,
  },
  labels: {flex: 1},
});
