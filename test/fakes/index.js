import {createFakeAppState} from './fake_app_state';
import {createFakeBilling} from './fake_billing';
import {createFakeClipboard} from './fake_clipboard';
import {createFakeDialog} from './fake_dialog';
import {createFakeFilePicker} from './fake_file_picker';
import {createFakeHaptics} from './fake_haptics';
import {createFakeImageCapture} from './fake_image_capture';
import {createFakeLinks} from './fake_links';
import {createFakeLocale} from './fake_locale';
import {createFakeNetwork} from './fake_network';
import {createFakeReminderScheduler} from './fake_reminder_scheduler';
import {createFakeSharing} from './fake_sharing';
import {createFakeStorage} from './fake_storage';
import {createFakeSyncApi} from './fake_sync_api';
import {createFakeToast} from './fake_toast';
import {createFakeWidgetStorage} from './fake_widget_storage';

/** Omits the two component services, so that plain Node can load it. */
export function createFakeServices() {
  return {
    appState: createFakeAppState(),
    billing: createFakeBilling(),
    clipboard: createFakeClipboard(),
    dialog: createFakeDialog(),
    filePicker: createFakeFilePicker(),
    haptics: createFakeHaptics(),
    imageCapture: createFakeImageCapture(),
    links: createFakeLinks(),
    locale: createFakeLocale(),
    network: createFakeNetwork(),
    reminderScheduler: createFakeReminderScheduler(),
    secureStorage: createFakeStorage(),
    sharing: createFakeSharing(),
    storage: createFakeStorage(),
    syncApi: createFakeSyncApi(),
    toast: createFakeToast(),
    widgetStorage: createFakeWidgetStorage(),
  };
}
