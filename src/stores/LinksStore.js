import {types} from 'mobx-state-tree';

import {parseDeepLink} from '../utils/deep_links';

/** Holds the latest link until notes and navigation are ready for it. */
export const LinksStore = types
  .model('LinksStore')
  .volatile(() => ({pendingLink: null}))
  .actions(self => ({
    openUrl(url) {
      self.pendingLink = parseDeepLink(url) ?? self.pendingLink;
    },

    clearPendingLink() {
      self.pendingLink = null;
    },
  }));
