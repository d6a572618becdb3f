import {screen, waitFor} from '@testing-library/react-native';

import {buildChecklist} from '../fakes/note_builders';
import {renderEditor} from '../support/editor_driver';
import {pressByLabel, pressByText} from '../support/screen_actions';

const SHARED_TEXT = 'Groceries\n☑ milk\n☐ eggs';

async function openShareSheet() {
  const app = await renderEditor({
    title: 'Groceries',
    body: buildChecklist(['milk', 'eggs'], ['milk']),
  });
  await pressByLabel('Share');
  await screen.findByText('Send text');
  return app;
}

beforeEach(() => jest.useFakeTimers());

it('sends text with its checked states', async () => {
  const {sharing} = await openShareSheet();

  await pressByText('Send text');

  expect(sharing.sharedItems).toEqual([{text: SHARED_TEXT}]);
});

it('copies text with its checked states', async () => {
  const {clipboard} = await openShareSheet();

  await pressByText('Copy text');

  expect(clipboard.copiedTexts).toEqual([SHARED_TEXT]);
});

it('confirms a copy with a toast', async () => {
  const {toast} = await openShareSheet();

  await pressByText('Copy text');

  await waitFor(() => expect(toast.messages).toEqual(['Text copied']));
});

it('shows no error after a cancelled share', async () => {
  const {sharing} = await openShareSheet();
  sharing.result = 'cancelled';

  await pressByText('Send text');

  expect(screen.queryByText(/Couldn’t share/)).toBeNull();
});

it('explains a failed share', async () => {
  const {sharing} = await openShareSheet();
  sharing.error = new Error('no activity');

  await pressByText('Send text');

  expect(screen.getByText(/Couldn’t share/)).toBeOnTheScreen();
});
