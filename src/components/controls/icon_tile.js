import {StyleSheet, View} from 'react-native';

import {useColors} from '../../theme/colors';
import {SIZES} from '../../theme/metrics';
import {Icon} from './icon';

const RADIUS_RATIO = 0.27;

export function IconTile({icon, size = SIZES.target}) {
  const colors = useColors();
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: size * RADIUS_RATIO,
    backgroundColor: colors.accentTint,
  };

  return (
    <View style={[styles.tile, tileStyle]}>
      <Icon icon={icon} color="accentText" size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});
