import {getByteLength} from '@paperpin/protocol/byte_length';

/** Picks a file that holds `contents`; null cancels. Set `error` to fail. */
export function createFakeFilePicker(contents = null) {
  const filePicker = {
    contents,
    error: null,
    async pickTextFile(maxBytes) {
      if (filePicker.error) {
        throw filePicker.error;
      }
      if (filePicker.contents === null) {
        return {status: 'cancelled'};
      }
      if (getByteLength(filePicker.contents) > maxBytes) {
        return {status: 'tooLarge'};
      }
      return {status: 'picked', contents: filePicker.contents};
    },
  };
  return filePicker;
}
