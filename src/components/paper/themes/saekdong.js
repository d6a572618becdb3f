import {
  STRIPES_BOTTOM,
  STRIPES_TOP,
  TASSEL,
} from '../../../../assets/papers/saekdong';
import {WHITE} from '../../../utils/paper_colors';
import {createRange, divideLength} from '../../../utils/sequences';
import {createRectPath} from '../../../utils/svg_paths';
import {DIAGONAL, GradientFill} from '../parts/gradient_fill';
import {Stroke} from '../parts/stroke';

const SCALLOP_PITCH = 13.4;
const SCALLOP_DEPTH = 6;
const STRIPE_WIDTH = 13;
const TOP_RIBBON_Y = 30;
const BOTTOM_RIBBON_INSET = 20;
const RIBBON_COLOR = '#7D1D3F';
const STITCHING_COLOR = '#F3D488';
const SHEEN_COLOR = '#B08A5A';

function getScallops(width) {
  return divideLength(width - 2, SCALLOP_PITCH);
}

function createOutlinePath({width, height}) {
  const {count, pitch} = getScallops(width);
  return [
    `M1 12q0 -11 11 -11H${width - 12}q11 0 11 11`,
    `V${height - 1 - SCALLOP_DEPTH}`,
    `a${pitch / 2} ${SCALLOP_DEPTH} 0 0 1 ${-pitch} 0`.repeat(count),
    'Z',
  ].join('');
}

// Stretches `strip` so that each stripe ends in one scallop.
function createStripeImages(strip, y, paperWidth) {
  const {pitch} = getScallops(paperWidth);
  const width = (strip.width * pitch) / STRIPE_WIDTH;
  return createRange(1 - pitch, paperWidth, width).map(x => ({
    ...strip,
    x,
    y,
    width,
  }));
}

function getBaseImages({width, height}) {
  return [
    ...createStripeImages(STRIPES_TOP, 0, width),
    ...createStripeImages(
      STRIPES_BOTTOM,
      height - STRIPES_BOTTOM.height,
      width,
    ),
  ];
}

function Surface({width, height, highlightOpacity}) {
  const bottomRibbonY = height - BOTTOM_RIBBON_INSET;
  const ribbonsPath = `M0 ${TOP_RIBBON_Y}H${width}M0 ${bottomRibbonY}H${width}`;

  return (
    <>
      <GradientFill
        path={createRectPath(
          0,
          TOP_RIBBON_Y,
          width,
          bottomRibbonY - TOP_RIBBON_Y,
        )}
        geometry={DIAGONAL}
        stops={[
          [0, SHEEN_COLOR, 0.1],
          [0.45, WHITE, 0.2 * highlightOpacity],
          [1, SHEEN_COLOR, 0.12],
        ]}
      />
      <Stroke path={ribbonsPath} color={RIBBON_COLOR} width={4} />
      <Stroke
        path={ribbonsPath}
        color={STITCHING_COLOR}
        width={0.7}
        dashArray="2 2.5"
      />
    </>
  );
}

function getOrnaments({width}) {
  return [{image: TASSEL, x: width, y: 0}];
}

export const SAEKDONG_THEME = {
  id: 'saekdong',
  nameKey: 'papers.themeSaekdong',
  premium: true,
  defaultColor: '#FFF8EC',
  textColor: '#33254A',
  textureOpacities: {weave: 0.6},
  getInsets: () => ({top: 41, right: 34, bottom: 27, left: 17}),
  createOutlinePath,
  getBaseImages,
  Surface,
  getOrnaments,
};
