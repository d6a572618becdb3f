import {observable} from 'mobx';
import {getRoot, types} from 'mobx-state-tree';

import {isLocalOnly, isPendingUpload} from '../../utils/sync_records';

function setMembership(ids, id, isMember) {
  if (isMember) {
    ids.add(id);
  } else {
    ids.delete(id);
  }
}

/** Indexes note ids by upload state, so that syncing an edit scans no notes. */
export const UploadQueueModel = types
  .model('UploadQueueModel', {})
  .volatile(() => ({
    pendingIds: new Set(),
    rejectedIds: observable.set(),
    localOnlyIds: observable.set(),
    consentPendingIds: observable.set(),
  }))
  .views(self => ({
    get rejectedCount() {
      return self.rejectedIds.size;
    },
    get localOnlyCount() {
      return self.localOnlyIds.size;
    },
    get isUploadConsentDenied() {
      return self.localOnlyIds.size > 0 && self.consentPendingIds.size === 0;
    },
  }))
  .actions(self => ({
    indexRecords(records) {
      const {pendingIds, rejectedIds, localOnlyIds, consentPendingIds} = self;
      for (const record of records) {
        const {id, uploadConsent} = record;
        setMembership(pendingIds, id, isPendingUpload(record));
        setMembership(localOnlyIds, id, isLocalOnly(record));
        setMembership(consentPendingIds, id, uploadConsent === 'pending');
        rejectedIds.delete(id);
      }
    },

    /** A rejected note leaves the queue until it changes or is requeued. */
    rejectNotes(ids) {
      for (const id of ids) {
        self.pendingIds.delete(id);
        self.rejectedIds.add(id);
      }
    },

    /** Leaves rejected downloads counted: only a launch fetches them again. */
    requeueRejectedNotes() {
      const {notes} = getRoot(self);
      const records = [...self.rejectedIds].map(id => notes.getRecord(id));
      self.indexRecords(records.filter(record => record?.dirty));
    },

    applyUploadConsent(isAllowed) {
      const {notes} = getRoot(self);
      const uploadConsent = isAllowed ? undefined : 'denied';
      const records = [...self.localOnlyIds].map(id => notes.getRecord(id));
      notes.putRecords(records.map(note => ({...note, uploadConsent})));
    },
  }));
