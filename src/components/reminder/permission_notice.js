import {StyleSheet, View} from 'react-native';

import {useColors} from '../../theme/colors';
import {RADIUS, SIZES, SPACING} from '../../theme/metrics';
import {AppText} from '../controls/app_text';
import {Button} from '../controls/button';
import {IconTile} from '../controls/icon_tile';
import {useAnnouncement} from '../hooks/use_announcement';

export function PermissionNotice({
  icon,
  title,
  message,
  actionLabel,
  onAction,
}) {
  const colors = useColors();
  useAnnouncement(message);

  return (
    <View role="alert" style={[styles.notice, {borderColor: colors.border}]}>
      <View style={styles.summary}>
        <IconTile icon={icon} />
        <View style={styles.labels}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="secondary" color="secondary">
            {message}
          </AppText>
        </View>
      </View>
      <Button
        variant="secondary"
        label={actionLabel}
        onPress={onAction}
        style={styles.action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: SPACING.md,
    padding: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  summary: {flexDirection: 'row', gap: SPACING.md},
  labels: {flex: 1},
  action: {minHeight: SIZES.target},
});
