import {
  CachesDirectoryPath,
  copyFile,
  pickFile,
  readFile,
  stat,
} from '@dr.pogodin/react-native-fs';

import {removePath} from './file_removal';

// The picked file is read through a copy: stat fails on Android's content URIs
// and readFile fails on the bookmark URIs of iOS.
const COPY_PATH = `${CachesDirectoryPath}/picked_file`;

export const filePicker = {
  /**
   * Resolves to `{status: 'picked', contents}`, or to a `status` of 'cancelled'
   * or 'tooLarge'.
   */
  async pickTextFile(maxBytes) {
    // No type filter: mail and cloud apps give JSON files other MIME types.
    const [uri] = await pickFile();
    if (!uri) {
      return {status: 'cancelled'};
    }
    // copyFile on iOS does not replace a copy that a crash left behind.
    await removePath(COPY_PATH);
    try {
      await copyFile(uri, COPY_PATH);
      const {size} = await stat(COPY_PATH);
      if (size > maxBytes) {
        return {status: 'tooLarge'};
      }
      return {status: 'picked', contents: await readFile(COPY_PATH, 'utf8')};
    } finally {
      await removePath(COPY_PATH);
    }
  },
};
