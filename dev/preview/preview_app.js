import {getAppStore} from '../../src/components/app/app_store';
import {PaperpinApp} from '../../src/PaperpinApp';
import {addSampleNotes} from '../sample_notes';
import {installEditorBehavior} from './editor_behavior';
import {installWidgetConfiguration} from './home_screen/widget_configuration';
import {urlParameters} from './preview_device';
import {createPreviewServices} from './services';
import {installTouchBehavior} from './touch_behavior';

export async function loadPreviewApp() {
  document.body.classList.toggle('framed', urlParameters.has('framed'));
  installTouchBehavior();
  installEditorBehavior();
  const services = createPreviewServices();
  installWidgetConfiguration(services);
  const store = getAppStore(services);
  if (urlParameters.has('samples')) {
    await addSampleNotes(store);
  }
  // Browser tests and screenshots set up their state through these.
  window.previewStore = store;
  window.previewServices = services;
  return <PaperpinApp services={services} />;
}
