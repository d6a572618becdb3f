import {createListenerSet} from '../../src/utils/listeners';

export function createFakeNetwork() {
  const onlineListeners = createListenerSet();
  const network = {
    isOnline: true,
    // Like NetInfo, it reports the current state to a new listener.
    addOnlineListener(listener) {
      listener(network.isOnline);
      return onlineListeners.addListener(listener);
    },
    setOnline(isOnline) {
      network.isOnline = isOnline;
      onlineListeners.notifyListeners(isOnline);
    },
  };
  return network;
}
