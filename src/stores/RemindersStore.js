import {types} from 'mobx-state-tree';

export const RemindersStore = types.model('RemindersStore', {}).actions(() => ({
  async startReminders() {},
  async reconcileReminders() {},
}));
