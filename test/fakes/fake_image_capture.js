/** Set `error` to make captures fail. */
export function createFakeImageCapture() {
  const imageCapture = {
    requests: [],
    unreleasedUris: new Set(),
    error: null,
    async captureView(viewRef, options) {
      if (imageCapture.error) {
        throw imageCapture.error;
      }
      imageCapture.requests.push(options);
      const uri = `file:///capture-${imageCapture.requests.length}.${options.format}`;
      imageCapture.unreleasedUris.add(uri);
      return uri;
    },
    releaseCapture(uri) {
      imageCapture.unreleasedUris.delete(uri);
    },
  };
  return imageCapture;
}
