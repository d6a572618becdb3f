import {ActivityIndicator, Pressable, StyleSheet} from 'react-native';

import {useColors} from '../../theme/colors';
import {OPACITY, RADIUS, SIZES, SPACING} from '../../theme/metrics';
import {AppText} from './app_text';
import {Icon} from './icon';

const VARIANTS = {
  primary: {background: 'accent', color: 'onAccent', text: 'bodyStrong'},
  secondary: {
    background: 'accentTint',
    color: 'accentText',
    text: 'bodyStrong',
  },
  danger: {background: 'dangerTint', color: 'danger', text: 'bodyStrong'},
  plain: {background: null, color: 'accentText', text: 'secondaryStrong'},
};

export function Button({
  label,
  icon,
  variant = 'primary',
  isBusy = false,
  isDisabled = false,
  onPress,
  style,
}) {
  const colors = useColors();
  const {background, color, text} = VARIANTS[variant];

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={({pressed}) => [
        styles.button,
        background && {backgroundColor: colors[background]},
        pressed && styles.pressed,
        isDisabled && styles.disabled,
        style,
      ]}>
      {isBusy && <ActivityIndicator color={colors[color]} />}
      {icon && !isBusy && <Icon icon={icon} color={color} strokeWidth={2} />}
      <AppText variant={text} color={color} style={styles.label}>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.row,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  label: {flexShrink: 1, textAlign: 'center'},
  pressed: {opacity: OPACITY.pressed},
  disabled: {opacity: OPACITY.disabled},
});
