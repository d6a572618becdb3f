import {pickPortableFields} from '@paperpin/protocol/note_fields';
import {noteSchema} from '@paperpin/protocol/note_schema';

import {buildNote, buildParagraphs} from '../fakes/note_builders';

it('parses a record to its portable fields', () => {
  const note = buildNote({title: 'A', reminderId: 'local'});

  expect(noteSchema.parse(note)).toEqual(pickPortableFields(note));
});

it.each([
  ['id', '../manifest'],
  ['title', 'a'.repeat(101)],
  ['body', buildParagraphs(['a'.repeat(20001)])],
  ['body', buildParagraphs(Array(1001).fill('a'))],
  ['body', {blocks: [null]}],
  ['colorHex', 'red'],
  ['textSize', 33],
  ['y', Infinity],
  ['updatedAt', '2027-01-01'],
])('names an invalid %s (case %#)', (field, value) => {
  const {error} = noteSchema.safeParse({...buildNote(), [field]: value});

  expect(error.issues[0].path[0]).toBe(field);
});
