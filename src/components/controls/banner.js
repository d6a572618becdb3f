import {useEffect} from 'react';
import {AccessibilityInfo, Pressable, StyleSheet, View} from 'react-native';

import {useColors} from '../../theme/colors';
import {OPACITY, RADIUS, SIZES, SPACING} from '../../theme/metrics';
import {AppText} from './app_text';
import {Icon} from './icon';

const TONES = {
  info: {background: 'accentTint', color: 'accentText', role: 'status'},
  danger: {background: 'dangerTint', color: 'danger', role: 'alert'},
};

export function Banner({
  icon,
  message,
  tone = 'info',
  actionLabel,
  onAction,
  style,
}) {
  const colors = useColors();
  const {background, color, role} = TONES[tone];

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View
      role={role}
      style={[styles.banner, {backgroundColor: colors[background]}, style]}>
      <Icon icon={icon} color={color} />
      <AppText variant="secondary" color={color} style={styles.message}>
        {message}
      </AppText>
      {onAction && (
        <Pressable
          role="button"
          onPress={onAction}
          style={({pressed}) => [styles.action, pressed && styles.pressed]}>
          <AppText variant="secondaryStrong" color={color}>
            {actionLabel}
          </AppText>
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.control,
  },
  message: {flex: 1, paddingVertical: SPACING.md},
  action: {
    minWidth: SIZES.target,
    maxWidth: '35%',
    minHeight: SIZES.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: {opacity: OPACITY.pressed},
});
