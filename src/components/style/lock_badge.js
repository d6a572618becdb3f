import Lock from 'lucide-react-native/icons/lock';
import {StyleSheet, View} from 'react-native';

import {useColors} from '../../theme/colors';
import {Icon} from '../controls/icon';

const BADGE_SIZE = 21;

export function LockBadge({style}) {
  const colors = useColors();
  const colorStyle = {
    backgroundColor: colors.inverseSurface,
    borderColor: colors.surface,
  };

  return (
    <View style={[styles.badge, colorStyle, style]}>
      <Icon icon={Lock} color="inverseText" size={10} strokeWidth={2.4} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: BADGE_SIZE / 2,
    borderWidth: 1.5,
  },
});
