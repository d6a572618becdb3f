import {noteIdSchema} from '@paperpin/protocol/note_schema';

import {deriveNoteId} from '../../src/utils/note_records';
import {getNoteHeading, isNoteEmpty} from '../../src/utils/note_text';

it.each([
  [{title: '', plainText: ''}, true],
  [{title: ' ', plainText: '\n\u3000'}, true],
  [{title: 'A', plainText: ''}, false],
  [{title: '', plainText: 'a'}, false],
])('isNoteEmpty(%j) is %s', (note, expected) => {
  expect(isNoteEmpty(note)).toBe(expected);
});

it.each([
  [{title: 'Groceries', plainText: 'milk'}, 'Groceries'],
  [{title: ' ', plainText: '\n  milk \neggs'}, 'milk'],
  [{title: '', plainText: ''}, ''],
])('the heading of %j is %j', (note, expected) => {
  expect(getNoteHeading(note)).toBe(expected);
});

describe('deriveNoteId', () => {
  it('returns an id that is stable across releases', () => {
    expect(deriveNoteId('a', '우유')).toBe(
      '32623463-3639-5735-b638-663436313832',
    );
  });

  it.each([1, 20000, 200000])('accepts %i lone surrogates', length => {
    const id = deriveNoteId('a', '\ud83d'.repeat(length));
    const {success} = noteIdSchema.safeParse(id);

    expect(success).toBe(true);
  });
});
