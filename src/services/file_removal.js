import {exists, unlink} from '@dr.pogodin/react-native-fs';

/** Unlike `unlink`, succeeds when no file or directory is at `path`. */
export async function removePath(path) {
  if (await exists(path)) {
    await unlink(path);
  }
}
