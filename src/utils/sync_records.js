import {isTombstone, pickPortableFields} from '@paperpin/protocol/note_fields';
import isEqual from 'fast-deep-equal';

import {createNoteDigest} from './note_records';
import {isNoteEmpty} from './note_text';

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
  return {
    ...record,
    base: undefined,
    baseDigest: undefined,
    unansweredUpload: undefined,
  };
}

/** Returns `record` with nothing to upload over the server's version `synced`. */
export function markRecordClean(record, synced) {
  return {
    ...omitSyncBase(record),
    // The server refuses an upload that is older than its own version.
    updatedAt: Math.max(record.updatedAt, synced.updatedAt),
    syncVersion: synced.syncVersion,
    dirty: false,
  };
}

function createBaseFields(record, base) {
  if (isTombstone(base)) {
    return {};
  }
  return isTombstone(record) ? {baseDigest: createNoteDigest(base)} : {base};
}

/**
 * Makes `synced`, a version that the server holds, the base of `record`, which
 * must contain its changes. The result is clean only if the two are equal.
 */
export function rebaseRecord(record, synced) {
  const base = pickPortableFields(synced);
  const cleanRecord = markRecordClean(record, synced);
  return isEqual(pickPortableFields(cleanRecord), base)
    ? cleanRecord
    : {...cleanRecord, ...createBaseFields(record, base), dirty: true};
}

/** Remembers the version that is about to be sent, until a reply rebases it. */
export function markUploadUnanswered(record) {
  return isTombstone(record)
    ? record
    : {...record, unansweredUpload: pickPortableFields(record)};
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
