import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {isSameYear} from 'date-fns/isSameYear';

const RELATIVE_DAY_KEYS = new Map([
  [-1, 'common.yesterdayAt'],
  [0, 'common.todayAt'],
  [1, 'common.tomorrowAt'],
]);

export function createDateFormat({languageTag, uses24HourClock, t}) {
  function formatTime(timestamp) {
    return new Date(timestamp).toLocaleTimeString(languageTag, {
      hour: 'numeric',
      minute: '2-digit',
      hourCycle: uses24HourClock ? 'h23' : 'h12',
    });
  }

  function formatDate(timestamp) {
    return new Date(timestamp).toLocaleDateString(languageTag, {
      year: isSameYear(timestamp, Date.now()) ? undefined : 'numeric',
      month: 'short',
      day: 'numeric',
    });
  }

  /** For the middle of a sentence: "today at 6:00 PM". */
  function formatDateTime(timestamp) {
    const dayOffset = differenceInCalendarDays(timestamp, Date.now());
    return t(RELATIVE_DAY_KEYS.get(dayOffset) ?? 'common.dateAt', {
      date: formatDate(timestamp),
      time: formatTime(timestamp),
    });
  }

  return {formatTime, formatDate, formatDateTime};
}
