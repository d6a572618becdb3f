import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import Palette from 'lucide-react-native/icons/palette';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {SIZES, SPACING} from '../../theme/metrics';
import {AppText} from '../controls/app_text';
import {IconTile} from '../controls/icon_tile';

// A shorter window fits all the benefits only without their details.
const MIN_DETAILED_WINDOW_HEIGHT = 660;
const COMPACT_TILE_SIZE = 32;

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
  const isDetailed = useWindowDimensions().height >= MIN_DETAILED_WINDOW_HEIGHT;

  return (
    <View style={[styles.list, isDetailed && styles.detailedList]}>
      {BENEFITS.map(({icon, titleKey, detailKey}) => (
        <View key={titleKey} accessible style={styles.benefit}>
          <IconTile
            icon={icon}
            size={isDetailed ? SIZES.target : COMPACT_TILE_SIZE}
          />
          <View style={styles.labels}>
            <AppText variant="bodyStrong">{t(titleKey)}</AppText>
            {isDetailed && (
              <AppText variant="secondary" color="secondary">
                {t(detailKey)}
              </AppText>
            )}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    flexGrow: 1,
    maxWidth: '100%',
    alignSelf: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
  },
  detailedList: {gap: SPACING.lg, paddingVertical: SPACING.sm},
  benefit: {flexDirection: 'row', alignItems: 'center', gap: SPACING.lg},
  labels: {flexShrink: 1},
});
