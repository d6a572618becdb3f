import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';

import {useColors} from '../../theme/colors';

/** Fills the remaining space of a screen. */
export function LoadingIndicator() {
  const colors = useColors();
  const {t} = useTranslation();

  return (
    <ActivityIndicator
      accessible
      aria-label={t('common.loading')}
      color={colors.secondary}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({
  indicator: {flex: 1},
});
