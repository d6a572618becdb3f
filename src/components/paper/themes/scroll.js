import {Path} from 'react-native-svg';

import {
  MOUNTAINS_CENTER,
  MOUNTAINS_LEFT,
  MOUNTAINS_RIGHT,
  ROLLER_BODY,
  ROLLER_END,
} from '../../../../assets/papers/scroll';
import {
  createStaggeredGrid,
  createStripSegments,
} from '../../../utils/paper_geometry';
import {createCirclePath, createRectPath} from '../../../utils/svg_paths';
import {DIAGONAL, GradientFill} from '../parts/gradient_fill';
import {Stroke} from '../parts/stroke';
import {Vignette} from '../parts/vignette';

const MIN_WIDE_ASPECT_RATIO = 1.4;
const UPRIGHT_LAYOUT = {
  outlineInset: {x: 9, y: 7},
  panelInset: {x: 19, y: 23},
  textInsets: {top: 30, right: 26, bottom: 50, left: 27},
};
const WIDE_LAYOUT = {
  outlineInset: {x: 8, y: 8},
  panelInset: {x: 36, y: 17},
  textInsets: {top: 24, right: 50, bottom: 46, left: 50},
};
const BROCADE_RADIUS = 4.5;
const BROCADE_COLOR = '#D9BC72';
const VIGNETTE_COLOR = '#A8782E';
const GOLD_BORDER_WIDTH = 1.6;
const GOLD_STOPS = [
  [0, '#FBE7A6'],
  [0.35, '#E0AE4C'],
  [0.6, '#F8DE92'],
  [1, '#CF9A3A'],
];
const MIN_THREE_MOUNTAIN_PANEL_WIDTH = 220;
const ROLLER_END_LENGTH = 9;

function isWide({width, height}) {
  return width > MIN_WIDE_ASPECT_RATIO * height;
}

function getLayout(size) {
  return isWide(size) ? WIDE_LAYOUT : UPRIGHT_LAYOUT;
}

function createCenteredRectPath({width, height}, inset, outset = 0) {
  const x = inset.x - outset;
  const y = inset.y - outset;
  return createRectPath(x, y, width - 2 * x, height - 2 * y);
}

function createOutlinePath(size) {
  return createCenteredRectPath(size, getLayout(size).outlineInset);
}

function createBrocadePath(size, panelInset) {
  const left = panelInset.x + BROCADE_RADIUS - GOLD_BORDER_WIDTH;
  const top = panelInset.y + BROCADE_RADIUS - GOLD_BORDER_WIDTH;
  const centers = createStaggeredGrid(size, {
    columnPitch: 2 * BROCADE_RADIUS,
    rowPitch: BROCADE_RADIUS,
    hiddenInsets: {top, right: left, bottom: top, left},
  });
  return centers
    .map(({x, y}) => createCirclePath(x, y, BROCADE_RADIUS))
    .join('');
}

function Surface(paper) {
  const {panelInset} = getLayout(paper);
  const panelPath = createCenteredRectPath(paper, panelInset);

  return (
    <>
      <Stroke
        path={createBrocadePath(paper, panelInset)}
        color={BROCADE_COLOR}
        width={0.4}
        opacity={0.55}
      />
      <GradientFill
        path={createCenteredRectPath(paper, panelInset, GOLD_BORDER_WIDTH)}
        geometry={DIAGONAL}
        stops={GOLD_STOPS}
      />
      <Path d={panelPath} fill={paper.paperColor} />
      <Vignette path={panelPath} color={VIGNETTE_COLOR} opacity={0.12} />
    </>
  );
}

function getMountains(size) {
  const {panelInset} = getLayout(size);
  const y = size.height - panelInset.y;
  const left = {image: MOUNTAINS_LEFT, x: panelInset.x, y};
  const center = {image: MOUNTAINS_CENTER, x: size.width / 2, y};
  const right = {image: MOUNTAINS_RIGHT, x: size.width - panelInset.x, y};
  return right.x - left.x < MIN_THREE_MOUNTAIN_PANEL_WIDTH
    ? [left, right]
    : [left, center, right];
}

// `getAnchor` maps a distance along the roller to a position and rotation.
function getRoller(length, getAnchor) {
  const segments = createStripSegments(
    length - 2 * ROLLER_END_LENGTH,
    ROLLER_BODY.width,
  );
  return [
    {image: ROLLER_END, ...getAnchor(0)},
    {image: ROLLER_END, ...getAnchor(length), scaleX: -1},
    ...segments.map(segment => ({
      image: ROLLER_BODY,
      ...getAnchor(ROLLER_END_LENGTH + segment.offset),
      cropWidth: segment.length,
    })),
  ];
}

function getRollers({width, height}) {
  if (isWide({width, height})) {
    const inset = WIDE_LAYOUT.outlineInset.x;
    return [inset, width - inset].flatMap(x =>
      getRoller(height, distance => ({
        x,
        y: height - distance,
        rotationDegrees: -90,
      })),
    );
  }
  const inset = UPRIGHT_LAYOUT.outlineInset.y;
  return [inset, height - inset].flatMap(y => getRoller(width, x => ({x, y})));
}

function getOrnaments(size) {
  return [...getMountains(size), ...getRollers(size)];
}

export const SCROLL_THEME = {
  id: 'scroll',
  nameKey: 'papers.themeScroll',
  premium: true,
  defaultColor: '#F5EBD0',
  textColor: '#2A2118',
  textAlign: 'center',
  baseColor: '#24565A',
  backgroundColor: '#E7DCC6',
  textureOpacities: {weave: 0.55, mottle: 0.4},
  getInsets: size => getLayout(size).textInsets,
  createOutlinePath,
  Surface,
  getOrnaments,
};
