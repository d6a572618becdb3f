import {EYELET, SPRIG} from '../../../../assets/papers/kraft';
import {createCirclePath} from '../../../utils/svg_paths';
import {Stroke} from '../parts/stroke';
import {Vignette} from '../parts/vignette';

const HOLE_Y = 19;
const HOLE_RADIUS = 4;
const STITCHING_COLOR = '#FFF6E2';
const VIGNETTE_COLOR = '#6B3F14';

function createOutlinePath({width, height}) {
  return [
    `M30 2H${width - 30}L${width - 2} 28`,
    `V${height - 7}q0 5 -5 5H7q-5 0 -5 -5V28Z`,
    createCirclePath(width / 2, HOLE_Y, HOLE_RADIUS),
  ].join('');
}

function Surface({width, height, outlinePath}) {
  return (
    <>
      <Vignette path={outlinePath} color={VIGNETTE_COLOR} opacity={0.2} />
      <Stroke
        path={`M33 9H${width - 33}L${width - 9} 31V${height - 9}H9V31Z`}
        color={STITCHING_COLOR}
        width={1}
        opacity={0.85}
        dashArray="3.6 3.2"
      />
    </>
  );
}

function getOrnaments({width, height}) {
  return [
    {image: SPRIG, x: width, y: height},
    {image: EYELET, x: width / 2, y: 0},
  ];
}

export const KRAFT_THEME = {
  id: 'kraft',
  nameKey: 'papers.themeKraft',
  premium: false,
  defaultColor: '#D2AC7C',
  textColor: '#2E1C0C',
  textureOpacities: {fleck: 0.9, pulp: 1},
  getInsets: () => ({top: 38, right: 28, bottom: 18, left: 19}),
  createOutlinePath,
  Surface,
  getOrnaments,
};
