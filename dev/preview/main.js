import {createRoot} from 'react-dom/client';

import {installPreviewClock} from './preview_clock';
import {installPreviewColorScheme} from './preview_color_scheme';
import {
  emitDeviceEvent,
  setDeviceSetting,
  urlParameters,
} from './preview_device';

const MIN_WORKBENCH_WIDTH = 500;

async function loadPage() {
  if (urlParameters.has('gallery')) {
    const {Gallery} = await import('./gallery/gallery');
    return <Gallery />;
  }
  if (urlParameters.has('home')) {
    const {HomeScreen} = await import('./home_screen/home_screen');
    return <HomeScreen />;
  }
  if (urlParameters.has('app') || window.innerWidth < MIN_WORKBENCH_WIDTH) {
    const {loadPreviewApp} = await import('./preview_app');
    return loadPreviewApp();
  }
  const {Workbench} = await import('./workbench/workbench');
  return <Workbench />;
}

// Browser tests drive the simulated system through this object.
window.previewDevice = {emitDeviceEvent, setDeviceSetting};

installPreviewClock();
installPreviewColorScheme();
loadPage().then(page =>
  createRoot(document.getElementById('root')).render(page),
);
