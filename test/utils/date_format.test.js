import {createI18n} from '../../src/locales';
import {createDateFormat} from '../../src/utils/date_format';

function formatDateTime(languageTag, localTime, uses24HourClock = false) {
  const {t} = createI18n(languageTag);
  const dateFormat = createDateFormat({languageTag, uses24HourClock, t});
  // ICU versions differ in the kind of space before AM and PM.
  return dateFormat.formatDateTime(Date.parse(localTime)).replace(/\s/g, ' ');
}

beforeEach(() => jest.useFakeTimers({now: new Date('2027-03-13T14:00')}));

it.each([
  ['en', '2027-03-13T18:00', 'today at 6:00 PM'],
  ['en', '2027-03-14T09:00', 'tomorrow at 9:00 AM'],
  ['en', '2027-03-12T23:59', 'yesterday at 11:59 PM'],
  ['en', '2027-04-02T09:00', 'Apr 2 at 9:00 AM'],
  ['en', '2028-04-02T09:00', 'Apr 2, 2028 at 9:00 AM'],
  ['ja', '2027-04-02T09:00', '4月2日 午前9:00'],
  ['zh-Hans', '2027-03-14T09:00', '明天 上午9:00'],
])('formats in %s %s as %s', (languageTag, localTime, expected) => {
  expect(formatDateTime(languageTag, localTime)).toBe(expected);
});

it('follows the 24-hour setting', () => {
  expect(formatDateTime('ko', '2027-03-13T18:00', true)).toBe('오늘 18:00');
});
