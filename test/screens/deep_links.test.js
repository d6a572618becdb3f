import {act} from '@testing-library/react-native';

import {renderApp} from '../support/render_app';

it('shows a toast for a link to an unknown note', async () => {
  const {links, toast} = await renderApp();

  await act(async () => links.emitUrl('app://note/unknown'));

  expect(toast.messages).toEqual(['Note was deleted']);
});
