import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';

import {Banner} from '../controls/banner';
import {useDateFormat} from '../hooks/use_date_format';
import {useServices} from '../hooks/use_services';
import {useStore} from '../hooks/use_store';
import {PermissionNotice} from './permission_notice';

const ERROR_KEYS = {past: 'reminders.pastTime', failed: 'reminders.failed'};

/** `result` is the result of the latest `setReminder` or `removeReminder`. */
export const ReminderStatus = observer(function ReminderStatus({
  reminder,
  result,
}) {
  const {isNotificationAllowed, isExactAlarmAllowed} = useStore().reminders;
  const {links, reminderScheduler} = useServices();
  const {formatDateTime} = useDateFormat();
  const {t} = useTranslation();
  const errorKey = ERROR_KEYS[result];
  const isPermissionNeeded = Boolean(reminder) || result === 'denied';

  return (
    <>
      {reminder && (
        <Banner
          icon={BellRing}
          message={t('reminders.setFor', {
            dateTime: formatDateTime(reminder.fireAt),
          })}
        />
      )}
      {isPermissionNeeded && !isNotificationAllowed && (
        <PermissionNotice
          icon={BellOff}
          title={t('reminders.deniedTitle')}
          message={t('reminders.deniedMessage')}
          actionLabel={t('reminders.openSettings')}
          onAction={() => links.openSettings()}
        />
      )}
      {reminder && isNotificationAllowed && !isExactAlarmAllowed && (
        <PermissionNotice
          icon={AlarmClock}
          title={t('reminders.inexactTitle')}
          message={t('reminders.inexactMessage')}
          actionLabel={t('reminders.allowAlarms')}
          onAction={() => reminderScheduler.openAlarmSettings()}
        />
      )}
      {errorKey && (
        <Banner tone="danger" icon={TriangleAlert} message={t(errorKey)} />
      )}
    </>
  );
});
