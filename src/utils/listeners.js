export function createListenerSet() {
  const listeners = new Set();
  return {
    /** Returns a function that removes `listener`. */
    addListener(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    notifyListeners(event) {
      listeners.forEach(listener => listener(event));
    },
  };
}
