import * as fs from '@dr.pogodin/react-native-fs';
import {NativeModules, Platform} from 'react-native';

import {createWidgetStorage} from '../../src/services/widget_storage';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  copyFile: jest.fn(),
  exists: jest.fn(),
  readdir: jest.fn(),
  readFile: jest.fn(),
  unlink: jest.fn(),
}));

const nativeModule = {
  getSharedDirectory: async () => '/group',
  beginBackgroundTask: async () => 7,
  endBackgroundTask: jest.fn(),
  writeFileAtomically: jest.fn(),
  reloadWidgets: jest.fn(),
  refreshBindings: jest.fn(),
  requestPin: jest.fn(),
  completeConfiguration: jest.fn(),
  cancelConfiguration: jest.fn(),
};
NativeModules.PaperpinWidgets = nativeModule;
const widgetStorage = createWidgetStorage();

beforeEach(() => {
  jest.clearAllMocks();
  fs.exists.mockResolvedValue(true);
});

it.each([
  ['writeFile', 'writeFileAtomically', ['notes/a.json', '{}']],
  ['reloadWidgets', 'reloadWidgets', []],
  ['refreshBindings', 'refreshBindings', []],
  ['requestPin', 'requestPin', ['a']],
  ['completeConfiguration', 'completeConfiguration', ['12', null]],
  ['cancelConfiguration', 'cancelConfiguration', []],
])('implements %s with the native %s', async (name, nativeName, parameters) => {
  await widgetStorage[name](...parameters);

  expect(nativeModule[nativeName]).toHaveBeenCalledWith(...parameters);
});

it('lists a directory of the shared directory', async () => {
  await widgetStorage.listFiles('toggles');

  expect(fs.readdir).toHaveBeenCalledWith('/group/toggles');
});

it('reads a file as UTF-8', async () => {
  await widgetStorage.readFile('bindings.json');

  expect(fs.readFile).toHaveBeenCalledWith('/group/bindings.json', 'utf8');
});

it('reads a missing file as null', async () => {
  fs.exists.mockResolvedValue(false);

  expect(await widgetStorage.readFile('bindings.json')).toBeNull();
});

it('does not unlink a missing file', async () => {
  fs.exists.mockResolvedValue(false);

  await widgetStorage.removeFile('images/a.jpg');

  expect(fs.unlink).not.toHaveBeenCalled();
});

it('copies a capture into the shared directory', async () => {
  await widgetStorage.copyFile('file:///tmp/a.jpg', 'images/a.jpg');

  expect(fs.copyFile).toHaveBeenCalledWith(
    'file:///tmp/a.jpg',
    '/group/images/a.jpg',
  );
});

it('removes the file that a copy replaces', async () => {
  await widgetStorage.copyFile('file:///tmp/a.jpg', 'images/a.jpg');

  expect(fs.unlink).toHaveBeenCalledWith('/group/images/a.jpg');
});

it('reports how the platform adds widgets', () => {
  expect(widgetStorage).toMatchObject(
    Platform.select({
      ios: {hasSystemPicker: true, canRequestPin: false},
      android: {hasSystemPicker: false, canRequestPin: true},
    }),
  );
});

it('ends the iOS background task after its work fails', async () => {
  const result = widgetStorage.runBackgroundTask(() =>
    Promise.reject(new Error('ENOSPC')),
  );
  await Promise.allSettled([result]);

  expect(nativeModule.endBackgroundTask.mock.calls).toEqual(
    Platform.select({ios: [[7]], android: []}),
  );
});
