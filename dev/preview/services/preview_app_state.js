import {createFakeAppState} from '../../../test/fakes/fake_app_state';
import {addDeviceListener, emitDeviceEvent} from '../preview_device';

export function createPreviewAppState() {
  const appState = createFakeAppState();
  addDeviceListener('appState', appState.setActive);

  // Opening a link or touching the app brings it to the foreground.
  function resumeApp() {
    if (!appState.isActive()) {
      emitDeviceEvent('appState', true);
    }
  }
  addDeviceListener('openUrl', resumeApp);
  document.addEventListener('pointerdown', resumeApp, {capture: true});
  document.addEventListener('visibilitychange', () =>
    appState.setActive(!document.hidden),
  );
  // On a reload, visibilitychange is too late for IndexedDB to store the draft.
  window.addEventListener('beforeunload', () => appState.setActive(false));
  return appState;
}
