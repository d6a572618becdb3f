import {Pressable, StyleSheet} from 'react-native';

import {useColors} from '../../theme/colors';
import {OPACITY, RADIUS, SIZES} from '../../theme/metrics';
import {Icon} from './icon';

export function IconButton({
  icon,
  label,
  color = 'text',
  isFilled = false,
  isHighlighted = false,
  isDisabled = false,
  ...pressableProps
}) {
  const colors = useColors();

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      style={({pressed}) => [
        styles.button,
        isHighlighted && {backgroundColor: colors.accentTint},
        pressed && {backgroundColor: colors.pressed},
        isDisabled && styles.disabled,
      ]}
      {...pressableProps}>
      <Icon
        icon={icon}
        color={isHighlighted ? 'accentText' : color}
        isFilled={isFilled}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.target,
    height: SIZES.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  disabled: {opacity: OPACITY.disabled},
});
