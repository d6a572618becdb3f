import {createSyncApi} from '../../../src/api/SyncApi';
import {createFakeHaptics} from '../../../test/fakes/fake_haptics';
import {PreviewAdBanner} from './preview_ad_banner';
import {createPreviewAppState} from './preview_app_state';
import {createPreviewBilling} from './preview_billing';
import {previewClipboard} from './preview_clipboard';
import {PreviewDatePicker} from './preview_date_picker';
import {previewDialog} from './preview_dialog';
import {previewFilePicker} from './preview_file_picker';
import {previewImageCapture} from './preview_image_capture';
import {previewLinks} from './preview_links';
import {previewLocale} from './preview_locale';
import {previewNetwork, rejectWhileOffline} from './preview_network';
import {createPreviewReminderScheduler} from './preview_reminder_scheduler';
import {previewSharing} from './preview_sharing';
import {createPreviewStorage} from './preview_storage';
import {previewToast} from './preview_toast';
import {createPreviewWidgetStorage} from './preview_widget_storage';

export function createPreviewServices() {
  return {
    AdBanner: PreviewAdBanner,
    appState: createPreviewAppState(),
    billing: createPreviewBilling(),
    clipboard: previewClipboard,
    DatePicker: PreviewDatePicker,
    dialog: previewDialog,
    filePicker: previewFilePicker,
    haptics: createFakeHaptics(),
    imageCapture: previewImageCapture,
    links: previewLinks,
    locale: previewLocale,
    network: previewNetwork,
    reminderScheduler: createPreviewReminderScheduler(),
    secureStorage: createPreviewStorage('secure'),
    sharing: previewSharing,
    storage: createPreviewStorage('notes'),
    // Vite forwards /api to the dev API.
    syncApi: rejectWhileOffline(createSyncApi('/api')),
    toast: previewToast,
    widgetStorage: createPreviewWidgetStorage(),
  };
}
