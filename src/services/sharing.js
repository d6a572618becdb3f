import {
  CachesDirectoryPath,
  copyFile,
  mkdir,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import Share from 'react-native-share';

import {removePath} from './file_removal';

// Android shares only files in the cache directory.
const SHARE_DIRECTORY = `${CachesDirectoryPath}/shared`;

async function openShareDialog(options) {
  const {success} = await Share.open({...options, failOnCancel: false});
  return success ? 'shared' : 'cancelled';
}

// A failure must not fail the share or the launch; the next call tries again.
function removeSharedFiles() {
  return removePath(SHARE_DIRECTORY).catch(() => {});
}

async function shareFile({fileName, mimeType}, createFile) {
  const path = `${SHARE_DIRECTORY}/${fileName}`;
  await removeSharedFiles();
  await mkdir(SHARE_DIRECTORY);
  try {
    await createFile(path);
    return await openShareDialog({url: `file://${path}`, type: mimeType});
  } finally {
    // Android reports the result before the receiving app has read the file,
    // which therefore stays until the next share or launch.
    if (Platform.OS === 'ios') {
      await removeSharedFiles();
    }
  }
}

/** Each share resolves to 'shared' or 'cancelled'. `fileName` is URL-safe. */
export const sharing = {
  shareText: text => openShareDialog({message: text}),
  shareImage: ({fileName, uri}) =>
    shareFile({fileName, mimeType: 'image/png'}, path => copyFile(uri, path)),
  shareTextFile: ({fileName, mimeType, contents}) =>
    shareFile({fileName, mimeType}, path => writeFile(path, contents, 'utf8')),
  removeSharedFiles,
};
