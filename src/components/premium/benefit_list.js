import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import Palette from 'lucide-react-native/icons/palette';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../theme/metrics';
import {AppText} from '../controls/app_text';
import {IconTile} from '../controls/icon_tile';

const BENEFITS = [
  {
    icon: Palette,
    titleKey: 'premium.themesTitle',
    detailKey: 'premium.themesDetail',
  },
  {
    icon: LayoutGrid,
    titleKey: 'premium.widgetsTitle',
    detailKey: 'premium.widgetsDetail',
  },
  {
    icon: RefreshCw,
    titleKey: 'premium.syncTitle',
    detailKey: 'premium.syncDetail',
  },
  {
    icon: MegaphoneOff,
    titleKey: 'premium.adsTitle',
    detailKey: 'premium.adsDetail',
  },
];

export function BenefitList() {
  const {t} = useTranslation();

  return (
    <View style={styles.list}>
      {BENEFITS.map(({icon, titleKey, detailKey}) => (
        <View key={titleKey} accessible style={styles.benefit}>
          <IconTile icon={icon} />
          <View style={styles.labels}>
            <AppText variant="bodyStrong">{t(titleKey)}</AppText>
            <AppText variant="secondary" color="secondary">
              {t(detailKey)}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    maxWidth: '100%',
    alignSelf: 'center',
    gap: SPACING.xl,
    paddingHorizontal: SPACING.xl,
  },
  benefit: {flexDirection: 'row', alignItems: 'center', gap: SPACING.lg},
  labels: {flexShrink: 1},
});
