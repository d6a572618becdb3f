import {
  DEVICE_NAMESPACE,
  emitDeviceEvent,
  urlParameters,
} from '../preview_device';
import {ClockControls} from './clock_controls';
import {SettingCheckbox} from './setting_checkbox';
import {SettingSelect} from './setting_select';

function loadSampleNotes() {
  urlParameters.set('samples', '');
  window.location.search = urlParameters;
}

async function eraseDevice() {
  for (const {name} of await indexedDB.databases()) {
    if (name.startsWith(`${DEVICE_NAMESPACE}-`)) {
      indexedDB.deleteDatabase(name);
    }
  }
  for (const key of Object.keys(localStorage)) {
    if (key.startsWith(`${DEVICE_NAMESPACE}:`)) {
      localStorage.removeItem(key);
    }
  }
  urlParameters.delete('samples');
  window.location.search = urlParameters;
}

export function ControlPanel({isAppActive}) {
  return (
    <aside className="control-panel">
      <h1>Paperpin preview</h1>
      <section>
        <h2>App</h2>
        <div className="control-buttons">
          <button onClick={loadSampleNotes}>Sample notes</button>
          <button onClick={eraseDevice}>Fresh install</button>
          <button onClick={() => emitDeviceEvent('appState', !isAppActive)}>
            {isAppActive ? 'Background' : 'Foreground'}
          </button>
          <button onClick={() => window.open('?device=b')}>
            Second device
          </button>
        </div>
      </section>
      <ClockControls />
      <section>
        <h2>System</h2>
        <SettingSelect
          name="colorScheme"
          label="Colour scheme"
          values={['system', 'light', 'dark']}
        />
        <SettingCheckbox name="isOnline" label="Online" />
        <SettingCheckbox
          name="isNotificationAllowed"
          label="Allow notifications"
        />
        <SettingCheckbox
          name="isExactAlarmAllowed"
          label="Allow exact alarms"
        />
        <SettingCheckbox name="isOlderSystem" label="Older system" />
        <SettingSelect
          name="storageFailure"
          label="Storage failure"
          values={['none', 'read', 'write']}
        />
      </section>
      <section>
        <h2>Store</h2>
        <SettingSelect
          name="purchaseOutcome"
          label="Next purchase"
          values={[
            'purchased',
            'pending',
            'cancelled',
            'failed',
            'unavailable',
          ]}
        />
        <SettingSelect
          name="purchaseState"
          label="On record"
          values={['none', 'pending', 'purchased']}
        />
        <SettingCheckbox name="isAdAvailable" label="Ad loads" />
      </section>
    </aside>
  );
}
