import {types} from 'mobx-state-tree';

export const EntitlementStore = types
  .model('EntitlementStore', {isPremium: false})
  .views(self => ({
    /** `item` is a theme or a font. */
    isLocked(item) {
      return item.premium && !self.isPremium;
    },
  }))
  .actions(() => ({
    async loadEntitlement() {},
    async refreshEntitlement() {},
  }));
