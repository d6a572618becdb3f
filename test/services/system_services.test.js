import NetInfo from '@react-native-community/netinfo';
import {AppState, Linking} from 'react-native';

import {appState} from '../../src/services/app_state';
import {links} from '../../src/services/links';
import {locale} from '../../src/services/locale';
import {network} from '../../src/services/network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-localize', () => require('react-native-localize/mock'));

it.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
])('reports the app state %s as isActive %s', (state, expected) => {
  const listener = jest.fn();
  appState.addStateListener(listener);

  AppState.addEventListener.mock.lastCall[1](state);

  expect(listener).toHaveBeenCalledWith(expected);
});

it.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected %s as isOnline %s', (isConnected, expected) => {
  const listener = jest.fn();
  network.addOnlineListener(listener);

  NetInfo.addEventListener.mock.lastCall[0]({isConnected});

  expect(listener).toHaveBeenCalledWith(expected);
});

it('disables the reachability requests of NetInfo', () => {
  const [configuration] = NetInfo.configure.mock.lastCall;

  expect(configuration.reachabilityShouldRun()).toBe(false);
});

it('passes the URL of a link event to its listener', () => {
  const listener = jest.fn();
  links.addUrlListener(listener);

  Linking.addEventListener.mock.lastCall[1]({url: 'app://premium'});

  expect(listener).toHaveBeenCalledWith('app://premium');
});

it('lists the system language tags in order', () => {
  expect(locale.getLanguageTags()).toEqual(['en-US', 'fr-FR']);
});
