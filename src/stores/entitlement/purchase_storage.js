const ENTITLEMENT_KEY = 'entitlement';
const PURCHASE_TOKEN_KEY = 'purchaseToken';

// Either record proves a purchase: secure storage is unreadable before the
// first unlock, and Android does not restore it from a backup. A failed write
// is not reported, because the app store remains the source of truth.

export async function hasStoredPurchase({storage, secureStorage}) {
  const results = await Promise.allSettled([
    storage.getItem(ENTITLEMENT_KEY),
    secureStorage.getItem(PURCHASE_TOKEN_KEY),
  ]);
  return results.some(result => Boolean(result.value));
}

export function storePurchase({storage, secureStorage}, purchaseToken) {
  const entitlement = {premium: true, verifiedAt: Date.now()};
  return Promise.allSettled([
    storage.setItem(ENTITLEMENT_KEY, JSON.stringify(entitlement)),
    secureStorage.setItem(PURCHASE_TOKEN_KEY, purchaseToken),
  ]);
}

export function removeStoredPurchase({storage, secureStorage}) {
  return Promise.allSettled([
    storage.removeItem(ENTITLEMENT_KEY),
    secureStorage.removeItem(PURCHASE_TOKEN_KEY),
  ]);
}
