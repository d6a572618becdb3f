import {Path} from 'react-native-svg';

import {
  BAUBLES,
  BOW,
  GARLAND_176,
  GARLAND_270,
  GARLAND_376,
  HOUSE,
  TREES,
} from '../../../../assets/papers/christmas';
import {GOLD, isDarkColor, WHITE} from '../../../utils/paper_colors';
import {
  createRandomPoints,
  isWithinInsets,
} from '../../../utils/paper_geometry';
import {createRandom} from '../../../utils/seeded_random';
import {divideLength} from '../../../utils/sequences';
import {createCirclePath, createInsetRectPath} from '../../../utils/svg_paths';
import {ClipGroup} from '../parts/clip_group';
import {Stroke} from '../parts/stroke';
import {Vignette} from '../parts/vignette';

const OUTLINE_INSET = 5;
const SCALLOP_PITCH = 11;
const SCALLOP_ARC = 'a6 6 0 0 1';
const PANEL_INSET = 7.5;
const PANEL_RADIUS = 3;
// Follows the rounded corners of a widget.
const FULL_BLEED_PANEL_RADIUS = 17;
const SNOW_SEED = 71;
const AREA_PER_SNOWFLAKE = 190;
const SNOWLESS_INSETS = {top: 40, right: 26, bottom: 35, left: 17};
const BACK_DRIFT_COLOR = '#CFE2DF';
const FRONT_DRIFT_COLOR = '#FFFDF7';
const VIGNETTE_COLOR = '#02160F';
// Each garland fits `naturalWidth` and stretches for papers below `maxWidth`.
const GARLANDS = [
  {image: GARLAND_176, naturalWidth: 176, maxWidth: 220},
  {image: GARLAND_270, naturalWidth: 270, maxWidth: 320},
  {image: GARLAND_376, naturalWidth: 376, maxWidth: Infinity},
];

function createOutlinePath({width, height}) {
  const row = divideLength(width - 2 * OUTLINE_INSET, SCALLOP_PITCH);
  const column = divideLength(height - 2 * OUTLINE_INSET, SCALLOP_PITCH);
  return [
    `M${OUTLINE_INSET} ${OUTLINE_INSET}`,
    `${SCALLOP_ARC} ${row.pitch} 0`.repeat(row.count),
    `${SCALLOP_ARC} 0 ${column.pitch}`.repeat(column.count),
    `${SCALLOP_ARC} ${-row.pitch} 0`.repeat(row.count),
    `${SCALLOP_ARC} 0 ${-column.pitch}`.repeat(column.count),
    'Z',
  ].join('');
}

function createSnowflakesPath(size) {
  const getRandom = createRandom(SNOW_SEED);
  return createRandomPoints(size, AREA_PER_SNOWFLAKE, getRandom)
    .filter(point => !isWithinInsets(point, size, SNOWLESS_INSETS))
    .map(({x, y}) => createCirclePath(x, y, getRandom(0.4, 1.1)))
    .join('');
}

function createBackDriftPath({width, height}) {
  return [
    `M0 ${height - 22}`,
    `Q${0.25 * width} ${height - 31} ${0.55 * width} ${height - 19}`,
    `Q${0.85 * width} ${height - 7} ${width} ${height - 24}V${height}H0Z`,
  ].join('');
}

function createFrontDriftPath({width, height}) {
  return [
    `M0 ${height - 14}`,
    `Q${0.3 * width} ${height - 12} ${0.6 * width} ${height - 20}`,
    `Q${0.9 * width} ${height - 28} ${width} ${height - 18}V${height}H0Z`,
  ].join('');
}

function Surface(paper) {
  const vignetteOpacity = isDarkColor(paper.paperColor) ? 0.4 : 0.14;
  const radius = paper.hasOutline ? PANEL_RADIUS : FULL_BLEED_PANEL_RADIUS;
  const panelPath = createInsetRectPath(paper, PANEL_INSET, radius);

  return (
    <>
      <Path d={panelPath} fill={paper.paperColor} />
      <ClipGroup path={panelPath}>
        <Vignette
          path={createInsetRectPath(paper, 0)}
          color={VIGNETTE_COLOR}
          opacity={vignetteOpacity}
        />
        <Path d={createSnowflakesPath(paper)} fill={WHITE} fillOpacity={0.75} />
        <Path d={createBackDriftPath(paper)} fill={BACK_DRIFT_COLOR} />
        <Path d={createFrontDriftPath(paper)} fill={FRONT_DRIFT_COLOR} />
      </ClipGroup>
      <Stroke path={panelPath} color={GOLD} width={0.9} />
    </>
  );
}

function getOrnaments({width, height}) {
  const {image, naturalWidth} = GARLANDS.find(({maxWidth}) => width < maxWidth);
  return [
    {image: TREES, x: width, y: height},
    {image: HOUSE, x: 0, y: height},
    {image: BAUBLES, x: width, y: 0},
    {image, x: width / 2, y: 0, scaleX: width / naturalWidth},
    {image: BOW, x: width / 2, y: 0},
  ];
}

export const CHRISTMAS_THEME = {
  id: 'christmas',
  nameKey: 'papers.themeChristmas',
  premium: true,
  seasonal: true,
  defaultColor: '#17483A',
  textColor: '#FFF7E3',
  baseColor: '#C22A2E',
  textureOpacities: {fine: 0.7, weave: 0.4},
  getInsets: () => ({top: 43, right: 28, bottom: 36, left: 19}),
  createOutlinePath,
  Surface,
  getOrnaments,
};
