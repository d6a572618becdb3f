import {isSameDay} from 'date-fns/isSameDay';
import Bell from 'lucide-react-native/icons/bell';
import {observer} from 'mobx-react';
import {StyleSheet, Text, View} from 'react-native';

import {LIGHT_COLORS} from '../../theme/colors';
import {SHADOWS, SIZES, SPACING} from '../../theme/metrics';
import {TEXT_STYLES} from '../../theme/typography';
import {useDateFormat} from '../hooks/use_date_format';
import {useStore} from '../hooks/use_store';

const ICON_SIZE = 12;

/** Like the paper under it, the badge is the same in dark mode. */
export const ReminderBadge = observer(function ReminderBadge({reminderId}) {
  const {reminders} = useStore();
  const {formatDate, formatTime} = useDateFormat();
  const reminder = reminders.findReminderById(reminderId);

  if (!reminder) {
    return null;
  }
  const isToday = isSameDay(reminder.fireAt, Date.now());
  return (
    <View style={styles.badge}>
      <Bell size={ICON_SIZE} color={LIGHT_COLORS.accentText} aria-hidden />
      <Text allowFontScaling={false} numberOfLines={1} style={styles.label}>
        {isToday ? formatTime(reminder.fireAt) : formatDate(reminder.fireAt)}
      </Text>
    </View>
  );
});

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
