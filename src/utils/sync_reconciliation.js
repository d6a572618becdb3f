import {isTombstone, pickPortableFields} from '@paperpin/protocol/note_fields';

import {mergeNotes} from './note_merge';
import {createLocalRecord} from './note_records';
import {getEditedFields, getMergeBase, rebaseRecord} from './sync_records';

/** A note's days in the Trash count from this device's clock. */
function stampDeletion(note, local, now) {
  if (note.deletedAt === local?.deletedAt) {
    return {...note, deletionReceivedAt: local.deletionReceivedAt};
  }
  const deletionReceivedAt = note.deletedAt === null ? undefined : now;
  return {...note, deletionReceivedAt};
}

function adoptRemote(local, remote, now) {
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
  return stampDeletion(note, local, now);
}

/** Returns `note`, for the Board, if it was edited or restored since `base`. */
function recoverUnseenChange(base, note) {
  const fields = getEditedFields(base, note);
  const isEdited = fields.includes('title') || fields.includes('text');
  const isRestored = fields.includes('deletedAt') && note.deletedAt === null;
  return isEdited || isRestored ? {...note, deletedAt: null} : null;
}

function reconcileRemotePurge({base, local, remote, now}) {
  const record = adoptRemote(local, remote, now);
  if (isTombstone(local)) {
    return {record};
  }
  const recoveredNote = base ? recoverUnseenChange(base, local) : local;
  return {record, recoveredNote};
}

function reconcileLocalPurge({base, local, remote, now}) {
  // Without a base, `remote` may or may not be the text that the user purged.
  const recoveredNote = base
    ? recoverUnseenChange(base, remote)
    : {...remote, deletedAt: now};
  return {record: rebaseRecord(local, remote), recoveredNote};
}

function reconcileNotes({base, local, remote, now}) {
  const {note, conflictingNote} = mergeNotes({base, local, remote});
  const record = rebaseRecord(stampDeletion(note, local, now), remote);
  // Text that the account already holds needs no consent.
  const hasLocalEdit = getEditedFields(remote, note).length > 0;
  const uploadConsent = hasLocalEdit ? local.uploadConsent : undefined;
  return {record: {...record, uploadConsent}, conflictingNote};
}

/**
 * Decides what this device keeps when `remote` arrives from the server. `local`
 * is the record with the same id, if any. Returns the `record` to store and,
 * when it lacks text that must survive, a `conflictingNote` or `recoveredNote`.
 */
export function reconcileRecords({local, remote, isOwnUpload, now}) {
  if (local && isOwnUpload) {
    return {record: rebaseRecord(local, remote)};
  }
  if (!local?.dirty) {
    return {record: adoptRemote(local, remote, now)};
  }
  const base = getMergeBase(local);
  if (isTombstone(remote)) {
    return reconcileRemotePurge({base, local, remote, now});
  }
  if (isTombstone(local)) {
    return reconcileLocalPurge({base, local, remote, now});
  }
  return reconcileNotes({base, local, remote, now});
}
