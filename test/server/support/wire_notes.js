import {pickPortableFields} from '@paperpin/protocol/note_fields';

import {buildNote, buildParagraphs} from '../../fakes/note_builders';

export function buildWireNote(fields) {
  return {...pickPortableFields(buildNote({updatedAt: 1000})), ...fields};
}

export function buildWireNotes(count, fields) {
  return Array.from({length: count}, () => buildWireNote(fields));
}

/** Each note is about 120 kB, because JSON escapes NUL as six bytes. */
export function buildLargeNotes(count) {
  return buildWireNotes(count, {body: buildParagraphs(['\0'.repeat(20000)])});
}

export function buildTombstone({id}) {
  return {id, updatedAt: 2000, purgedAt: 2000};
}
