import {AppState} from 'react-native';

// iOS can terminate an 'inactive' app from the app switcher without a
// 'background' event, so only 'active' counts as the foreground.
export const appState = {
  isActive() {
    return AppState.currentState === 'active';
  },
  addStateListener(listener) {
    const subscription = AppState.addEventListener('change', state =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};
