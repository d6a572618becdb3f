import {NativeEventEmitter, NativeModules} from 'react-native';

const PRODUCT_ID = 'app.paperpin.premium';

/** Every call rejects when the app store cannot be reached. */
export function createBilling() {
  const {PaperpinBilling} = NativeModules;

  return {
    /** Resolves to the price as the store formats it. */
    getPrice: () => PaperpinBilling.getPrice(PRODUCT_ID),

    /**
     * Resolves to `{state, purchaseToken?}`, where `state` is 'purchased',
     * 'pending', 'cancelled' or 'failed'.
     */
    buy: () => PaperpinBilling.buy(PRODUCT_ID),

    /** Never prompts. `state` is 'purchased', 'pending' or 'none'. */
    queryPurchase: () => PaperpinBilling.queryPurchase(PRODUCT_ID),

    /** Like `queryPurchase`, but iOS prompts, so `state` can be 'cancelled'. */
    restore: () => PaperpinBilling.restore(PRODUCT_ID),

    /** `listener` runs when a pending purchase completes, or on a refund. */
    addPurchaseListener(listener) {
      const emitter = new NativeEventEmitter(PaperpinBilling);
      const subscription = emitter.addListener('purchasesChanged', listener);
      return () => subscription.remove();
    },
  };
}
