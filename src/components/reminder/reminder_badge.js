import {isSameDay} from 'date-fns/isSameDay';
import Bell from 'lucide-react-native/icons/bell';
import {observer} from 'mobx-react';

import {PaperBadge} from '../controls/paper_badge';
import {useDateFormat} from '../hooks/use_date_format';
import {useStore} from '../hooks/use_store';

export const ReminderBadge = observer(function ReminderBadge({reminderId}) {
  const {reminders} = useStore();
  const {formatDate, formatTime} = useDateFormat();
  const reminder = reminders.findReminderById(reminderId);

  if (!reminder) {
    return null;
  }
  const isToday = isSameDay(reminder.fireAt, Date.now());
  return (
    <PaperBadge
      icon={Bell}
      label={
        isToday ? formatTime(reminder.fireAt) : formatDate(reminder.fireAt)
      }
    />
  );
});
