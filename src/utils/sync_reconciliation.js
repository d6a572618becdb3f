import {
  isExpiry,
  isTombstone,
  pickPortableFields,
} from '@paperpin/protocol/note_fields';

import {findMergeBase, getTrustedBase} from './merge_base';
import {mergeNotes} from './note_merge';
import {createLocalRecord, createNoteDigest} from './note_records';
import {getFullText} from './note_text';
import {markRecordClean, rebaseRecord} from './sync_records';

/** A note's days in the Trash count from this device's clock. */
function setDeletionReceivedAt(note, local, now) {
  if (note.deletedAt === local?.deletedAt) {
    return {...note, deletionReceivedAt: local.deletionReceivedAt};
  }
  const deletionReceivedAt = note.deletedAt === null ? undefined : now;
  return {...note, deletionReceivedAt};
}

function createCleanRecord(local, remote, now) {
  const fields = pickPortableFields(remote);
  const syncFields = {syncVersion: remote.syncVersion, dirty: false};
  if (isTombstone(remote)) {
    return {...fields, ...syncFields};
  }
  const note = createLocalRecord(fields, {
    ...syncFields,
    reminderId: local?.reminderId ?? null,
    appliedToggleNames: local?.appliedToggleNames,
  });
  return setDeletionReceivedAt(note, local, now);
}

function isEditedOrRestored(note, baseDigest) {
  return (
    createNoteDigest(note).textHash !== baseDigest.textHash ||
    (note.deletedAt === null && baseDigest.deletedAt !== null)
  );
}

/** Returns the version of `local` that must outlive a remote purge, or null. */
function findNoteToRecover(local) {
  if (!local.dirty) {
    return null;
  }
  const base = getTrustedBase(local);
  if (!base) {
    return local;
  }
  return isEditedOrRestored(local, createNoteDigest(base))
    ? {...local, deletedAt: null}
    : null;
}

/** The note stays in this device's Trash until it expires here too. */
function reconcileRemoteExpiry(local, remote, now) {
  if (findNoteToRecover(local)) {
    return {record: rebaseRecord(local, remote)};
  }
  const trashedNote = {...local, deletedAt: local.deletedAt ?? now};
  return {record: markRecordClean(trashedNote, remote)};
}

function reconcileLocalTombstone(local, remote, now) {
  // No user chose an expiry, so any change on another device replaces it.
  if (!local.dirty || isExpiry(local)) {
    return {record: createCleanRecord(local, remote, now)};
  }
  if (isTombstone(remote)) {
    return isExpiry(remote)
      ? {record: rebaseRecord(local, remote)}
      : {record: createCleanRecord(local, remote, now)};
  }
  const record = rebaseRecord(local, remote);
  if (!local.baseDigest) {
    // `remote` may or may not be the text that the user purged.
    return {record, recoveredNote: {...remote, deletedAt: now}};
  }
  return isEditedOrRestored(remote, local.baseDigest)
    ? {record, recoveredNote: {...remote, deletedAt: null}}
    : {record};
}

function reconcileNotes(local, remote, now) {
  const base = findMergeBase(local, remote);
  const {note, conflictingNote} = mergeNotes({base, local, remote});
  const record = rebaseRecord(setDeletionReceivedAt(note, local, now), remote);
  // Text that the account already holds needs no consent.
  const hasLocalEdit =
    getFullText(note) !== getFullText(remote) ||
    note.deletedAt !== remote.deletedAt;
  const uploadConsent = hasLocalEdit ? local.uploadConsent : undefined;
  return {record: {...record, uploadConsent}, conflictingNote};
}

/**
 * Decides what this device keeps when `remote` arrives from the server. `local`
 * is the record with the same id, if any. Returns the `record` to store and,
 * when it lacks text that must survive, a `conflictingNote` or `recoveredNote`.
 */
export function reconcileRecords({local, remote, isOwnUpload, now}) {
  if (!local) {
    return {record: createCleanRecord(local, remote, now)};
  }
  if (isOwnUpload) {
    return {record: rebaseRecord(local, remote)};
  }
  if (isTombstone(local)) {
    return reconcileLocalTombstone(local, remote, now);
  }
  if (isExpiry(remote)) {
    return reconcileRemoteExpiry(local, remote, now);
  }
  if (isTombstone(remote)) {
    const recoveredNote = findNoteToRecover(local);
    return {record: createCleanRecord(local, remote, now), recoveredNote};
  }
  return local.dirty
    ? reconcileNotes(local, remote, now)
    : {record: createCleanRecord(local, remote, now)};
}
