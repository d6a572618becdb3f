import {act, render} from '@testing-library/react-native';
import {clearTimers} from 'mobx-react';

import {getAppStore} from '../../src/components/app/app_store';
import {PaperpinApp} from '../../src/PaperpinApp';
import {createTestServices, trackTestStore} from './create_test_store';

// The 10-second sweep of mobx-react would delay Jest's exit.
afterAll(() => clearTimers());

/** Launches the app. `options` holds service overrides and stored `notes`. */
export async function renderApp(options) {
  const services = await createTestServices(options);
  render(<PaperpinApp services={services} />);
  const store = getAppStore(services);
  trackTestStore(store);
  await act(async () => {});
  return {store, services, ...services};
}
