import {buildNote} from '../fakes/note_builders';
import {createTestStore} from './create_test_store';

export const NOW = Date.parse('2027-01-09T14:00:00-05:00');
export const FIRE_AT = Date.parse('2027-01-09T18:00:00-05:00');
export const NOTE = buildNote({
  id: '5b0c1f0e-8a52-4c1b-9d57-0c3f6f1a7e21',
  title: 'Dentist',
});

export function setCurrentTime(now) {
  jest.spyOn(Date, 'now').mockReturnValue(now);
}

/** Starts a store in which NOTE has a reminder at FIRE_AT. */
export async function createStoreWithReminder(options) {
  const app = await createTestStore({notes: [NOTE], ...options});
  await app.store.reminders.setReminder(NOTE.id, FIRE_AT);
  return app;
}
