import {toCanvas} from 'html-to-image';

const MIME_TYPES = {png: 'image/png', jpg: 'image/jpeg'};

export const previewImageCapture = {
  async captureView(viewRef, {format, quality, width, height, scale}) {
    const canvas = await toCanvas(viewRef.current, {
      width,
      height,
      pixelRatio: scale,
    });
    const blob = await new Promise(resolve =>
      canvas.toBlob(resolve, MIME_TYPES[format], quality),
    );
    return URL.createObjectURL(blob);
  },
  releaseCapture: uri => URL.revokeObjectURL(uri),
};
