import {
  BRANCH,
  PETAL_LEFT,
  PETAL_RIGHT,
  PETALS_BOTTOM,
} from '../../../../assets/papers/cherry_blossom';
import {WHITE} from '../../../utils/paper_colors';
import {GradientFill} from '../parts/gradient_fill';
import {Stroke} from '../parts/stroke';

const OUTLINE_INSET = 2;
const BORDER_INSET = 7;
const BORDER_COLOR = '#DE8CA5';
const CORNER_SIZE = 19;
const PETAL_ARC = 'a11 11 0 0 1';
const BLUSH_GEOMETRY = {cx: 0.9, cy: 0, r: 1};
// Keeps the branch inside a widget, with its stem at the edge.
const FULL_BLEED_BRANCH_OFFSET = {x: 2, y: 4};

function createPetalRectPath({width, height}, inset) {
  const cornerEnd = inset + CORNER_SIZE;
  return [
    `M${cornerEnd} ${inset}`,
    `H${width - cornerEnd}${PETAL_ARC} 11 8${PETAL_ARC} 8 11`,
    `V${height - cornerEnd}${PETAL_ARC} -8 11${PETAL_ARC} -11 8`,
    `H${cornerEnd}${PETAL_ARC} -11 -8${PETAL_ARC} -8 -11`,
    `V${cornerEnd}${PETAL_ARC} 8 -11${PETAL_ARC} 11 -8Z`,
  ].join('');
}

function createOutlinePath(size) {
  return createPetalRectPath(size, OUTLINE_INSET);
}

function Surface(paper) {
  const {outlinePath, hasOutline, highlightOpacity} = paper;

  return (
    <>
      <GradientFill
        path={outlinePath}
        geometry={BLUSH_GEOMETRY}
        stops={[
          [0, '#F49AB5', 0.5 * highlightOpacity],
          [0.55, WHITE, 0.2 * highlightOpacity],
          [1, '#F7B3C6', 0.25 * highlightOpacity],
        ]}
      />
      {hasOutline && (
        <Stroke
          path={createPetalRectPath(paper, BORDER_INSET)}
          color={BORDER_COLOR}
          width={0.6}
          opacity={0.7}
        />
      )}
    </>
  );
}

function getOrnaments({width, height, hasOutline}) {
  const branchOffset = hasOutline ? {x: 0, y: 0} : FULL_BLEED_BRANCH_OFFSET;
  return [
    {image: PETAL_LEFT, x: 0, y: 0},
    {image: PETAL_RIGHT, x: width, y: 0.56 * height},
    {image: PETALS_BOTTOM, x: width, y: height},
    {image: BRANCH, x: width + branchOffset.x, y: branchOffset.y},
  ];
}

export const CHERRY_BLOSSOM_THEME = {
  id: 'cherry_blossom',
  nameKey: 'papers.themeCherryBlossom',
  premium: true,
  seasonal: true,
  defaultColor: '#FDE9EE',
  textColor: '#46152C',
  textureOpacities: {fiber: 0.35, fine: 0.5},
  getInsets: () => ({top: 47, right: 22, bottom: 22, left: 18}),
  createOutlinePath,
  Surface,
  getOrnaments,
};
