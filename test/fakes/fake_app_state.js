export function createFakeAppState() {
  const listeners = new Set();
  let isActive = true;

  return {
    isActive: () => isActive,
    addStateListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    /** Resolves when every listener has finished. */
    async setActive(nextIsActive) {
      isActive = nextIsActive;
      await Promise.all([...listeners].map(listener => listener(isActive)));
    },
  };
}
