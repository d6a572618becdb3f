export const FAKE_PRICE = '$4.99';

export function buildPurchase(state) {
  return state === 'purchased'
    ? {state, purchaseToken: 'fake-purchase-token'}
    : {state};
}

/**
 * `purchaseState` is what the store has on record, `purchaseOutcome` is the
 * result of `buy`, and every call rejects unless `isAvailable`.
 */
export function createFakeBilling(overrides) {
  const listeners = new Set();

  function assertAvailable() {
    if (!billing.isAvailable) {
      throw new Error('The fake store is unavailable');
    }
  }

  const billing = {
    purchaseState: 'none',
    purchaseOutcome: 'purchased',
    isAvailable: true,

    async getPrice() {
      assertAvailable();
      return FAKE_PRICE;
    },
    async buy() {
      assertAvailable();
      if (['purchased', 'pending'].includes(billing.purchaseOutcome)) {
        billing.purchaseState = billing.purchaseOutcome;
      }
      return buildPurchase(billing.purchaseOutcome);
    },
    async queryPurchase() {
      assertAvailable();
      return buildPurchase(billing.purchaseState);
    },
    restore: () => billing.queryPurchase(),
    addPurchaseListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** Simulates an approval or a refund. Resolves when the app has reacted. */
    async setPurchaseState(purchaseState) {
      billing.purchaseState = purchaseState;
      await Promise.all([...listeners].map(listener => listener()));
    },
    ...overrides,
  };
  return billing;
}
