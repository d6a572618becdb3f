import {StyleSheet, View} from 'react-native';

import {useColors} from '../../theme/colors';
import {RADIUS, SPACING} from '../../theme/metrics';
import {useAnnouncement} from '../hooks/use_announcement';
import {AppText} from './app_text';
import {Icon} from './icon';
import {TextButton} from './text_button';

// The action moves below a message that it would leave narrower than this.
const MIN_MESSAGE_WIDTH = 160;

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
  useAnnouncement(message);

  return (
    <View
      role={role}
      style={[styles.banner, {backgroundColor: colors[background]}, style]}>
      <Icon icon={icon} color={color} />
      <View style={styles.content}>
        <AppText variant="secondary" color={color} style={styles.message}>
          {message}
        </AppText>
        {onAction && (
          <TextButton
            label={actionLabel}
            color={color}
            onPress={onAction}
            style={styles.action}
          />
        )}
      </View>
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
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  message: {flexGrow: 1, flexShrink: 1, flexBasis: MIN_MESSAGE_WIDTH},
  // The target extends into the padding, so that the label sets the height.
  action: {marginLeft: 'auto', marginVertical: -SPACING.sm},
});
