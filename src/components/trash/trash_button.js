import {Pressable, StyleSheet} from 'react-native';

import {OPACITY, SIZES, SPACING} from '../../theme/metrics';
import {MAX_COMPACT_FONT_SCALE} from '../../theme/typography';
import {AppText} from '../controls/app_text';
import {Icon} from '../controls/icon';

const ICON_SIZE = 17;

export function TrashButton({icon, label, color, style, ...pressableProps}) {
  return (
    <Pressable
      role="button"
      style={({pressed}) => [styles.button, pressed && styles.pressed, style]}
      {...pressableProps}>
      {icon && (
        <Icon icon={icon} color={color} size={ICON_SIZE} strokeWidth={2} />
      )}
      <AppText
        variant="secondaryStrong"
        color={color}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.label}>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: SIZES.target,
    minHeight: SIZES.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  label: {flexShrink: 1},
  pressed: {opacity: OPACITY.pressed},
});
