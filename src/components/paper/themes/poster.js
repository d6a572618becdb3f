import {Path} from 'react-native-svg';

import {HEADER} from '../../../../assets/papers/poster';
import {
  createStaggeredGrid,
  createStripSegments,
} from '../../../utils/paper_geometry';
import {createRandom} from '../../../utils/seeded_random';
import {createSequence, divideLength} from '../../../utils/sequences';
import {
  createPolygonPath,
  createRectPath,
  createRoughPath,
  createRoundedRectPath,
} from '../../../utils/svg_paths';
import {createTextureTiles} from '../paper_textures';
import {ClipGroup} from '../parts/clip_group';
import {Crease} from '../parts/crease';
import {CONTACT_SHADOW_LAYERS, Shadow} from '../parts/shadow';
import {Vignette} from '../parts/vignette';

const BRICK_SEED = 31;
const BRICK_WIDTH = 29;
const BRICK_HEIGHT = 12.5;
const BRICK_INSET = 0.7;
const BRICK_COLORS = ['#934633', '#9E4F39', '#A95940', '#B46346', '#BF6C4C'];
// Of a brick's top left corner, when the sheet covers all of the brick.
const HIDDEN_BRICK_INSETS = {top: 12, right: 48, bottom: 54, left: 16};
const ROW_INSET = 4;
const SHEET_EDGE = {tearDepth: 3, seed: 32};
const UNDERLAY_EDGE = {tearDepth: 0, seed: 33};
const UNDERLAY_COLOR = '#FFFBF0';
const NAVY_COLOR = '#1F3A56';
const RED_COLOR = '#DB4A2B';
const VIGNETTE_COLOR = '#8A5A1E';
const PRINT_INSET = 21;
const HEADER_Y = 17;
const HEADER_TILE_WIDTH = 28;
const HEADER_TARGET_PITCH = 26.8;

function createOutlinePath({width, height}) {
  const {count, pitch} = divideLength(height, BRICK_HEIGHT);
  const leftEdge = createSequence(count, rowIndex => {
    const x = rowIndex % 2 === 0 ? ROW_INSET : 0;
    return [
      [x, rowIndex * pitch],
      [x, (rowIndex + 1) * pitch],
    ];
  }).flat();
  const rightEdge = leftEdge.map(([x, y]) => [width - x, y]).reverse();
  return createPolygonPath([...leftEdge, ...rightEdge]);
}

function Base({width, height}) {
  const getRandom = createRandom(BRICK_SEED);
  const columnPitch = divideLength(width, BRICK_WIDTH).pitch;
  const rowPitch = divideLength(height, BRICK_HEIGHT).pitch;
  const grid = {columnPitch, rowPitch, hiddenInsets: HIDDEN_BRICK_INSETS};
  const paths = BRICK_COLORS.map(() => '');
  for (const {x, y} of createStaggeredGrid({width, height}, grid)) {
    const colorIndex = Math.floor(getRandom(0, BRICK_COLORS.length));
    paths[colorIndex] += createRoundedRectPath(
      x + BRICK_INSET,
      y + BRICK_INSET,
      columnPitch - 2 * BRICK_INSET,
      rowPitch - 2 * BRICK_INSET,
      1,
    );
  }
  return BRICK_COLORS.map((color, index) => (
    <Path key={color} d={paths[index]} fill={color} />
  ));
}

function createSheetPath({width, height}, {tearDepth, seed}) {
  const vertices = [
    [15, 11, 0.5],
    [width - 14, 10, 0.5],
    [width - 15, height - 38 - tearDepth, 2.4],
    [width - 40 - 1.6 * tearDepth, height - 11, 0.6],
    [26 + tearDepth, height - 10, 1.8],
    [14, height - 20 - tearDepth, 0.5],
  ];
  return createRoughPath(vertices, seed);
}

function Surface(paper) {
  const {width, height, paperColor, outlinePath} = paper;
  const underlayPath = createSheetPath(paper, UNDERLAY_EDGE);
  const sheetPath = createSheetPath(paper, SHEET_EDGE);
  const createRulePath = (y, thickness) =>
    createRectPath(PRINT_INSET, y, width - 2 * PRINT_INSET, thickness);

  return (
    <>
      <Shadow path={underlayPath} layers={CONTACT_SHADOW_LAYERS} />
      <Path d={underlayPath} fill={UNDERLAY_COLOR} />
      <Path d={sheetPath} fill={paperColor} />
      <ClipGroup path={sheetPath}>
        <Path
          d={createRulePath(46, 1.4) + createRulePath(height - 22, 4.4)}
          fill={NAVY_COLOR}
        />
        <Path d={createRulePath(height - 25, 1.4)} fill={RED_COLOR} />
        <Crease
          paper={paper}
          y={0.72 * height}
          rotationDegrees={-14}
          opacity={0.7}
        />
        <Crease
          paper={paper}
          x={0.3 * width}
          rotationDegrees={84}
          opacity={0.5}
        />
        <Vignette path={outlinePath} color={VIGNETTE_COLOR} opacity={0.26} />
      </ClipGroup>
    </>
  );
}

// The header holds whole tiles, stretched to fill the width.
function getOrnaments({width}) {
  const {count, pitch} = divideLength(
    width - 2 * PRINT_INSET,
    HEADER_TARGET_PITCH,
  );
  const scaleX = pitch / HEADER_TILE_WIDTH;
  const segments = createStripSegments(count * HEADER_TILE_WIDTH, HEADER.width);
  return segments.map(({offset, length}) => ({
    image: HEADER,
    x: PRINT_INSET + offset * scaleX,
    y: HEADER_Y,
    cropWidth: length,
    scaleX,
  }));
}

export const POSTER_THEME = {
  id: 'poster',
  nameKey: 'papers.themePoster',
  premium: true,
  defaultColor: '#F4E4C1',
  textColor: '#22252E',
  textAlign: 'center',
  baseColor: '#D3C2AC',
  backgroundColor: '#CDBBA7',
  textureOpacities: {pulp: 1},
  getInsets: () => ({top: 53, right: 26, bottom: 28, left: 27}),
  getBaseImages: paper => createTextureTiles({fleck: 1}, paper),
  createOutlinePath,
  Base,
  Surface,
  getOrnaments,
};
