import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import {act, fireEvent, render, screen} from '@testing-library/react-native';

import {AppProviders} from '../../../src/components/app/app_providers';
import {getAppStore} from '../../../src/components/app/app_store';
import {UndoBarProvider} from '../../../src/components/app/undo_bar_provider';
import {AppStack} from '../../../src/screens/AppStack';
import {
  createTestServices,
  trackTestStore,
} from '../../support/create_test_store';
import {CREDENTIALS} from '../../support/credentials';

/** Shows `routeNames` above Settings. The account CREDENTIALS exists. */
export async function renderAccountScreen(routeNames, {isSignedIn} = {}) {
  const services = await createTestServices();
  await services.syncApi.signUp(CREDENTIALS);
  const store = getAppStore(services);
  trackTestStore(store);
  if (isSignedIn) {
    await store.account.signIn(CREDENTIALS);
  }
  const navigation = createNavigationContainerRef();
  const routes = ['Settings', ...routeNames].map(name => ({name}));

  render(
    <AppProviders services={services}>
      <NavigationContainer ref={navigation} initialState={{routes}}>
        <UndoBarProvider>
          <AppStack />
        </UndoBarProvider>
      </NavigationContainer>
    </AppProviders>,
  );
  await act(async () => {});

  const getRouteNames = () =>
    navigation.getRootState().routes.map(route => route.name);
  return {store, navigation, getRouteNames, ...services};
}

export function fillFields(valuesByLabel) {
  return act(async () => {
    for (const [label, value] of Object.entries(valuesByLabel)) {
      fireEvent.changeText(screen.getByLabelText(label), value);
    }
  });
}

export function pressReturnKey(label) {
  return act(async () => {
    fireEvent(screen.getByLabelText(label), 'submitEditing');
  });
}
