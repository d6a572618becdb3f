import {G, Path} from 'react-native-svg';

import {
  BLOSSOM,
  FLOWERS_BOTTOM,
  FLOWERS_TOP,
  MIST,
} from '../../../../assets/papers/chiyogami';
import {GOLD} from '../../../utils/paper_colors';
import {createStaggeredGrid} from '../../../utils/paper_geometry';
import {createInsetRectPath, repeatPath} from '../../../utils/svg_paths';
import {Shadow} from '../parts/shadow';
import {Stroke} from '../parts/stroke';

const OUTLINE_INSET = 3;
// Degrees × units: a longer sheet rotates less, so it protrudes equally far.
const BACK_SHEET_ROTATION = -560;
const BACK_SHEET_COLOR = '#243A6B';
const WAVE_GRID = {
  columnPitch: 22,
  rowPitch: 5.5,
  hiddenInsets: {top: 42, right: 32, bottom: 32, left: 32},
};
// Concentric arcs, relative to a wave's centre.
const OUTER_WAVE_PATH = 'm-9.18 -5.3a10.6 10.6 0 0 1 18.36 0';
const INNER_WAVES_PATH = [
  'm-6.47 -4.53a7.9 7.9 0 0 1 12.94 0',
  'm-10.62 1.4a5.2 5.2 0 0 1 8.3 0',
  'm-6.38 2a2.5 2.5 0 0 1 4.46 0',
].join('');
const INNER_WAVE_COLOR = '#F8C9B8';
const LABEL_INSET_X = 23;
const LABEL_INSET_Y = 24;
const LABEL_BORDER_INSET = 3;
const LABEL_BORDER_COLOR = '#C79A3E';

function createOutlinePath(size) {
  return createInsetRectPath(size, OUTLINE_INSET);
}

function createLabelPath({width, height}, inset) {
  const left = LABEL_INSET_X + inset;
  const top = LABEL_INSET_Y + inset;
  return [
    `M${left + 8} ${top}`,
    `H${width - left - 8}a8 8 0 0 0 8 8`,
    `V${height - top - 8}a8 8 0 0 0 -8 8`,
    `H${left + 8}a8 8 0 0 0 -8 -8`,
    `V${top + 8}a8 8 0 0 0 8 -8Z`,
  ].join('');
}

function Underlay({width, height}) {
  const path = createOutlinePath({width, height});
  const rotationDegrees = BACK_SHEET_ROTATION / Math.max(width, height);

  return (
    <G transform={`rotate(${rotationDegrees} ${width / 2} ${height / 2})`}>
      <Shadow path={path} />
      <Path d={path} fill={BACK_SHEET_COLOR} />
    </G>
  );
}

function Surface(paper) {
  const centers = createStaggeredGrid(paper, WAVE_GRID);
  const labelPath = createLabelPath(paper, 0);

  return (
    <>
      <Stroke
        path={repeatPath(INNER_WAVES_PATH, centers)}
        color={INNER_WAVE_COLOR}
        width={0.6}
        opacity={0.95}
      />
      <Stroke
        path={repeatPath(OUTER_WAVE_PATH, centers)}
        color={GOLD}
        width={0.9}
        opacity={0.95}
      />
      <Shadow path={labelPath} scale={0.5} />
      <Path d={labelPath} fill={paper.paperColor} />
      <Stroke
        path={createLabelPath(paper, LABEL_BORDER_INSET)}
        color={LABEL_BORDER_COLOR}
        width={0.7}
      />
    </>
  );
}

function getOrnaments({width, height}) {
  return [
    {image: MIST, x: width, y: 0},
    // The same image again, with its top left corner at (8, height - 19).
    {image: MIST, x: 8 - MIST.x, y: height - 19 - MIST.y},
    {image: FLOWERS_TOP, x: 0, y: 0},
    {image: FLOWERS_BOTTOM, x: width, y: height},
    {image: BLOSSOM, x: width, y: 0},
  ];
}

export const CHIYOGAMI_THEME = {
  id: 'chiyogami',
  nameKey: 'papers.themeChiyogami',
  premium: true,
  defaultColor: '#FFF8EA',
  textColor: '#2B2440',
  baseColor: '#C2303A',
  textureOpacities: {fiber: 0.25, fine: 0.9},
  getInsets: () => ({top: 36, right: 32, bottom: 34, left: 34}),
  createOutlinePath,
  Underlay,
  Surface,
  getOrnaments,
};
