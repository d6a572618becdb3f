import {StyleSheet, View} from 'react-native';

import {TrackedImage} from './tracked_image';

/**
 * Draws `image` with the origin of its viewBox at the anchor (`x`, `y`), which
 * is also the centre of scaling and rotation. Lengths are in units.
 */
export function Ornament({
  image,
  x,
  y,
  scale,
  tintColor,
  scaleX = 1,
  scaleY = 1,
  rotationDegrees = 0,
  cropWidth = image.width,
}) {
  const width = cropWidth * scale;
  const height = image.height * scale;
  const boundsStyle = {
    left: x * scale - width / 2,
    top: y * scale - height / 2,
    width,
    height,
    transform: [
      {rotate: `${rotationDegrees}deg`},
      {scaleX},
      {scaleY},
      {translateX: image.x * scale + width / 2},
      {translateY: image.y * scale + height / 2},
    ],
  };

  return (
    <View
      style={[
        styles.bounds,
        cropWidth < image.width && styles.cropped,
        boundsStyle,
      ]}>
      <TrackedImage
        source={image.source}
        tintColor={tintColor}
        style={{width: image.width * scale, height}}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bounds: {position: 'absolute'},
  cropped: {overflow: 'hidden'},
});
