import {Path} from 'react-native-svg';

import {ORCHID, SEAL} from '../../../../assets/papers/hanji';
import {mixColors, WHITE} from '../../../utils/paper_colors';
import {createRandom} from '../../../utils/seeded_random';
import {createSequence} from '../../../utils/sequences';
import {createRoughPath, formatPoint} from '../../../utils/svg_paths';
import {Stroke} from '../parts/stroke';
import {Vignette} from '../parts/vignette';

const OUTLINE_EDGE = {inset: 4, amplitude: 1.7, seed: 21};
const UNDERLAY_EDGE = {inset: 2, amplitude: 2.2, seed: 22};
const EDGE_STEP_LENGTH = 1.8;
const FRINGE_SEED = 23;
const FIBERS_PER_UNIT = 0.3;
const VIGNETTE_COLOR = '#A98546';

function getCorners({width, height}, inset) {
  return [
    [inset, inset],
    [width - inset, inset],
    [width - inset, height - inset],
    [inset, height - inset],
  ];
}

function createDeckledPath(size, {inset, amplitude, seed}) {
  const vertices = getCorners(size, inset).map(([x, y]) => [x, y, amplitude]);
  return createRoughPath(vertices, seed, EDGE_STEP_LENGTH);
}

function createFiberPaths([startX, startY], [endX, endY], getRandom) {
  const deltaX = endX - startX;
  const deltaY = endY - startY;
  const fiberCount = Math.round(Math.hypot(deltaX, deltaY) * FIBERS_PER_UNIT);
  const outwardAngle = Math.atan2(deltaY, deltaX) - Math.PI / 2;
  return createSequence(fiberCount, () => {
    const ratio = getRandom(0, 1);
    const angle = outwardAngle + getRandom(-Math.PI / 4, Math.PI / 4);
    const length = getRandom(2, 5);
    const start = formatPoint(startX + deltaX * ratio, startY + deltaY * ratio);
    return `M${start}l${formatPoint(length * Math.cos(angle), length * Math.sin(angle))}`;
  });
}

function createFringePath(size) {
  const getRandom = createRandom(FRINGE_SEED);
  const corners = getCorners(size, OUTLINE_EDGE.inset);
  return corners
    .flatMap((corner, index) =>
      createFiberPaths(
        corner,
        corners[(index + 1) % corners.length],
        getRandom,
      ),
    )
    .join('');
}

function createOutlinePath(size) {
  return createDeckledPath(size, OUTLINE_EDGE);
}

function Underlay(paper) {
  return (
    <Path
      d={createDeckledPath(paper, UNDERLAY_EDGE)}
      fill={paper.paperColor}
      fillOpacity={0.6}
    />
  );
}

function Surface({outlinePath, hasOutline}) {
  return (
    <>
      <Vignette path={outlinePath} color={VIGNETTE_COLOR} opacity={0.16} />
      {hasOutline && (
        <Stroke path={outlinePath} color={WHITE} width={4} opacity={0.42} />
      )}
    </>
  );
}

function Overlay(paper) {
  if (!paper.hasOutline) {
    return null;
  }
  return (
    <Stroke
      path={createFringePath(paper)}
      color={mixColors(paper.paperColor, WHITE, 0.35)}
      width={0.35}
      opacity={0.85}
    />
  );
}

function getOrnaments({width, height}) {
  return [
    {image: ORCHID, x: width, y: height},
    {image: SEAL, x: 0, y: height},
  ];
}

export const HANJI_THEME = {
  id: 'hanji',
  nameKey: 'papers.themeHanji',
  premium: true,
  defaultColor: '#F3EAD6',
  textColor: '#26211C',
  textureOpacities: {pulp: 0.8, fiber: 1},
  getInsets: () => ({top: 20, right: 42, bottom: 34, left: 19}),
  createOutlinePath,
  Underlay,
  Surface,
  Overlay,
  getOrnaments,
};
