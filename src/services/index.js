import {createSyncApi} from '../api/SyncApi';
import {AdBanner} from './ad_banner';
import {appState} from './app_state';
import {createBilling} from './billing';
import {clipboard} from './clipboard';
import {DatePicker} from './date_picker';
import {dialog} from './dialog';
import {filePicker} from './file_picker';
import {haptics} from './haptics';
import {imageCapture} from './image_capture';
import {links} from './links';
import {locale} from './locale';
import {network} from './network';
import {createReminderScheduler} from './reminder_scheduler';
import {secureStorage} from './secure_storage';
import {sharing} from './sharing';
import {storage} from './storage';
import {toast} from './toast';
import {createWidgetStorage} from './widget_storage';

export function createServices(apiUrl) {
  return {
    AdBanner,
    appState,
    billing: createBilling(),
    clipboard,
    DatePicker,
    dialog,
    filePicker,
    haptics,
    imageCapture,
    links,
    locale,
    network,
    reminderScheduler: createReminderScheduler(),
    secureStorage,
    sharing,
    storage,
    syncApi: createSyncApi(apiUrl),
    toast,
    widgetStorage: createWidgetStorage(),
  };
}
