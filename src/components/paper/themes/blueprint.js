import {Path} from 'react-native-svg';

import {GEARS, TITLE_BLOCK} from '../../../../assets/papers/blueprint';
import {
  BLACK,
  getContrastRatio,
  mixColors,
  WHITE,
} from '../../../utils/paper_colors';
import {createRange} from '../../../utils/sequences';
import {createRectPath} from '../../../utils/svg_paths';
import {Crease} from '../parts/crease';
import {GradientFill, HORIZONTAL} from '../parts/gradient_fill';
import {Shadow} from '../parts/shadow';
import {Stroke} from '../parts/stroke';

const BLUE_COLOR = '#1B4C8C';
const PALE_BLUE_COLOR = '#DCEEFF';
const MIN_PALE_LINE_CONTRAST = 3;
const GRID_OFFSET = 0.3;
const MINOR_GRID_PITCH = 6;
const MAJOR_GRID_PITCH = 30;
const EXPOSURE_GEOMETRY = {cx: 0.4, cy: 0.3, r: 0.9};
const EXPOSURE_STOPS = [
  [0, '#5AA0F0', 0.16],
  [1, '#04183A', 0.3],
];
const ROLL_STOPS = [
  [0, '#0A2450', 0.35],
  [0.35, WHITE, 0.55],
  [1, '#0A2450', 0.45],
];
const ROLL_OPENING_PATH = 'a7 2.8 0 1 0 14 0a7 2.8 0 1 0 -14 0';
const ROLL_SPIRAL_PATH = 'a7 2.8 0 0 1 14 0a5.6 2 0 0 1 -11 0a4 1.3 0 0 1 8 0';

function getLineColor(paperColor) {
  return getContrastRatio(paperColor, WHITE) > MIN_PALE_LINE_CONTRAST
    ? PALE_BLUE_COLOR
    : BLUE_COLOR;
}

function createOutlinePath({width, height}) {
  return createRectPath(8, 4, width - 9, height - 6);
}

function createGridPath({width, height}, pitch) {
  return [
    ...createRange(GRID_OFFSET, width, pitch).map(x => `M${x} 0V${height}`),
    ...createRange(GRID_OFFSET, height, pitch).map(y => `M0 ${y}H${width}`),
  ].join('');
}

function createDimensionLinePath(startX, endX) {
  return [
    `M${startX} 20.5H${endX}`,
    `M${startX} 16v9m5 -6.5l-5 2l5 2`,
    `M${endX} 16v9m-5 -6.5l5 2l-5 2`,
  ].join('');
}

function Surface(paper) {
  const {width, height, paperColor, outlinePath} = paper;
  const color = getLineColor(paperColor);

  return (
    <>
      <GradientFill
        path={outlinePath}
        geometry={EXPOSURE_GEOMETRY}
        stops={EXPOSURE_STOPS}
      />
      <Stroke
        path={createGridPath(paper, MINOR_GRID_PITCH)}
        color={color}
        width={0.3}
        opacity={0.17}
      />
      <Stroke
        path={createGridPath(paper, MAJOR_GRID_PITCH)}
        color={color}
        width={0.5}
        opacity={0.16}
      />
      <Stroke
        path={createRectPath(20, 10, width - 27, height - 18)}
        color={color}
        width={0.9}
        opacity={0.9}
      />
      <Stroke
        path={createDimensionLinePath(28, width - 16)}
        color={color}
        width={0.6}
        opacity={0.85}
      />
      <Crease
        paper={paper}
        x={0.56 * width}
        rotationDegrees={90}
        opacity={0.35}
      />
    </>
  );
}

function Overlay({height, paperColor}) {
  const bottom = height - 3;
  const rollPath = `M0 3Q7 -1 14 3V${bottom}Q7 ${height + 1} 0 ${bottom}Z`;

  return (
    <>
      <Shadow path={rollPath} scale={0.8} />
      <Path d={rollPath} fill={mixColors(paperColor, WHITE, 0.55)} />
      <GradientFill path={rollPath} geometry={HORIZONTAL} stops={ROLL_STOPS} />
      <Path
        d={`M0 ${bottom}${ROLL_OPENING_PATH}`}
        fill={mixColors(paperColor, BLACK, 0.35)}
      />
      <Stroke
        path={`M0 ${bottom}${ROLL_SPIRAL_PATH}`}
        color={PALE_BLUE_COLOR}
        width={0.6}
      />
    </>
  );
}

function getOrnaments({width, height, paperColor}) {
  const tintColor = getLineColor(paperColor);
  return [
    {image: GEARS, x: width, y: height, tintColor},
    {image: TITLE_BLOCK, x: 0, y: height, tintColor},
  ];
}

export const BLUEPRINT_THEME = {
  id: 'blueprint',
  nameKey: 'papers.themeBlueprint',
  premium: true,
  defaultColor: BLUE_COLOR,
  textColor: '#F4F9FF',
  textureOpacities: {pulp: 0.72},
  getInsets: () => ({top: 29, right: 16, bottom: 42, left: 28}),
  createOutlinePath,
  Surface,
  Overlay,
  getOrnaments,
};
