export const WIDGET_SIZES = ['small', 'medium', 'large'];

// WidgetKit's dimensions in points, widest screen first.
const DIMENSIONS_BY_SCREEN = [
  {minScreenWidth: 414, shortSide: 170, longSide: 364, largeHeight: 382},
  {minScreenWidth: 390, shortSide: 158, longSide: 338, largeHeight: 354},
  {minScreenWidth: 0, shortSide: 148, longSide: 321, largeHeight: 324},
];

// In square points, between the medium and the large size.
const LARGE_WIDGET_AREA = 80000;
const MAX_CAPTURE_SCALE = 3;
const MAX_LARGE_CAPTURE_SCALE = 2;

/** Returns the dimensions to capture until a widget reports its real ones. */
export function getDefaultWidgetDimensions(screenWidth) {
  const {shortSide, longSide, largeHeight} = DIMENSIONS_BY_SCREEN.find(
    ({minScreenWidth}) => screenWidth >= minScreenWidth,
  );
  return {
    small: {width: shortSide, height: shortSide},
    medium: {width: longSide, height: shortSide},
    large: {width: longSide, height: largeHeight},
  };
}

/** A large image at 3× would exceed the iOS extension's memory limit. */
export function getCaptureScale({width, height}, pixelRatio) {
  const isLarge = width * height > LARGE_WIDGET_AREA;
  const maxScale = isLarge ? MAX_LARGE_CAPTURE_SCALE : MAX_CAPTURE_SCALE;
  return Math.min(pixelRatio, maxScale);
}
