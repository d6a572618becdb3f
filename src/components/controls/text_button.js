import {ActivityIndicator, Pressable, StyleSheet} from 'react-native';

import {useColors} from '../../theme/colors';
import {OPACITY, SIZES, SPACING} from '../../theme/metrics';
import {AppText} from './app_text';
import {Icon} from './icon';

/** A button without a background. `color` is a colour token name. */
export function TextButton({
  label,
  icon,
  color = 'accentText',
  textVariant = 'secondaryStrong',
  isCompact = false,
  isBusy = false,
  isDisabled = false,
  style,
  ...pressableProps
}) {
  const colors = useColors();

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      style={({pressed}) => [
        styles.button,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
        style,
      ]}
      {...pressableProps}>
      {isBusy && <ActivityIndicator color={colors[color]} />}
      {icon && !isBusy && (
        <Icon
          icon={icon}
          color={color}
          size={SIZES.smallIcon}
          strokeWidth={2}
        />
      )}
      <AppText
        variant={textVariant}
        color={color}
        isCompact={isCompact}
        style={styles.label}>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: SIZES.target,
    maxWidth: '100%',
    minHeight: SIZES.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  label: {flexShrink: 1, textAlign: 'center'},
  pressed: {opacity: OPACITY.pressed},
  disabled: {opacity: OPACITY.disabled},
});
