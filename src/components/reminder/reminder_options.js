import {isSameMinute} from 'date-fns/isSameMinute';
import BellOff from 'lucide-react-native/icons/bell-off';
import Calendar from 'lucide-react-native/icons/calendar';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import Timer from 'lucide-react-native/icons/timer';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {SECOND_MS} from '../../utils/durations';
import {getReminderPresets} from '../../utils/reminder_presets';
import {Cell} from '../cells/cell';
import {CellGroup} from '../cells/cell_group';
import {useDateFormat} from '../hooks/use_date_format';

const CLOCK_INTERVAL_MS = 5 * SECOND_MS;

const PRESET_CELLS = {
  inOneHour: {icon: Timer, labelKey: 'reminders.inOneHour'},
  thisEvening: {icon: Sunset, labelKey: 'reminders.thisEvening'},
  tomorrowMorning: {icon: Sunrise, labelKey: 'reminders.tomorrowMorning'},
};

function useCurrentTime() {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return now;
}

export function ReminderOptions({reminder, onSelect, onOpenPicker, onRemove}) {
  const {formatTime} = useDateFormat();
  const {t} = useTranslation();
  const now = useCurrentTime();

  function isSelected(preset) {
    return Boolean(reminder) && isSameMinute(reminder.fireAt, preset.fireAt);
  }

  // "In 1 hour" counts from the tap, not from the last render.
  function selectPreset(preset) {
    const currentPreset = getReminderPresets(Date.now()).find(
      ({id}) => id === preset.id,
    );
    onSelect((currentPreset ?? preset).fireAt);
  }

  return (
    <>
      <CellGroup isInSheet>
        {getReminderPresets(now).map(preset => (
          <Cell
            key={preset.id}
            icon={PRESET_CELLS[preset.id].icon}
            label={t(PRESET_CELLS[preset.id].labelKey)}
            value={formatTime(preset.fireAt)}
            isChecked={isSelected(preset)}
            aria-selected={isSelected(preset)}
            onPress={() => selectPreset(preset)}
          />
        ))}
      </CellGroup>
      <CellGroup isInSheet>
        <Cell
          icon={Calendar}
          label={t('reminders.pickTime')}
          hasChevron
          onPress={onOpenPicker}
        />
      </CellGroup>
      {reminder && (
        <CellGroup isInSheet>
          <Cell
            icon={BellOff}
            label={t('reminders.remove')}
            isDestructive
            onPress={onRemove}
          />
        </CellGroup>
      )}
    </>
  );
}
