import {types} from 'mobx-state-tree';

export const SyncStore = types.model('SyncStore', {}).actions(() => ({
  async startSync() {},
  async syncNotes() {},
}));
