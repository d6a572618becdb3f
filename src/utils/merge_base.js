import {getPlainText, pickPortableFields} from '@paperpin/protocol/note_fields';
import isEqual from 'fast-deep-equal';

import {mergeNotes} from './note_merge';

// The values on which the survival of a note's text depends.
const TEXT_SELECTORS = [
  note => note.title,
  note => getPlainText(note.body),
  note => note.deletedAt,
];

/**
 * Returns the base of the dirty `note`, or null when it has none that a merge
 * can trust. An edit that was undone after an unanswered upload equals the
 * base, although the server may hold that edit.
 */
export function getTrustedBase(note) {
  const {base, unansweredUpload = base} = note;
  if (!base) {
    return null;
  }
  const hasUndoneEdit = TEXT_SELECTORS.some(
    selectValue =>
      selectValue(unansweredUpload) !== selectValue(base) &&
      selectValue(note) === selectValue(base),
  );
  return hasUndoneEdit ? null : base;
}

/** True if merging the unanswered upload into `remote` changes nothing. */
function containsUpload(remote, {base, unansweredUpload}) {
  const {note, conflictingNote} = mergeNotes({
    base,
    local: remote,
    remote: unansweredUpload,
  });
  return (
    conflictingNote === null &&
    isEqual(pickPortableFields(note), pickPortableFields(remote))
  );
}

/** Returns the latest version whose changes both notes contain, or null. */
export function findMergeBase(local, remote) {
  return local.unansweredUpload && containsUpload(remote, local)
    ? local.unansweredUpload
    : getTrustedBase(local);
}
