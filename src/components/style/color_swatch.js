import Check from 'lucide-react-native/icons/check';
import {Pressable, StyleSheet, View} from 'react-native';

import {useColors} from '../../theme/colors';
import {OPACITY, SIZES} from '../../theme/metrics';
import {getNeutralColor} from '../../utils/paper_colors';

const RING_SIZE = 42;
const SWATCH_SIZE = 34;

export function ColorSwatch({colorHex, label, width, isSelected, onPress}) {
  const colors = useColors();

  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={({pressed}) => [
        styles.target,
        {width},
        pressed && styles.pressed,
      ]}>
      <View style={[styles.ring, isSelected && {borderColor: colors.accent}]}>
        <View
          style={[
            styles.swatch,
            {backgroundColor: colorHex, borderColor: colors.outline},
          ]}>
          {isSelected && (
            <Check
              color={getNeutralColor(colorHex)}
              size={16}
              strokeWidth={2.6}
            />
          )}
        </View>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    height: SIZES.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    padding: 2,
    borderRadius: RING_SIZE / 2,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SWATCH_SIZE / 2,
    borderWidth: 1,
  },
  pressed: {opacity: OPACITY.pressed},
});
