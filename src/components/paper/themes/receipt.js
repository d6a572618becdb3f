import {
  ASTERISKS,
  BARCODE,
  BARCODE_WIDE,
} from '../../../../assets/papers/receipt';
import {getNeutralColor} from '../../../utils/paper_colors';
import {divideLength} from '../../../utils/sequences';
import {createRectPath, createToothPath} from '../../../utils/svg_paths';
import {Crease} from '../parts/crease';
import {GradientFill, HORIZONTAL, VERTICAL} from '../parts/gradient_fill';
import {Stroke} from '../parts/stroke';

const SIDE_INSET = 8;
const TOOTH_PITCH = 7;
const TOOTH_HEIGHT = 4;
const MIN_WIDE_BARCODE_PAPER_WIDTH = 220;
const END_SHADING_STOPS = [
  [0, '#404050', 0.1],
  [0.1, '#404050', 0],
  [0.85, '#404050', 0],
  [1, '#404050', 0.1],
];
const STRIPE_STOPS = [
  [0, '#F0628A', 0],
  [0.5, '#F0628A', 0.34],
  [1, '#F0628A', 0.04],
];

function createOutlinePath({width, height}) {
  const {count, pitch} = divideLength(width - 2 * SIDE_INSET, TOOTH_PITCH);
  return [
    `M${SIDE_INSET} ${TOOTH_HEIGHT}`,
    createToothPath(pitch, -TOOTH_HEIGHT).repeat(count),
    `V${height - TOOTH_HEIGHT}`,
    createToothPath(-pitch, TOOTH_HEIGHT).repeat(count),
    'Z',
  ].join('');
}

function Surface(paper) {
  const {width, height, paperColor, outlinePath} = paper;

  return (
    <>
      <GradientFill
        path={outlinePath}
        geometry={VERTICAL}
        stops={END_SHADING_STOPS}
      />
      <GradientFill
        path={createRectPath(width - 18, 0, 7, height)}
        geometry={HORIZONTAL}
        stops={STRIPE_STOPS}
      />
      <Crease
        paper={paper}
        y={0.42 * height}
        rotationDegrees={-3}
        opacity={0.7}
      />
      <Crease
        paper={paper}
        y={0.7 * height}
        rotationDegrees={2}
        opacity={0.5}
      />
      <Stroke
        path={`M20 23H${width - 20}M20 ${height - 35}H${width - 20}`}
        color={getNeutralColor(paperColor)}
        width={0.7}
        opacity={0.6}
        dashArray="2.6 2.6"
      />
    </>
  );
}

function getOrnaments({width, height, paperColor}) {
  const tintColor = getNeutralColor(paperColor);
  const barcode = width < MIN_WIDE_BARCODE_PAPER_WIDTH ? BARCODE : BARCODE_WIDE;
  return [
    {image: ASTERISKS, x: width / 2, y: 0, tintColor},
    {image: barcode, x: width / 2, y: height, tintColor},
  ];
}

export const RECEIPT_THEME = {
  id: 'receipt',
  nameKey: 'papers.themeReceipt',
  premium: false,
  defaultColor: '#FAFAF7',
  textColor: '#2A2A30',
  backgroundColor: '#39424F',
  textureOpacities: {fine: 0.5},
  getInsets: () => ({top: 28, right: 20, bottom: 39, left: 20}),
  createOutlinePath,
  Surface,
  getOrnaments,
};
