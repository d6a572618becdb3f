import {Image} from 'react-native';

import {useImageLoadHandler} from '../image_loading';

/** An Image that a card's `onReady` waits for. Key it by its `source`. */
export function TrackedImage(imageProps) {
  const handleLoad = useImageLoadHandler();

  // Android's default fade-in would show in a capture.
  return (
    <Image
      {...imageProps}
      resizeMode="stretch"
      fadeDuration={0}
      onLoad={handleLoad}
    />
  );
}
