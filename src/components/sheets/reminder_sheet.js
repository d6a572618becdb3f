import {observer} from 'mobx-react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../hooks/use_services';
import {useStore} from '../hooks/use_store';
import {ReminderOptions} from '../reminder/reminder_options';
import {ReminderStatus} from '../reminder/reminder_status';
import {ReminderTimePicker} from '../reminder/reminder_time_picker';
import {Sheet} from './sheet';

export const ReminderSheet = observer(function ReminderSheet({payload}) {
  const {reminders} = useStore();
  const {haptics} = useServices();
  const {t} = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [result, setResult] = useState(null);
  const reminder = reminders.getScheduledReminder(payload.noteId);

  async function setReminder(fireAt) {
    const nextResult = await reminders.setReminder(payload.noteId, fireAt);
    setResult(nextResult);
    if (nextResult === 'scheduled') {
      haptics.triggerSuccess();
      setIsPickerOpen(false);
    }
  }

  async function removeReminder() {
    setResult(await reminders.removeReminder(payload.noteId));
  }

  function togglePicker() {
    setResult(null);
    setIsPickerOpen(!isPickerOpen);
  }

  return (
    <Sheet
      title={t('reminders.title')}
      closeLabel={isPickerOpen ? t('common.cancel') : t('common.done')}
      isDraggable={!isPickerOpen}>
      <ReminderStatus reminder={reminder} result={result} />
      {isPickerOpen ? (
        <ReminderTimePicker
          initialFireAt={reminder?.fireAt}
          onSubmit={setReminder}
          onBack={togglePicker}
        />
      ) : (
        <ReminderOptions
          reminder={reminder}
          onSelect={setReminder}
          onOpenPicker={togglePicker}
          onRemove={removeReminder}
        />
      )}
    </Sheet>
  );
});
