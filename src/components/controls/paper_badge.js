import {StyleSheet, Text, View} from 'react-native';

import {LIGHT_COLORS} from '../../theme/colors';
import {SHADOWS, SIZES, SPACING} from '../../theme/metrics';
import {TEXT_STYLES} from '../../theme/typography';

const ICON_SIZE = 12;

/** Like the paper under it, the badge is the same in dark mode. */
export function PaperBadge({icon: LucideIcon, label, style}) {
  return (
    <View style={[styles.badge, style]}>
      {LucideIcon && (
        <LucideIcon
          size={ICON_SIZE}
          color={LIGHT_COLORS.accentText}
          aria-hidden
        />
      )}
      <Text allowFontScaling={false} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    height: SIZES.badge,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: SIZES.badge / 2,
    backgroundColor: LIGHT_COLORS.surface,
    boxShadow: SHADOWS.low,
  },
  label: {...TEXT_STYLES.caption, fontWeight: '600', color: LIGHT_COLORS.text},
});
