import {StyleSheet} from 'react-native';

import {useColors} from '../../theme/colors';
import {RADIUS, SIZES, SPACING} from '../../theme/metrics';
import {TextButton} from './text_button';

const VARIANTS = {
  primary: {background: 'accent', color: 'onAccent'},
  secondary: {background: 'accentTint', color: 'accentText'},
  danger: {background: 'dangerTint', color: 'danger'},
};

/** A filled TextButton. */
export function Button({variant = 'primary', style, ...buttonProps}) {
  const colors = useColors();
  const {background, color} = VARIANTS[variant];

  return (
    <TextButton
      color={color}
      textVariant="bodyStrong"
      style={[styles.button, {backgroundColor: colors[background]}, style]}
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
});
