import Star from 'lucide-react-native/icons/star';
import {StyleSheet, View} from 'react-native';

import {LIGHT_COLORS} from '../../theme/colors';
import {SHADOWS, SIZES} from '../../theme/metrics';
import {Icon} from '../controls/icon';

const ICON_SIZE = 14;
const OVERHANG = 6;

export function StarBadge() {
  return (
    <View testID="star-badge" style={styles.badge}>
      <Icon icon={Star} color="accent" size={ICON_SIZE} isFilled />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -OVERHANG,
    left: -OVERHANG,
    width: SIZES.badge,
    height: SIZES.badge,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SIZES.badge / 2,
    // Like the paper beneath it, the badge is unchanged in dark mode.
    backgroundColor: LIGHT_COLORS.surface,
    boxShadow: SHADOWS.low,
  },
});
