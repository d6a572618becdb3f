import {createFakeBilling} from '../fakes/fake_billing';
import {createFakeStorage} from '../fakes/fake_storage';
import {buildNote} from '../fakes/note_builders';
import {createTestStore, restartTestStore} from '../support/create_test_store';

function createPremiumStore(options) {
  const billing = createFakeBilling({purchaseState: 'purchased'});
  return createTestStore({billing, ...options});
}

describe('buying', () => {
  it.each([
    ['purchased', 'purchased'],
    ['pending', 'pending'],
    ['cancelled', 'none'],
    ['failed', 'none'],
  ])('turns the outcome %s into the state %s', async (outcome, expected) => {
    const {store, billing} = await createTestStore();
    billing.purchaseOutcome = outcome;

    await store.entitlement.buyPremium();

    expect(store.entitlement.purchaseState).toBe(expected);
  });

  it('reports a failure when the store is unavailable', async () => {
    const {store, billing} = await createTestStore();
    billing.isAvailable = false;

    expect(await store.entitlement.buyPremium()).toBe('failed');
  });

  it('puts the token in secure storage', async () => {
    const {store, secureStorage} = await createTestStore();

    await store.entitlement.buyPremium();

    expect(await secureStorage.getItem('purchaseToken')).toBe(
      'fake-purchase-token',
    );
  });

  it('keeps the token out of plain storage', async () => {
    const {store, storage} = await createTestStore();

    await store.entitlement.buyPremium();

    expect([...storage.values.values()].join()).not.toContain(
      'fake-purchase-token',
    );
  });

  it('unlocks even when the token cannot be stored', async () => {
    const {store, secureStorage} = await createTestStore();
    secureStorage.writeError = new Error('Keychain unavailable');

    await store.entitlement.buyPremium();

    expect(store.entitlement.isPremium).toBe(true);
  });

  it('starts one purchase on a double tap', async () => {
    const {store, billing} = await createTestStore();
    const buy = jest.spyOn(billing, 'buy');

    await Promise.all([
      store.entitlement.buyPremium(),
      store.entitlement.buyPremium(),
    ]);

    expect(buy).toHaveBeenCalledTimes(1);
  });

  it('unlocks when a pending purchase completes later', async () => {
    const {store, billing} = await createTestStore();
    billing.purchaseOutcome = 'pending';
    await store.entitlement.buyPremium();

    await billing.setPurchaseState('purchased');

    expect(store.entitlement.isPremium).toBe(true);
  });

  it('ignores a query reply that predates the purchase', async () => {
    const {store, billing} = await createTestStore();
    let resolveQuery;
    billing.queryPurchase = () =>
      new Promise(resolve => {
        resolveQuery = resolve;
      });
    const pendingRefresh = store.entitlement.refreshEntitlement();
    await store.entitlement.buyPremium();

    resolveQuery({state: 'none'});
    await pendingRefresh;

    expect(store.entitlement.isPremium).toBe(true);
  });
});

describe('restoring', () => {
  it.each(['purchased', 'pending', 'none'])('reports %s', async state => {
    const {store, billing} = await createTestStore();
    billing.purchaseState = state;

    expect(await store.entitlement.restorePurchase()).toBe(state);
  });

  it('keeps Premium when the user cancels the prompt', async () => {
    const {store, billing} = await createPremiumStore();
    billing.restore = async () => ({state: 'cancelled'});

    await store.entitlement.restorePurchase();

    expect(store.entitlement.isPremium).toBe(true);
  });
});

describe('launching offline', () => {
  it('keeps Premium', async () => {
    const app = await createPremiumStore();
    app.billing.isAvailable = false;

    const {store} = await restartTestStore(app);

    expect(store.entitlement.isPremium).toBe(true);
  });

  it.each(['secureStorage', 'storage'])(
    'keeps Premium when %s fails to read',
    async storageName => {
      const app = await createPremiumStore();
      app.billing.isAvailable = false;
      app[storageName].readError = new Error('Device is locked');

      const {store} = await restartTestStore(app);

      expect(store.entitlement.isPremium).toBe(true);
    },
  );

  it('opens an entitlement stored in format 1', async () => {
    const {store} = await createTestStore({
      billing: createFakeBilling({isAvailable: false}),
      storage: createFakeStorage({
        entitlement: '{"premium":true,"verifiedAt":1798761600000}',
      }),
    });

    expect(store.entitlement.isPremium).toBe(true);
  });
});

describe('locks', () => {
  it.each([
    ['none', true, true],
    ['none', false, false],
    ['pending', true, true],
    ['purchased', true, false],
  ])(
    'in the state %s, an item with premium=%s has isLocked=%s',
    async (purchaseState, premium, expected) => {
      const billing = createFakeBilling({purchaseState});

      const {store} = await createTestStore({billing});

      expect(store.entitlement.isLocked({premium})).toBe(expected);
    },
  );
});

describe('a refund', () => {
  it('revokes Premium on resume', async () => {
    const {store, billing, appState} = await createPremiumStore();
    billing.purchaseState = 'none';

    await appState.setActive(true);

    expect(store.entitlement.isPremium).toBe(false);
  });

  it('still applies after an offline launch', async () => {
    const app = await createPremiumStore();
    await app.billing.setPurchaseState('none');
    app.billing.isAvailable = false;

    const {store} = await restartTestStore(app);

    expect(store.entitlement.isPremium).toBe(false);
  });

  it('keeps the style of existing notes', async () => {
    const note = buildNote({title: 'Seoul', themeId: 'hanji', fontId: 'brush'});
    const {store, billing} = await createPremiumStore({notes: [note]});

    await billing.setPurchaseState('none');

    expect(store.notes.getNote(note.id)).toMatchObject({
      themeId: 'hanji',
      fontId: 'brush',
    });
  });

  it('keeps a Premium default theme off new notes', async () => {
    const {store, billing} = await createPremiumStore();
    await store.settings.updateSettings({defaultThemeId: 'hanji'});

    await billing.setPurchaseState('none');

    expect(store.notes.createNote().themeId).toBe('classic');
  });
});
