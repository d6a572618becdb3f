import {storage} from '../../src/services/storage';
import {
  readRecords,
  writeRecords,
} from '../../src/stores/notes/note_storage_format';
import {buildNote} from '../fakes/note_builders';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

it('round-trips a note through the AsyncStorage API', async () => {
  const note = buildNote({title: '장보기'});
  await writeRecords(storage, [note]);

  const {recordsById} = await readRecords(storage);

  expect(recordsById.get(note.id)).toEqual(note);
});
