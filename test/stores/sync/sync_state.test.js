import {readSyncState} from '../../../src/stores/sync/sync_state';
import {createFakeStorage} from '../../fakes/fake_storage';

describe('readSyncState', () => {
  it.each(['{', '{"cursor":-1}'])(
    'restarts from version 0 for %s',
    async json => {
      const storage = createFakeStorage({sync: json});

      expect(await readSyncState(storage)).toMatchObject({
        userId: null,
        cursor: 0,
      });
    },
  );

  it('rejects when storage fails', async () => {
    const storage = createFakeStorage();
    storage.readError = new Error('Read failed');

    await expect(readSyncState(storage)).rejects.toThrow('Read failed');
  });
});
