import {
  getCaptureScale,
  getDefaultWidgetDimensions,
} from '../../src/utils/widget_sizes';

it.each([
  [375, {width: 321, height: 324}],
  [393, {width: 338, height: 354}],
  [430, {width: 364, height: 382}],
])(
  'sizes a large widget for a screen %i points wide',
  (screenWidth, expected) => {
    expect(getDefaultWidgetDimensions(screenWidth).large).toEqual(expected);
  },
);

it.each([
  [364, 170, 3, 3],
  [321, 324, 3, 2],
  [158, 158, 2, 2],
  [158, 158, 3.5, 3],
])(
  'captures %i × %i at pixel ratio %d with scale %d',
  (width, height, pixelRatio, expectedScale) => {
    expect(getCaptureScale({width, height}, pixelRatio)).toBe(expectedScale);
  },
);
