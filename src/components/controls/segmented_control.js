import {Pressable, StyleSheet, View} from 'react-native';

import {useColors} from '../../theme/colors';
import {OPACITY, RADIUS, SHADOWS, SIZES} from '../../theme/metrics';
import {AppText} from './app_text';

const SEGMENT_INSET = 3;

/** `options` is `[{value, label}]`. */
export function SegmentedControl({options, selectedValue, onChange}) {
  const colors = useColors();

  return (
    <View role="tablist" style={[styles.track, {backgroundColor: colors.fill}]}>
      {options.map(({value, label}) => {
        const isSelected = value === selectedValue;
        return (
          <Pressable
            key={value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(value)}
            style={({pressed}) => [styles.segment, pressed && styles.pressed]}>
            {isSelected && (
              <View
                style={[styles.thumb, {backgroundColor: colors.raisedSurface}]}
              />
            )}
            <AppText
              variant={isSelected ? 'secondaryStrong' : 'secondary'}
              isCompact>
              {label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {flexDirection: 'row', borderRadius: RADIUS.control},
  segment: {
    flex: 1,
    minHeight: SIZES.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  thumb: {
    position: 'absolute',
    inset: SEGMENT_INSET,
    borderRadius: RADIUS.control - SEGMENT_INSET,
    boxShadow: SHADOWS.low,
  },
  pressed: {opacity: OPACITY.pressed},
});
