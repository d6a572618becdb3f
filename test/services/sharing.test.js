import * as fs from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import Share from 'react-native-share';

import {sharing} from '../../src/services/sharing';

jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('@dr.pogodin/react-native-fs', () => {
  const directories = new Set();
  return {
    CachesDirectoryPath: '/cache',
    copyFile: jest.fn(),
    writeFile: jest.fn(),
    exists: async path => directories.has(path),
    mkdir: async path => directories.add(path),
    unlink: async path => directories.delete(path),
  };
});

const IMAGE = {fileName: 'note.png', uri: 'file:///tmp/capture.png'};

beforeEach(() => Share.open.mockResolvedValue({success: true}));

it('shares an image from the cache directory', async () => {
  await sharing.shareImage(IMAGE);

  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///cache/shared/note.png',
    type: 'image/png',
    failOnCancel: false,
  });
});

it('writes a text file as UTF-8', async () => {
  await sharing.shareTextFile({
    fileName: 'a.json',
    mimeType: 'application/json',
    contents: '"한"',
  });

  expect(fs.writeFile).toHaveBeenCalledWith(
    '/cache/shared/a.json',
    '"한"',
    'utf8',
  );
});

it('reports a dismissed dialog as cancelled', async () => {
  Share.open.mockResolvedValue({success: false, dismissedAction: true});

  expect(await sharing.shareText('milk')).toBe('cancelled');
});

it('keeps the file after the dialog closes only on Android', async () => {
  await sharing.shareImage(IMAGE);

  expect(await fs.exists('/cache/shared')).toBe(
    Platform.select({ios: false, android: true}),
  );
});

it('removes the files of an earlier share', async () => {
  await sharing.shareImage(IMAGE);

  await sharing.removeSharedFiles();

  expect(await fs.exists('/cache/shared')).toBe(false);
});
