import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {ActivityIndicator, Pressable, StyleSheet, View} from 'react-native';

import {useColors} from '../../theme/colors';
import {OPACITY, SIZES, SPACING} from '../../theme/metrics';
import {AppText} from '../controls/app_text';
import {Icon} from '../controls/icon';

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
      <View style={[styles.content, Boolean(value) && styles.wrappingContent]}>
        <View style={styles.labels}>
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
              size={SIZES.smallIcon}
              strokeWidth={2.4}
            />
          )}
          {accessory}
          {Boolean(value) && (
            <AppText
              variant="secondary"
              color="secondary"
              numberOfLines={1}
              ellipsizeMode="middle"
              style={styles.value}>
              {value}
            </AppText>
          )}
        </View>
      </View>
      {hasChevron && (
        <Icon icon={ChevronRight} color="secondary" size={SIZES.smallIcon} />
      )}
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
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  // A value that does not fit beside its label moves below it.
  wrappingContent: {flexWrap: 'wrap'},
  labels: {flexShrink: 1},
  accessories: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  value: {flexShrink: 1},
  disabled: {opacity: OPACITY.disabled},
});
