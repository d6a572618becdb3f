import {types} from 'mobx-state-tree';

export const WidgetsStore = types.model('WidgetsStore', {}).actions(() => ({
  async startWidgets() {},
  async refreshWidgets() {},
  async mergeToggles() {},
  async flushSnapshots() {},
}));
