import {
  applySnapshot,
  flow,
  getEnv,
  getRoot,
  getSnapshot,
  types,
} from 'mobx-state-tree';

import {
  readProfile,
  readToken,
  writeProfile,
  writeToken,
} from './account/account_storage';

/**
 * Actions that call the server resolve to `{error}`: null on success, otherwise
 * the API's error.
 */
export const AccountStore = types
  .model('AccountStore', {
    userId: types.maybeNull(types.string),
    email: types.maybeNull(types.string),
    syncEnabled: false,
  })
  // Volatile, so that no snapshot holds the token.
  .volatile(() => ({token: null}))
  .views(self => ({
    get isSignedIn() {
      return self.token !== null;
    },
    /** True when the session ended without the user signing out. */
    get isSessionExpired() {
      return self.userId !== null && self.token === null;
    },
  }))
  .actions(self => {
    const {storage, secureStorage, syncApi} = getEnv(self);

    // After a failed write the change still holds until the app terminates.
    function saveAccount() {
      return Promise.allSettled([
        writeToken(secureStorage, self),
        writeProfile(storage, getSnapshot(self)),
      ]);
    }

    function clearAccount() {
      applySnapshot(self, {});
      self.token = null;
      return saveAccount();
    }

    const startSession = flow(function* (sessionRequest) {
      try {
        const {token, userId, email} = yield sessionRequest;
        Object.assign(self, {token, userId, email, syncEnabled: true});
      } catch (error) {
        return {error};
      }
      yield saveAccount();
      return {error: null};
    });

    return {
      loadAccount: flow(function* () {
        try {
          const profile = yield readProfile(storage);
          if (profile.userId) {
            const token = yield readToken(secureStorage, profile.userId);
            applySnapshot(self, profile);
            self.token = token;
            self.syncEnabled = self.syncEnabled && self.isSignedIn;
          }
        } catch {
          // An unreadable profile must not keep the notes from opening.
          applySnapshot(self, {});
        }
      }),

      signUp: credentials => startSession(syncApi.signUp(credentials)),

      signIn: credentials => startSession(syncApi.signIn(credentials)),

      requestPasswordReset: flow(function* ({email}) {
        const {language} = getRoot(self).settings;
        try {
          yield syncApi.requestPasswordReset({email, language});
          return {error: null};
        } catch (error) {
          return {error};
        }
      }),

      confirmPasswordReset: fields =>
        startSession(syncApi.confirmPasswordReset(fields)),

      /** Works offline: it does not wait for the server to revoke the token. */
      signOut() {
        if (self.isSignedIn) {
          syncApi.signOut(self.token).catch(() => {});
        }
        return clearAccount();
      },

      /** Keeps `userId` and `email`, for signing in again. */
      expireSession() {
        self.token = null;
        self.syncEnabled = false;
        return saveAccount();
      },

      deleteAccount: flow(function* ({password}) {
        try {
          yield syncApi.deleteAccount(self.token, password);
        } catch (error) {
          if (error.code === 'invalid_token') {
            yield self.expireSession();
          }
          return {error};
        }
        yield clearAccount();
        return {error: null};
      }),

      setSyncEnabled(isEnabled) {
        self.syncEnabled = isEnabled && self.isSignedIn;
        return saveAccount();
      },
    };
  });
