import {
  CachesDirectoryPath,
  copyFile,
  exists,
  pickFile,
  readFile,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';

// The picked file is read through a copy: stat fails on Android's content URIs
// and readFile fails on the bookmark URIs of iOS.
const COPY_PATH = `${CachesDirectoryPath}/picked_file`;

async function removeCopy() {
  if (await exists(COPY_PATH)) {
    await unlink(COPY_PATH);
  }
}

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
    await removeCopy();
    try {
      await copyFile(uri, COPY_PATH);
      const {size} = await stat(COPY_PATH);
      if (size > maxBytes) {
        return {status: 'tooLarge'};
      }
      return {status: 'picked', contents: await readFile(COPY_PATH, 'utf8')};
    } finally {
      await removeCopy();
    }
  },
};
