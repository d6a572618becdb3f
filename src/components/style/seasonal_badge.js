import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useColors} from '../../theme/colors';
import {RADIUS, SHADOWS} from '../../theme/metrics';
import {AppText} from '../controls/app_text';

export function SeasonalBadge() {
  const colors = useColors();
  const {t} = useTranslation();

  return (
    <View style={[styles.badge, {backgroundColor: colors.accentTint}]}>
      <AppText variant="caption" color="accentText" allowFontScaling={false}>
        {t('style.seasonal')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -5,
    left: -4,
    paddingHorizontal: 5,
    borderRadius: RADIUS.control,
    boxShadow: SHADOWS.low,
  },
});
