import {destroy} from 'mobx-state-tree';

import {createRootStore} from '../../src/components/app/app_store';
import {writeRecords} from '../../src/stores/notes/note_storage_format';
import {createFakeServices} from '../fakes';
import {FakeAdBanner} from '../fakes/fake_ad_banner';
import {FakeDatePicker} from '../fakes/fake_date_picker';

const runningStores = new Set();

afterEach(() => runningStores.forEach(stopTestStore));

/** Stops `store` after the current test, unless the test stops it first. */
export function trackTestStore(store) {
  runningStores.add(store);
}

/** Stops the timers and listeners of `store`, as terminating the app does. */
export function stopTestStore(store) {
  runningStores.delete(store);
  destroy(store);
}

/** Returns fake services whose storage holds `notes`. */
export async function createTestServices({notes = [], ...overrides} = {}) {
  const services = {
    ...createFakeServices(),
    AdBanner: FakeAdBanner,
    DatePicker: FakeDatePicker,
    ...overrides,
  };
  await writeRecords(services.storage, notes);
  return services;
}

/** Starts a store. `options` holds service overrides and stored `notes`. */
export async function createTestStore(options) {
  const services = await createTestServices(options);
  const store = createRootStore(services);
  trackTestStore(store);
  await store.startApp();
  return {store, services, ...services};
}

/** Terminates the app without warning and launches it on the same services. */
export function restartTestStore({store, services}) {
  stopTestStore(store);
  return createTestStore(services);
}
