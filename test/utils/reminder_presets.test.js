import {getReminderPresets} from '../../src/utils/reminder_presets';

// Jest runs in America/New_York.
it.each([
  ['inOneHour', '2027-01-09T14:20:00-05:00', '2027-01-09T20:20:00Z'],
  ['thisEvening', '2027-01-09T14:00:00-05:00', '2027-01-09T23:00:00Z'],
  ['tomorrowMorning', '2027-01-09T00:05:00-05:00', '2027-01-10T14:00:00Z'],
  ['tomorrowMorning', '2027-12-31T23:59:00-05:00', '2028-01-01T14:00:00Z'],
  // Daylight saving time starts on 14 March and ends on 7 November.
  ['tomorrowMorning', '2027-03-13T22:00:00-05:00', '2027-03-14T13:00:00Z'],
  ['tomorrowMorning', '2027-03-13T23:30:00-05:00', '2027-03-14T13:00:00Z'],
  ['thisEvening', '2027-03-14T01:00:00-05:00', '2027-03-14T22:00:00Z'],
  ['tomorrowMorning', '2027-11-07T00:30:00-04:00', '2027-11-08T14:00:00Z'],
  ['inOneHour', '2027-11-07T01:30:00-04:00', '2027-11-07T06:30:00Z'],
])('sets %s at %s to %s', (presetId, now, expected) => {
  const presets = getReminderPresets(Date.parse(now));

  expect(presets).toContainEqual({id: presetId, fireAt: Date.parse(expected)});
});

it.each([
  ['17:59:59', ['inOneHour', 'thisEvening', 'tomorrowMorning']],
  ['18:00:00', ['inOneHour', 'tomorrowMorning']],
])('at %s offers %j', (time, expectedIds) => {
  const presets = getReminderPresets(Date.parse(`2027-01-09T${time}-05:00`));

  expect(presets.map(preset => preset.id)).toEqual(expectedIds);
});

it('accepts a Date', () => {
  const [preset] = getReminderPresets(new Date(1799505480000));

  expect(preset).toEqual({id: 'inOneHour', fireAt: 1799509080000});
});
