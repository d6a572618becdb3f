import {StyleSheet} from 'react-native';

import {useColors} from '../../theme/colors';
import {RADIUS, SIZES, SPACING} from '../../theme/metrics';
import {TextButton} from './text_button';

const VARIANTS = {
  primary: {background: 'accent', color: 'onAccent'},
  secondary: {background: 'accentTint', color: 'accentText'},
  danger: {background: 'dangerTint', color: 'danger'},
  disabled: {background: 'fill', color: 'secondary'},
};

/** A filled TextButton. */
export function Button({
  variant = 'primary',
  isDisabled = false,
  style,
  ...buttonProps
}) {
  const colors = useColors();
  const {background, color} = VARIANTS[isDisabled ? 'disabled' : variant];

  return (
    <TextButton
      color={color}
      isDisabled={isDisabled}
      textVariant="bodyStrong"
      style={[
        styles.button,
        {backgroundColor: colors[background]},
        isDisabled && styles.disabled,
        style,
      ]}
      {...buttonProps}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.row,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  // Fading the fill as well would make the label unreadable.
  disabled: {opacity: 1},
});
