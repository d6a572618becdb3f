import {Platform} from 'react-native';
import {Image} from 'react-native-svg';

import {useImageLoadHandler} from '../image_loading';

// On Android an SVG Image emits no onLoad for a bitmap that is already cached.
export const HAS_SVG_LOAD_EVENT = Platform.OS !== 'android';

/** Draws a PNG inside the frame, where the outline can clip it. */
export function FrameImage({source, ...imageProps}) {
  const handleLoad = useImageLoadHandler(HAS_SVG_LOAD_EVENT);

  return (
    <Image
      {...imageProps}
      href={source}
      preserveAspectRatio="none"
      onLoad={handleLoad}
    />
  );
}
