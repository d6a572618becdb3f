import {addDays} from 'date-fns/addDays';
import {addHours} from 'date-fns/addHours';
import {set} from 'date-fns/set';

const EVENING_HOUR = 18;
const MORNING_HOUR = 9;

function getTimeAtHour(date, hours) {
  return set(date, {hours, minutes: 0, seconds: 0, milliseconds: 0}).getTime();
}

/** Returns `[{id, fireAt}]` in local time, without presets that have passed. */
export function getReminderPresets(now) {
  const tomorrow = addDays(now, 1);
  const presets = [
    {id: 'inOneHour', fireAt: addHours(now, 1).getTime()},
    {id: 'thisEvening', fireAt: getTimeAtHour(now, EVENING_HOUR)},
    {id: 'tomorrowMorning', fireAt: getTimeAtHour(tomorrow, MORNING_HOUR)},
  ];
  return presets.filter(preset => preset.fireAt > now);
}
