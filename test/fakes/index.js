import {FakeAdBanner} from './fake_ad_banner';
import {createFakeAppState} from './fake_app_state';
import {createFakeBilling} from './fake_billing';
import {createFakeClipboard} from './fake_clipboard';
import {FakeDatePicker} from './fake_date_picker';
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

export function createFakeServices() {
  return {
    AdBanner: FakeAdBanner,
    appState: createFakeAppState(),
    billing: createFakeBilling(),
    clipboard: createFakeClipboard(),
    DatePicker: FakeDatePicker,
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
