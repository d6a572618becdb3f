import Clipboard from '@react-native-clipboard/clipboard';
import {trigger} from 'react-native-haptic-feedback';
import Toast from 'react-native-simple-toast';

import {clipboard} from '../../src/services/clipboard';
import {haptics} from '../../src/services/haptics';
import {toast} from '../../src/services/toast';

jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));
jest.mock('react-native-simple-toast', () => ({
  SHORT: 0,
  LONG: 1,
  show: jest.fn(),
}));

it('copies text to the clipboard', () => {
  clipboard.copyText('milk');

  expect(Clipboard.setString).toHaveBeenCalledWith('milk');
});

it.each([
  ['triggerImpact', 'impactMedium'],
  ['triggerSelection', 'selection'],
  ['triggerSuccess', 'notificationSuccess'],
])('%s plays %s', (methodName, expected) => {
  haptics[methodName]();

  expect(trigger).toHaveBeenLastCalledWith(expected);
});

it.each([
  ['Text copied', 0],
  ['Your latest changes aren’t saved yet.', 1],
])('shows the toast "%s" with duration %d', (message, expected) => {
  toast.showToast(message);

  expect(Toast.show).toHaveBeenLastCalledWith(message, expected);
});
