import {Path} from 'react-native-svg';

import {CREST, FOOTER} from '../../../../assets/papers/talisman';
import {getOrnamentColor} from '../../../utils/paper_colors';
import {createSequence, divideLength} from '../../../utils/sequences';
import {
  createCirclePath,
  createPolylinePath,
  createRoughPath,
} from '../../../utils/svg_paths';
import {Stroke} from '../parts/stroke';
import {Vignette} from '../parts/vignette';

const OUTLINE_SEED = 41;
const BORDER_SEED = 42;
const BORDER_AMPLITUDE = 0.35;
const VIGNETTE_COLOR = '#C0660A';
const COIL_INSET = 27;
const COIL_TOP = 54;
const COIL_BOTTOM_INSET = 42;
const COIL_PITCH = 11;
const COIL_RADIUS_X = 3.8;
const COIL_RADIUS_Y = 4.2;
const COIL_TAIL_LENGTH = 12;
const POINTS_PER_TURN = 16;
const DOT_Y = 51;
const DOT_RADIUS = 1.7;

function createOutlinePath({width, height}) {
  const vertices = [
    [10, 17, 0.5],
    [width / 2, 0, 0.5],
    [width - 10, 17, 0.6],
    [width - 10, height - 1, 1.2],
    [10, height - 1, 0.6],
  ];
  return createRoughPath(vertices, OUTLINE_SEED);
}

function createBorderPath({width, height}, inset) {
  const left = 10 + inset;
  const top = 17 + 0.8 * inset;
  const bottom = height - 1 - inset;
  const vertices = [
    [left, top],
    [width / 2, inset],
    [width - left, top],
    [width - left, bottom],
    [left, bottom],
  ].map(([x, y]) => [x, y, BORDER_AMPLITUDE]);
  return createRoughPath(vertices, BORDER_SEED);
}

// `direction` is 1 or -1, which mirrors the coil.
function createCoilPath(x, height, direction) {
  const {count, pitch} = divideLength(
    height - COIL_TOP - COIL_BOTTOM_INSET,
    COIL_PITCH,
  );
  const points = createSequence(count * POINTS_PER_TURN + 1, index => {
    const turns = index / POINTS_PER_TURN;
    const angle = 2 * Math.PI * turns;
    return [
      x + direction * COIL_RADIUS_X * Math.sin(angle),
      COIL_TOP + turns * pitch + COIL_RADIUS_Y * Math.cos(angle),
    ];
  });
  return `${createPolylinePath(points)}q${-direction} 5 0 ${COIL_TAIL_LENGTH}`;
}

function Surface(paper) {
  const {width, height, paperColor, outlinePath} = paper;
  const color = getOrnamentColor(paperColor);
  const leftX = COIL_INSET;
  const rightX = width - COIL_INSET;
  const coilsPath =
    createCoilPath(leftX, height, -1) + createCoilPath(rightX, height, 1);
  const dotPaths = [leftX, rightX].map(x =>
    createCirclePath(x, DOT_Y, DOT_RADIUS),
  );

  return (
    <>
      <Vignette path={outlinePath} color={VIGNETTE_COLOR} opacity={0.34} />
      <Stroke path={createBorderPath(paper, 5.5)} color={color} width={2.3} />
      <Stroke path={createBorderPath(paper, 9)} color={color} width={0.7} />
      <Stroke path={coilsPath} color={color} width={1.25} />
      <Path d={dotPaths.join('')} fill={color} />
    </>
  );
}

function getOrnaments({width, height, paperColor}) {
  const tintColor = getOrnamentColor(paperColor);
  return [
    {image: CREST, x: width / 2, y: 0, tintColor},
    {image: FOOTER, x: width / 2, y: height, tintColor},
  ];
}

export const TALISMAN_THEME = {
  id: 'talisman',
  nameKey: 'papers.themeTalisman',
  premium: true,
  defaultColor: '#F6CB45',
  textColor: '#74120C',
  textAlign: 'center',
  backgroundColor: '#7E1A14',
  patternOutsets: {left: 2.5, right: 2.5},
  textureOpacities: {fiber: 0.38, pulp: 1},
  getInsets: () => ({top: 58, right: 35, bottom: 37, left: 35}),
  createOutlinePath,
  Surface,
  getOrnaments,
};
