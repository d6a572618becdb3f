import {addDisposer, flow, getEnv, types} from 'mobx-state-tree';

import {
  hasStoredPurchase,
  removeStoredPurchase,
  storePurchase,
} from './entitlement/purchase_storage';

export const EntitlementStore = types
  .model('EntitlementStore', {
    purchaseState: types.optional(
      types.enumeration(['none', 'pending', 'purchased']),
      'none',
    ),
    activeRequest: types.maybeNull(types.enumeration(['buy', 'restore'])),
    priceState: types.optional(
      types.enumeration(['loading', 'loaded', 'failed']),
      'loading',
    ),
    price: types.maybeNull(types.string),
  })
  .views(self => ({
    get isPremium() {
      return self.purchaseState === 'purchased';
    },
    get isPending() {
      return self.purchaseState === 'pending';
    },
    /** `item` is a theme or a font. */
    isLocked(item) {
      return item.premium && !self.isPremium;
    },
  }))
  .actions(self => {
    const services = getEnv(self);
    const {billing} = services;
    // Closing the payment sheet resumes the app and starts a query, whose reply
    // can predate the purchase. Only the reply with the latest id is applied.
    let latestQueryId = 0;

    const applyPurchase = flow(function* ({state, purchaseToken}) {
      const wasPremium = self.isPremium;
      latestQueryId += 1;
      self.purchaseState = state;
      if (self.isPremium) {
        yield storePurchase(services, purchaseToken);
      } else if (wasPremium) {
        yield removeStoredPurchase(services);
      }
    });

    const runRequest = flow(function* (requestName, sendRequest) {
      if (self.activeRequest) {
        return 'cancelled';
      }
      self.activeRequest = requestName;
      const purchase = yield sendRequest().catch(() => ({state: 'failed'}));
      self.activeRequest = null;
      if (purchase.state !== 'cancelled' && purchase.state !== 'failed') {
        yield applyPurchase(purchase);
      }
      return purchase.state;
    });

    return {
      loadEntitlement: flow(function* () {
        if (yield hasStoredPurchase(services)) {
          self.purchaseState = 'purchased';
        }
        addDisposer(self, billing.addPurchaseListener(self.refreshEntitlement));
      }),

      /** A failed query changes nothing, so Premium works offline. */
      refreshEntitlement: flow(function* () {
        latestQueryId += 1;
        const queryId = latestQueryId;
        const purchase = yield billing.queryPurchase().catch(() => null);
        if (purchase && queryId === latestQueryId) {
          yield applyPurchase(purchase);
        }
      }),

      loadPrice: flow(function* () {
        self.priceState = 'loading';
        try {
          self.price = yield billing.getPrice();
          self.priceState = 'loaded';
        } catch {
          self.priceState = 'failed';
        }
      }),

      /** Resolves to 'purchased', 'pending', 'cancelled' or 'failed'. */
      buyPremium: () => runRequest('buy', billing.buy),

      /** Resolves to a result of `buyPremium`, or to 'none'. */
      restorePurchase: () => runRequest('restore', billing.restore),
    };
  });
