import {createFakeStorage} from '../fakes/fake_storage';
import {buildNote} from '../fakes/note_builders';
import fixture from '../fixtures/account_v1.json';
import {createTestStore, restartTestStore} from '../support/create_test_store';
import {CREDENTIALS} from '../support/credentials';

async function createSignedInStore(options) {
  const app = await createTestStore(options);
  await app.store.account.signUp(CREDENTIALS);
  return {...app, account: app.store.account};
}

async function loadAccount({storage, secureStorage}) {
  const {store} = await createTestStore({
    storage: createFakeStorage(storage),
    secureStorage: createFakeStorage(secureStorage),
  });
  return store.account;
}

describe('signing in', () => {
  it('turns sync on', async () => {
    const {account} = await createSignedInStore();

    expect(account.syncEnabled).toBe(true);
  });

  it('survives a restart', async () => {
    const app = await createSignedInStore();

    const {store} = await restartTestStore(app);

    expect(store.account.isSignedIn).toBe(true);
  });

  it('keeps the token out of unencrypted storage', async () => {
    const {account, storage} = await createSignedInStore();

    expect([...storage.values.values()].join()).not.toContain(account.token);
  });

  it('returns the error of a refused password', async () => {
    const {store} = await createTestStore();

    const {error} = await store.account.signIn(CREDENTIALS);

    expect(error).toMatchObject({status: 401, code: 'invalid_credentials'});
  });

  it('succeeds when secure storage cannot be written', async () => {
    const {store, secureStorage} = await createTestStore();
    secureStorage.writeError = new Error('Keystore is unavailable');

    await store.account.signUp(CREDENTIALS);

    expect(store.account.isSignedIn).toBe(true);
  });
});

describe('loading', () => {
  it('opens format version 1', async () => {
    const {email, token, syncEnabled} = await loadAccount(fixture);

    expect({email, token, syncEnabled}).toEqual({
      email: 'owner@example.com',
      token: 'token-1',
      syncEnabled: true,
    });
  });

  it.each([
    ['a token that outlived a reinstall', {}],
    ['an unreadable profile', {account: '{"userId":'}],
  ])('starts signed out with %s', async (_, storage) => {
    const account = await loadAccount({...fixture, storage});

    expect(account.isSignedIn).toBe(false);
  });

  it.each([
    ['absent', {}],
    ['unreadable', {session: '{'}],
    ['for another user', {session: '{"userId":"user-2","token":"token-2"}'}],
  ])('expires the session when the token is %s', async (_, secureStorage) => {
    const account = await loadAccount({...fixture, secureStorage});

    expect(account.isSessionExpired).toBe(true);
  });

  it('keeps sync turned off after a restart', async () => {
    const app = await createSignedInStore();
    await app.account.setSyncEnabled(false);

    const {store} = await restartTestStore(app);

    expect(store.account.syncEnabled).toBe(false);
  });
});

describe('signing out', () => {
  it('revokes the token', async () => {
    const {account, syncApi} = await createSignedInStore();
    const {token} = account;

    await account.signOut();

    await expect(syncApi.fetchNotes(token, 0)).rejects.toMatchObject({
      status: 401,
    });
  });

  it('erases the stored token while offline', async () => {
    const {account, syncApi, secureStorage} = await createSignedInStore();
    syncApi.isOffline = true;

    await account.signOut();

    expect(await secureStorage.getItem('session')).toBeNull();
  });
});

describe('an expired session', () => {
  it('keeps the e-mail address', async () => {
    const {account} = await createSignedInStore();

    await account.expireSession();

    expect(account.email).toBe('owner@example.com');
  });
});

describe('resetting the password', () => {
  it('requests the mail in the app language', async () => {
    const {store, account, syncApi} = await createSignedInStore();
    await store.settings.updateSettings({selectedLanguage: 'ko'});

    await account.requestPasswordReset(CREDENTIALS);

    expect(syncApi.server.resetMails).toMatchObject([{language: 'ko'}]);
  });
});

describe('deleting the account', () => {
  it('clears userId', async () => {
    const {account} = await createSignedInStore();

    await account.deleteAccount(CREDENTIALS);

    expect(account.userId).toBeNull();
  });

  it('keeps the local notes', async () => {
    const notes = [buildNote({title: 'Dentist'})];
    const {store, account} = await createSignedInStore({notes});

    await account.deleteAccount(CREDENTIALS);

    expect(store.notes.activeNotes).toMatchObject([{title: 'Dentist'}]);
  });

  it('stays signed in after an incorrect password', async () => {
    const {account} = await createSignedInStore();

    await account.deleteAccount({password: 'incorrect'});

    expect(account.isSignedIn).toBe(true);
  });

  it('expires the session when the token was revoked', async () => {
    const {account, syncApi} = await createSignedInStore();
    syncApi.server.revokeTokens();

    await account.deleteAccount(CREDENTIALS);

    expect(account.isSessionExpired).toBe(true);
  });
});
