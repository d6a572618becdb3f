import {createListenerSet} from '../../src/utils/listeners';

export function createFakeLinks(initialUrl = null) {
  const urlListeners = createListenerSet();
  const links = {
    openSettingsCount: 0,
    getInitialUrl: async () => initialUrl,
    addUrlListener: urlListeners.addListener,
    async openSettings() {
      links.openSettingsCount += 1;
    },
    emitUrl: urlListeners.notifyListeners,
  };
  return links;
}
