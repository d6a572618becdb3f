import {buildChecklist, buildNote} from '../fakes/note_builders';

export const NOTE_ID = '11111111-1111-4111-8111-111111111111';

export function buildShoppingNote(fields) {
  const body = buildChecklist(['milk', 'eggs']);
  return buildNote({id: NOTE_ID, title: 'Shop', body, ...fields});
}
