import {useContext} from 'react';
import {StyleSheet} from 'react-native';

import {PendingImageContext} from '../image_loading';
import {HAS_SVG_LOAD_EVENT} from './frame_image';
import {TrackedImage} from './tracked_image';

/**
 * Reports the loading of a frame's `images` where SVG cannot. An invisible
 * Image decodes each source into the bitmap cache that react-native-svg reads.
 */
export function FrameImageProbes({images}) {
  const isTracked = useContext(PendingImageContext) !== null;
  if (HAS_SVG_LOAD_EVENT || !isTracked) {
    return null;
  }
  const sources = [...new Set(images.map(image => image.source))];
  return sources.map((source, index) => (
    <TrackedImage
      key={`${index}:${source}`}
      source={source}
      style={styles.probe}
    />
  ));
}

const styles = StyleSheet.create({
  probe: {position: 'absolute', width: 1, height: 1, opacity: 0},
});
