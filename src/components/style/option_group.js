import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../theme/metrics';
import {AppText} from '../controls/app_text';

export function OptionGroup({label, optionsStyle, children}) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <AppText variant="label" color="secondary">
        {label}
      </AppText>
      <View style={[styles.options, optionsStyle]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: {gap: SPACING.xs},
  options: {flexDirection: 'row', gap: SPACING.sm},
});
