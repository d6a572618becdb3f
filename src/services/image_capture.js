import {PixelRatio, Platform} from 'react-native';
import {captureRef, releaseCapture} from 'react-native-view-shot';

const FILE_SCHEME = 'file://';

// view-shot measures in points and uses bare paths on iOS; on Android it
// measures in pixels and uses file URIs.
export const imageCapture = {
  /** Resolves to the URI of a temporary image, `width * scale` pixels wide. */
  async captureView(viewRef, {format, quality = 1, width, height, scale}) {
    const isIos = Platform.OS === 'ios';
    const unitScale = isIos ? scale / PixelRatio.get() : scale;
    const location = await captureRef(viewRef, {
      format,
      quality,
      width: width * unitScale,
      height: height * unitScale,
      result: 'tmpfile',
    });
    return isIos ? FILE_SCHEME + location : location;
  },

  releaseCapture(uri) {
    releaseCapture(Platform.OS === 'ios' ? uri.slice(FILE_SCHEME.length) : uri);
  },
};
