import {
  getPlainText,
  isTombstone,
  pickPortableFields,
} from '@paperpin/protocol/note_fields';
import isEqual from 'fast-deep-equal';

import {isNoteEmpty} from './note_records';

/** `uploadConsent` is 'pending' or 'denied', and absent when none is needed. */
export function isLocalOnly(record) {
  return record.uploadConsent !== undefined;
}

/** The server never receives an abandoned empty note, or its tombstone. */
export function isPendingUpload(record) {
  if (!record.dirty || isLocalOnly(record)) {
    return false;
  }
  return (
    record.syncVersion > 0 || !(isTombstone(record) || isNoteEmpty(record))
  );
}

function omitSyncBase(record) {
  return {...record, base: undefined, unansweredFields: undefined};
}

/**
 * Makes `synced`, a version that the server holds, the base of `record`, which
 * must contain its changes. The result is clean only if the two are equal.
 */
export function rebaseRecord(record, synced) {
  const base = pickPortableFields(synced);
  const rebasedRecord = {
    ...omitSyncBase(record),
    // The server refuses an upload that is older than its own version.
    updatedAt: Math.max(record.updatedAt, synced.updatedAt),
    syncVersion: synced.syncVersion,
  };
  return isEqual(pickPortableFields(rebasedRecord), base)
    ? {...rebasedRecord, dirty: false}
    : {...rebasedRecord, dirty: true, base};
}

/** After a database restore, the server may hold any version or none. */
export function resetForNewEpoch(record) {
  return {...omitSyncBase(record), syncVersion: 0, dirty: true};
}

/** Another account gets no note without consent, and no deletion at all. */
export function resetForNewAccount(record) {
  const resetRecord = resetForNewEpoch(record);
  return isTombstone(record)
    ? {...resetRecord, dirty: false}
    : {...resetRecord, uploadConsent: 'pending'};
}

/** Compares the fields on which the survival of a note's text depends. */
export function getEditedFields(base, note) {
  const isEditedByField = {
    title: note.title !== base.title,
    text: getPlainText(note.body) !== getPlainText(base.body),
    deletedAt: note.deletedAt !== base.deletedAt,
  };
  return Object.keys(isEditedByField).filter(field => isEditedByField[field]);
}

function hasNoteBase(record) {
  return Boolean(record.base) && !isTombstone(record.base);
}

/** Records which edits are being uploaded. Returns `record` if none is new. */
export function markUnansweredFields(record) {
  if (isTombstone(record) || !hasNoteBase(record)) {
    return record;
  }
  const {base, unansweredFields = []} = record;
  const newFields = getEditedFields(base, record).filter(
    field => !unansweredFields.includes(field),
  );
  return newFields.length > 0
    ? {...record, unansweredFields: [...unansweredFields, ...newFields]}
    : record;
}

/**
 * Returns the base of `record`, or null when it has none that a merge can
 * trust. An edit that was undone after an unanswered upload equals the base,
 * although the server may hold that edit.
 */
export function getMergeBase(record) {
  if (!hasNoteBase(record)) {
    return null;
  }
  const {base, unansweredFields = []} = record;
  const hasUndoneEdit = unansweredFields.some(
    field => !getEditedFields(base, record).includes(field),
  );
  return hasUndoneEdit ? null : base;
}
