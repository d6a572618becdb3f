const TOKEN_PATTERN = /token-\d+/g;

function findTokens(value) {
  return JSON.stringify(value).match(TOKEN_PATTERN) ?? [];
}

/** Every typed title and block is a unique token, so a lost one can be named. */
export function createTokenTracker() {
  const expectedTokens = new Set();
  let tokenCount = 0;

  return {
    createToken() {
      const token = `token-${++tokenCount}`;
      expectedTokens.add(token);
      return token;
    },
    /** Records that a user removed every token in `value`. */
    markRemoved(value) {
      findTokens(value).forEach(token => expectedTokens.delete(token));
    },
    findMissingTokens(notes) {
      const tokens = findTokens(notes);
      return [...expectedTokens].filter(token => !tokens.includes(token));
    },
  };
}
