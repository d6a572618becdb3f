import {createRandom} from '../../../utils/seeded_random';
import {createSequence, divideLength} from '../../../utils/sequences';
import {createRectPath, formatPoint} from '../../../utils/svg_paths';
import {GradientFill, HORIZONTAL} from '../parts/gradient_fill';
import {Stroke} from '../parts/stroke';

const SEED = 11;
const SLOT_PITCH = 14;
const SLOT_MARGIN = 4;
const SLOT_END_X = 8.5;
const HOLE_RADIUS = 3.3;
const BINDING_WIDTH = 30;
const BINDING_STOPS = [
  [0, '#7A6A48', 0.1],
  [1, '#7A6A48', 0],
];
const MARGIN_LINE_COLOR = '#E5666B';

// Continues up the torn left edge, through the slot and hole centred on `y`.
function createSlotPath(y, getRandom) {
  const halfHeight = getRandom(0.8, 2);
  return [
    `L${formatPoint(getRandom(1, 5), y + 5)}`,
    `L${formatPoint(getRandom(1, 5), y + halfHeight + getRandom(0, 1.6))}`,
    `L${formatPoint(SLOT_END_X, y + halfHeight)}`,
    `A${HOLE_RADIUS} ${HOLE_RADIUS} 0 1 0 ${formatPoint(SLOT_END_X, y - halfHeight)}`,
    `L${formatPoint(getRandom(1, 5), y - halfHeight - getRandom(0, 1.6))}`,
  ].join('');
}

function createOutlinePath({width, height}) {
  const getRandom = createRandom(SEED);
  const {count, pitch} = divideLength(height - 2 * SLOT_MARGIN, SLOT_PITCH);
  const slotPaths = createSequence(count, index =>
    createSlotPath(height - SLOT_MARGIN - (index + 0.5) * pitch, getRandom),
  );
  return [
    `M4 1H${width - 11}q10 0 10 10`,
    `V${height - 11}q0 10 -10 10H4`,
    `${slotPaths.join('')}Z`,
  ].join('');
}

function Surface({height}) {
  return (
    <>
      <GradientFill
        path={createRectPath(0, 0, BINDING_WIDTH, height)}
        geometry={HORIZONTAL}
        stops={BINDING_STOPS}
      />
      <Stroke
        path={`M27 0V${height}M29.2 0V${height}`}
        color={MARGIN_LINE_COLOR}
        width={0.6}
        opacity={0.8}
      />
    </>
  );
}

export const NOTEBOOK_THEME = {
  id: 'notebook',
  nameKey: 'papers.themeNotebook',
  premium: false,
  defaultColor: '#FEFCF6',
  textColor: '#22366B',
  // PaperPattern draws the rules, because they scroll with the text.
  defaultPattern: 'lined',
  patternOutsets: {left: 21, right: 11},
  ruleColor: '#6FA3D6',
  hasMarginLines: true,
  textureOpacities: {fine: 0.6, mottle: 0.2},
  getInsets: () => ({top: 20, right: 12, bottom: 14, left: 36}),
  createOutlinePath,
  Surface,
};
