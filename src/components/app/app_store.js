import {RootStore} from '../../stores/RootStore';
import {getPaperTheme} from '../paper/paper_themes';

const storesByServices = new WeakMap();

export function createRootStore(services) {
  return RootStore.create({}, {...services, getPaperTheme});
}

/**
 * Returns the started store of `services`. Android mounts one React root per
 * activity in the same JavaScript runtime, and all roots must share one store.
 */
export function getAppStore(services) {
  if (!storesByServices.has(services)) {
    const store = createRootStore(services);
    storesByServices.set(services, store);
    store.startApp();
  }
  return storesByServices.get(services);
}
