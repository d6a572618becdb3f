import {act, screen} from '@testing-library/react-native';

import {createFakeFilePicker} from '../fakes/fake_file_picker';
import {buildNote} from '../fakes/note_builders';
import {buildBackup} from '../support/backup_files';
import {renderApp} from '../support/render_app';
import {pressButton} from '../support/screen_actions';

const NOTE = buildNote({title: 'Groceries'});
const NEW_NOTE = buildNote({title: 'Packing'});

async function renderSettings(fileContents) {
  const filePicker = createFakeFilePicker(fileContents);
  const app = await renderApp({notes: [NOTE], filePicker});
  await pressButton('Settings');
  return app;
}

it('lets a free user export', async () => {
  await renderSettings();

  await pressButton('Export notes');

  expect(screen.getByText('Exported 1 note.')).toBeOnTheScreen();
});

it.each([
  [/Added 1 note to your Board. Skipped 1 note/, buildBackup([NOTE, NEW_NOTE])],
  [/Added 1 note to the Trash/, buildBackup([{...NEW_NOTE, deletedAt: 1}])],
  [/No new notes in this backup/, buildBackup([NOTE])],
  [/isn’t a Paperpin backup/, 'Milk, eggs'],
  [/incomplete or damaged/, buildBackup([NOTE]).slice(0, 80)],
  [/from a newer Paperpin/, buildBackup([], {formatVersion: 2})],
  [/Note 2 in this backup is damaged/, buildBackup([NOTE, {id: 'invalid'}])],
])('answers an import with %s', async (message, fileContents) => {
  await renderSettings(fileContents);

  await pressButton('Import notes');

  expect(screen.getByText(message)).toBeOnTheScreen();
});

it('says when imported notes are not saved yet', async () => {
  const {storage} = await renderSettings(buildBackup([NEW_NOTE]));
  storage.writeError = new Error('ENOSPC');

  await pressButton('Import notes');

  expect(screen.getByText(/Added 1 note.*aren’t saved yet/)).toBeOnTheScreen();
});

it('shows the progress of a running import', async () => {
  const {store, filePicker} = await renderSettings();
  filePicker.pickTextFile = () => new Promise(() => {});

  act(() => {
    store.backup.importBackup();
    store.backup.setProgress(0.5);
  });

  expect(screen.getByText('50%')).toBeOnTheScreen();
});
