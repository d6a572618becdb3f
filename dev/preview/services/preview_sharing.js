import {createElement} from '../dom_elements';

function downloadBlob(fileName, blob) {
  const href = URL.createObjectURL(blob);
  createElement('a', {href, download: fileName}).click();
  URL.revokeObjectURL(href);
  return 'shared';
}

/** Downloads what a phone would offer in its share dialog. */
export const previewSharing = {
  shareText: async text => downloadBlob('note.txt', new Blob([text])),
  async shareImage({fileName, uri}) {
    const response = await fetch(uri);
    return downloadBlob(fileName, await response.blob());
  },
  shareTextFile: async ({fileName, mimeType, contents}) =>
    downloadBlob(fileName, new Blob([contents], {type: mimeType})),
  async removeSharedFiles() {},
};
