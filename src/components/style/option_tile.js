import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet} from 'react-native';

import {useColors} from '../../theme/colors';
import {OPACITY, RADIUS, SPACING} from '../../theme/metrics';
import {AppText} from '../controls/app_text';

/** A radio button that shows `children` above its label. */
export function OptionTile({
  label,
  isSelected,
  isLocked = false,
  hasFill = true,
  onPress,
  children,
}) {
  const colors = useColors();
  const {t} = useTranslation();
  const selectedStyle = {
    backgroundColor: colors.accentTint,
    borderColor: colors.accent,
  };

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={isLocked ? `${label}, ${t('common.locked')}` : label}
      onPress={onPress}
      style={({pressed}) => [
        styles.tile,
        hasFill && {backgroundColor: colors.fill},
        isSelected && selectedStyle,
        pressed && styles.pressed,
      ]}>
      {children}
      <AppText
        variant="caption"
        color={isSelected ? 'accentText' : 'secondary'}
        isCompact
        // A word that is too wide shrinks, where it would otherwise break.
        numberOfLines={label.split(' ').length}
        adjustsFontSizeToFit
        style={styles.label}>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: 5,
    borderRadius: RADIUS.control,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  label: {textAlign: 'center', letterSpacing: -0.2},
  pressed: {opacity: OPACITY.pressed},
});
