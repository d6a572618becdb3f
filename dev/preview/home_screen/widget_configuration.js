import {createRoot} from 'react-dom/client';

import {getAppStore} from '../../../src/components/app/app_store';
import {WidgetConfigurationApp} from '../../../src/WidgetConfigurationApp';
import {createElement} from '../dom_elements';
import {addDeviceListener, emitDeviceEvent} from '../preview_device';

const ACTIVITY_STYLE =
  'position: fixed; inset: 0; display: flex; z-index: 10000';

/** As on Android, the activity is a second React root over the app's store. */
function startConfigurationActivity(services, widget) {
  const container = createElement('div', {
    style: ACTIVITY_STYLE,
    role: 'dialog',
    ariaLabel: 'Widget configuration',
  });
  document.body.append(container);
  const root = createRoot(container);
  root.render(<WidgetConfigurationApp {...widget} services={services} />);
  emitDeviceEvent('appState', true);

  const removeListener = addDeviceListener('finishConfiguration', () => {
    removeListener();
    root.unmount();
    container.remove();
  });
}

/** Connects the app's frame to the widget editing of the home screen. */
export function installWidgetConfiguration(services) {
  addDeviceListener('startConfiguration', widget =>
    startConfigurationActivity(services, widget),
  );
  // iOS captures the picker's notes ahead of time. A browser capture blocks the
  // page, so the preview captures a note only once it is bound.
  addDeviceListener('bindingsChanged', () =>
    getAppStore(services).widgets.refreshWidgets(),
  );
}
