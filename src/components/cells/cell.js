import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {ActivityIndicator, Pressable, StyleSheet, View} from 'react-native';

import {useColors} from '../../theme/colors';
import {OPACITY, SIZES, SPACING} from '../../theme/metrics';
import {AppText} from '../controls/app_text';
import {Icon} from '../controls/icon';

const ACCESSORY_ICON_SIZE = 18;

/** A row of a CellGroup. `accessory` is drawn before `value`. */
export function Cell({
  icon,
  label,
  detail,
  value,
  accessory,
  hasChevron = false,
  isChecked = false,
  isDestructive = false,
  isBusy = false,
  isDisabled = false,
  onPress,
  ...pressableProps
}) {
  const colors = useColors();
  const color = isDestructive ? 'danger' : 'text';

  return (
    <Pressable
      role={onPress ? 'button' : undefined}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={({pressed}) => [
        styles.cell,
        onPress && pressed && {backgroundColor: colors.pressed},
        isDisabled && styles.disabled,
      ]}
      {...pressableProps}>
      {icon && <Icon icon={icon} color={color} />}
      <View style={value ? styles.labelsBesideValue : styles.labels}>
        <AppText color={color}>{label}</AppText>
        {Boolean(detail) && (
          <AppText variant="footnote" color="secondary">
            {detail}
          </AppText>
        )}
      </View>
      <View style={styles.accessories}>
        {isBusy && <ActivityIndicator color={colors.secondary} />}
        {isChecked && (
          <Icon
            icon={Check}
            color="accentText"
            size={ACCESSORY_ICON_SIZE}
            strokeWidth={2.4}
          />
        )}
        {accessory}
        {Boolean(value) && (
          <AppText
            variant="secondary"
            color="secondary"
            numberOfLines={1}
            style={styles.value}>
            {value}
          </AppText>
        )}
        {hasChevron && (
          <Icon
            icon={ChevronRight}
            color="secondary"
            size={ACCESSORY_ICON_SIZE}
          />
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  cell: {
    minHeight: SIZES.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  labels: {flex: 1},
  // The value truncates before the label wraps.
  labelsBesideValue: {maxWidth: '55%'},
  accessories: {
    flexShrink: 1,
    marginLeft: 'auto',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  value: {flexShrink: 1},
  disabled: {opacity: OPACITY.disabled},
});
