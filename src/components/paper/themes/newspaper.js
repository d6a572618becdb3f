import {G, Path} from 'react-native-svg';

import {MASTHEAD, PHOTO} from '../../../../assets/papers/newspaper';
import {getNeutralColor, mixColors} from '../../../utils/paper_colors';
import {createRandom} from '../../../utils/seeded_random';
import {createRange, createSequence} from '../../../utils/sequences';
import {createRectPath, createRoughPath} from '../../../utils/svg_paths';
import {Crease} from '../parts/crease';
import {Shadow} from '../parts/shadow';
import {Vignette} from '../parts/vignette';

const OUTLINE_SEED = 51;
const BAR_SEED = 52;
const BAR_HEIGHT = 1.35;
const BAR_GAP = 1.2;
const BAR_ROW_PITCH = 3.6;
const MASTHEAD_HALF_WIDTH = 54;
const MASTHEAD_ROW_COUNT = 4;
const COLUMN_INSET = 46;
const COLUMN_WIDTH = 35;
const COLUMN_TOP = 90;
const PARAGRAPH_ROW_COUNT = 6;
const LAST_ROW_WIDTH_RATIO = 0.55;
// Degrees × units: a longer sheet rotates less, so it protrudes equally far.
const BACK_SHEET_ROTATION = 260;
const BACK_SHEET_TINT_COLOR = '#8C8266';
const VIGNETTE_COLOR = '#A5853F';

function createOutlinePath({width, height}) {
  const vertices = [
    [2, 2, 0],
    [width - 3, 2, 0],
    [width - 3, height - 7, 3],
    [2, height - 4, 0],
  ];
  return createRoughPath(vertices, OUTLINE_SEED);
}

function getBarRows({width, height}) {
  const mastheadRows = createSequence(MASTHEAD_ROW_COUNT, index => {
    const y = 12 + index * BAR_ROW_PITCH;
    return [
      {y, startX: 12, endX: width / 2 - MASTHEAD_HALF_WIDTH},
      {y, startX: width / 2 + MASTHEAD_HALF_WIDTH, endX: width - 11},
    ];
  });
  const startX = width - COLUMN_INSET;
  const columnRows = createRange(COLUMN_TOP, height - 4, BAR_ROW_PITCH).map(
    (y, index) => {
      const isLastRow = (index + 1) % PARAGRAPH_ROW_COUNT === 0;
      const widthRatio = isLastRow ? LAST_ROW_WIDTH_RATIO : 1;
      return {y, startX, endX: startX + COLUMN_WIDTH * widthRatio};
    },
  );
  return [...mastheadRows.flat(), ...columnRows];
}

function createBarsPath(size) {
  const getRandom = createRandom(BAR_SEED);
  let path = '';
  for (const {y, startX, endX} of getBarRows(size)) {
    let x = startX;
    while (x < endX) {
      const length = Math.min(getRandom(2.5, 9.5), endX - x);
      path += createRectPath(x, y, length, BAR_HEIGHT);
      x += length + BAR_GAP;
    }
  }
  return path;
}

function Underlay({width, height, paperColor}) {
  const path = createRectPath(1, 2, width - 5, height - 8);
  const rotationDegrees = BACK_SHEET_ROTATION / Math.max(width, height);

  return (
    <G transform={`translate(4 -2) rotate(${rotationDegrees})`}>
      <Shadow path={path} />
      <Path d={path} fill={mixColors(paperColor, BACK_SHEET_TINT_COLOR, 0.2)} />
    </G>
  );
}

function Surface(paper) {
  const {width, height, paperColor, outlinePath} = paper;
  const color = getNeutralColor(paperColor);
  const mastheadRulesPath =
    createRectPath(11, 32.5, width - 22, 2.4) +
    createRectPath(11, 36.4, width - 22, 0.6);
  const columnRulePath = createRectPath(width - 50.5, 42, 0.5, height - 56);

  return (
    <>
      <Vignette path={outlinePath} color={VIGNETTE_COLOR} opacity={0.2} />
      <Path d={createBarsPath(paper)} fill={color} fillOpacity={0.48} />
      <Path d={mastheadRulesPath} fill={color} />
      <Path d={columnRulePath} fill={color} fillOpacity={0.7} />
      <Crease paper={paper} y={0.56 * height} opacity={0.8} />
    </>
  );
}

function getOrnaments({width, paperColor}) {
  const tintColor = getNeutralColor(paperColor);
  return [
    {image: MASTHEAD, x: width / 2, y: 0, tintColor},
    {image: PHOTO, x: width, y: 0, tintColor},
  ];
}

export const NEWSPAPER_THEME = {
  id: 'newspaper',
  nameKey: 'papers.themeNewspaper',
  premium: true,
  defaultColor: '#ECE7DA',
  textColor: '#1C1B19',
  patternOutsets: {left: 4, right: 0},
  textureOpacities: {pulp: 0.95, fleck: 0.3},
  getInsets: () => ({top: 44, right: 54, bottom: 16, left: 13}),
  createOutlinePath,
  Underlay,
  Surface,
  getOrnaments,
};
