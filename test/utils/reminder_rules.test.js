import {getNotificationText} from '../../src/utils/reminder_rules';

it.each([
  ['prefers the title', 'Dentist', 'Bring the card', 'Dentist'],
  ['ignores a blank title', '  ', 'Bring the card', 'Bring the card'],
  ['joins lines', '', '\nMilk\n\nEggs\n', 'Milk Eggs'],
  ['stops at 60 characters', '', '가'.repeat(61), '가'.repeat(60)],
  ['splits no emoji', '', `${'a'.repeat(58)}👩‍👩‍👧`, 'a'.repeat(58)],
])('notification text %s', (_, title, plainText, expected) => {
  expect(getNotificationText({title, plainText})).toBe(expected);
});
