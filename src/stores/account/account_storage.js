const PROFILE_KEY = 'account';
const SESSION_KEY = 'session';
const SESSION_FORMAT_VERSION = 1;

export async function readProfile(storage) {
  return JSON.parse(await storage.getItem(PROFILE_KEY)) ?? {};
}

export function writeProfile(storage, profile) {
  return storage.setItem(PROFILE_KEY, JSON.stringify(profile));
}

/**
 * Resolves to the stored token if it belongs to `userId`, otherwise null. The
 * Keychain outlives a reinstall and Android's Keystore is absent from backups,
 * so the profile and the token can disagree.
 */
export async function readToken(secureStorage, userId) {
  try {
    const session = JSON.parse(await secureStorage.getItem(SESSION_KEY));
    return session?.userId === userId ? session.token : null;
  } catch {
    return null;
  }
}

export function writeToken(secureStorage, {userId, token}) {
  if (token === null) {
    return secureStorage.removeItem(SESSION_KEY);
  }
  const session = {formatVersion: SESSION_FORMAT_VERSION, userId, token};
  return secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
}
