import * as fs from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';

import {filePicker} from '../../src/services/file_picker';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  copyFile: jest.fn(),
  exists: jest.fn(),
  pickFile: jest.fn(),
  readFile: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
}));

const PICKED_URI = Platform.select({
  ios: 'bookmark://Ym9vaw==',
  android: 'content://downloads/7',
});
const cacheFiles = new Map();

// As in the native code, only copyFile accepts the picked URI on both systems.
beforeEach(() => {
  jest.clearAllMocks();
  cacheFiles.clear();
  fs.pickFile.mockResolvedValue([PICKED_URI]);
  fs.copyFile.mockImplementation(async (uri, path) => {
    if (uri !== PICKED_URI || cacheFiles.has(path)) {
      throw new Error(`Cannot copy ${uri} to ${path}`);
    }
    cacheFiles.set(path, '12345');
  });
  fs.exists.mockImplementation(async path => cacheFiles.has(path));
  fs.readFile.mockImplementation(async path => cacheFiles.get(path));
  fs.stat.mockImplementation(async path => ({
    size: cacheFiles.get(path).length,
  }));
  fs.unlink.mockImplementation(async path => cacheFiles.delete(path));
});

it('reads a file of maxBytes', async () => {
  expect(await filePicker.pickTextFile(5)).toEqual({
    status: 'picked',
    contents: '12345',
  });
});

it('refuses a file over maxBytes', async () => {
  expect(await filePicker.pickTextFile(4)).toEqual({status: 'tooLarge'});
});

it('does not load an oversized file into memory', async () => {
  await filePicker.pickTextFile(4);

  expect(fs.readFile).not.toHaveBeenCalled();
});

it('reports a dismissed picker', async () => {
  fs.pickFile.mockResolvedValue([]);

  expect(await filePicker.pickTextFile(5)).toEqual({status: 'cancelled'});
});

it('replaces a copy that a crash left behind', async () => {
  cacheFiles.set('/cache/picked_file', 'stale');

  expect(await filePicker.pickTextFile(5)).toMatchObject({contents: '12345'});
});

it('removes its copy when the read fails', async () => {
  fs.readFile.mockRejectedValue(new Error('EIO'));

  await filePicker.pickTextFile(5).catch(() => {});

  expect(cacheFiles.size).toBe(0);
});
