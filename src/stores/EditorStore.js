import {types} from 'mobx-state-tree';

export const EditorStore = types
  .model('EditorStore', {noteId: types.maybeNull(types.string)})
  .actions(() => ({
    async discardAbandonedNotes() {},
    async flushDraft() {},
  }));
