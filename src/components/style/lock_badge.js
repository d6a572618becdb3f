import Lock from 'lucide-react-native/icons/lock';
import {StyleSheet, View} from 'react-native';

import {useColors} from '../../theme/colors';
import {SIZES} from '../../theme/metrics';
import {Icon} from '../controls/icon';

export function LockBadge({style}) {
  const colors = useColors();
  const colorStyle = {
    backgroundColor: colors.inverseSurface,
    borderColor: colors.surface,
  };

  return (
    <View style={[styles.badge, colorStyle, style]}>
      <Icon icon={Lock} color="inverseText" size={11} strokeWidth={2.4} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    width: SIZES.badge,
    height: SIZES.badge,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SIZES.badge / 2,
    borderWidth: 1.5,
  },
});
