import {Stroke} from './stroke';

const SHADOW_COLOR = '#24160A';

export const OUTLINE_SHADOW_LAYERS = [
  {width: 0.9, opacity: 0.13, offsetY: 0.4},
  {width: 2, opacity: 0.045, offsetY: 1},
  {width: 3.4, opacity: 0.034, offsetY: 1.7},
  {width: 5, opacity: 0.026, offsetY: 2.5},
  {width: 6.8, opacity: 0.019, offsetY: 3.3},
  {width: 8.8, opacity: 0.013, offsetY: 4},
  {width: 11, opacity: 0.008, offsetY: 4.6},
];

export const THUMBNAIL_SHADOW_LAYERS = [
  {width: 2, opacity: 0.16, offsetY: 0.9},
  {width: 6.5, opacity: 0.065, offsetY: 3},
];

const DETAIL_SHADOW_LAYERS = [
  {width: 0.9, opacity: 0.13, offsetY: 0.4},
  {width: 2.6, opacity: 0.065, offsetY: 1.3},
  {width: 4.8, opacity: 0.045, offsetY: 2.4},
  {width: 7.8, opacity: 0.025, offsetY: 3.6},
];

// For a frame that has no room for more SVG elements.
export const CONTACT_SHADOW_LAYERS = [
  {width: 1.5, opacity: 0.15, offsetY: 0.75},
];

// A matrix spares react-native-svg from parsing a string for every layer.
function createOffsetMatrix(offsetY) {
  return [1, 0, 0, 1, 0, offsetY];
}

/** Stacks translucent strokes, because phones draw SVG blurs differently. */
export function Shadow({path, layers = DETAIL_SHADOW_LAYERS, scale = 1}) {
  return layers.map(({width, opacity, offsetY}) => (
    <Stroke
      key={width}
      path={path}
      color={SHADOW_COLOR}
      width={width * scale}
      opacity={opacity}
      transform={createOffsetMatrix(offsetY * scale)}
    />
  ));
}
