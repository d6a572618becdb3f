import {Alert} from 'react-native';

import {dialog} from '../../src/services/dialog';

it.each([
  ['Cancel', false, buttons => buttons[0].onPress()],
  ['the confirm button', true, buttons => buttons[1].onPress()],
  ['Android Back', false, (_, options) => options.onDismiss()],
])('resolves %s to %s', async (_, expected, answerAlert) => {
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((title, message, buttons, options) =>
      answerAlert(buttons, options),
    );

  expect(await dialog.requestConfirmation({title: 'Delete?'})).toBe(expected);
});
