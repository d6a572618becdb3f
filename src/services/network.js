import NetInfo from '@react-native-community/netinfo';

// By default NetInfo polls a Google address on iOS to test reachability.
NetInfo.configure({reachabilityShouldRun: () => false});

export const network = {
  addOnlineListener(listener) {
    // isConnected is null while the state is unknown.
    return NetInfo.addEventListener(({isConnected}) =>
      listener(isConnected !== false),
    );
  },
};
