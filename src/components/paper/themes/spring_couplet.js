import {Path} from 'react-native-svg';

import {
  CLOUDS,
  CORNER,
  MEDALLION,
} from '../../../../assets/papers/spring_couplet';
import {getOrnamentColor, isDarkColor} from '../../../utils/paper_colors';
import {
  createRandomPoints,
  isWithinInsets,
} from '../../../utils/paper_geometry';
import {createRandom} from '../../../utils/seeded_random';
import {createSequence, divideLength} from '../../../utils/sequences';
import {
  createCirclePath,
  createPolygonPath,
  createToothPath,
  repeatPath,
} from '../../../utils/svg_paths';
import {Stroke} from '../parts/stroke';
import {Vignette} from '../parts/vignette';

const SIDE_INSET = 3;
const TOP_INSET = 8;
const TOOTH_PITCH = 24;
const TOOTH_HEIGHT = 11;
const HOLE_BOTTOM_INSET = 13.5;
// A four-pointed star, relative to its centre.
const HOLE_PATH =
  'm0 -4.5q0.8 3.7 4.5 4.5q-3.7 0.8 -4.5 4.5q-0.8 -3.7 -4.5 -4.5q3.7 -0.8 4.5 -4.5Z';
const RING_RADIUS = 5.8;
const FLECK_SEED = 61;
const AREA_PER_FLECK = 130;
const TEXT_FLECK_INSETS = {top: 50, right: 20, bottom: 38, left: 20};
const FLECK_OPACITIES = {text: 0.2, dim: 0.45, bright: 0.8};
const CORNER_BOTTOM_INSET = 10;
const VIGNETTE_COLOR = '#4A0508';

function getTeeth(width) {
  return divideLength(width - 2 * SIDE_INSET, TOOTH_PITCH);
}

function getHoleCenters({width, height}) {
  const {count, pitch} = getTeeth(width);
  return createSequence(count, index => ({
    x: SIDE_INSET + (index + 0.5) * pitch,
    y: height - HOLE_BOTTOM_INSET,
  }));
}

function createOutlinePath(size) {
  const {count, pitch} = getTeeth(size.width);
  return [
    `M${SIDE_INSET} ${TOP_INSET}H${size.width - SIDE_INSET}`,
    `V${size.height - TOOTH_HEIGHT}`,
    `${createToothPath(-pitch, TOOTH_HEIGHT).repeat(count)}Z`,
    repeatPath(HOLE_PATH, getHoleCenters(size)),
  ].join('');
}

function createFleckPaths(size) {
  const getRandom = createRandom(FLECK_SEED);
  const paths = {text: '', dim: '', bright: ''};
  const points = createRandomPoints(size, AREA_PER_FLECK, getRandom);
  points.forEach(({x, y}, index) => {
    const marginTone = index % 2 === 0 ? 'dim' : 'bright';
    const isBehindText = isWithinInsets({x, y}, size, TEXT_FLECK_INSETS);
    paths[isBehindText ? 'text' : marginTone] += createPolygonPath([
      [x, y],
      [x + getRandom(0.5, 1.3), y - getRandom(0, 0.5)],
      [x + getRandom(0.7, 1.5), y + getRandom(0.4, 1.2)],
      [x, y + getRandom(0.7, 1.5)],
    ]);
  });
  return paths;
}

function createBorderPath({width, height}) {
  return [
    `M26 15H${width - 26}M26 ${height - 25}H${width - 26}`,
    `M10 31V${height - 41}M${width - 10} 31V${height - 41}`,
  ].join('');
}

function Surface(paper) {
  const color = getOrnamentColor(paper.paperColor);
  const vignetteOpacity = isDarkColor(paper.paperColor) ? 0.4 : 0.14;
  const ringPaths = getHoleCenters(paper).map(({x, y}) =>
    createCirclePath(x, y, RING_RADIUS),
  );

  return (
    <>
      <Vignette
        path={paper.outlinePath}
        color={VIGNETTE_COLOR}
        opacity={vignetteOpacity}
      />
      {Object.entries(createFleckPaths(paper)).map(([tone, path]) => (
        <Path
          key={tone}
          d={path}
          fill={color}
          fillOpacity={FLECK_OPACITIES[tone]}
        />
      ))}
      <Stroke path={createBorderPath(paper)} color={color} width={1.3} />
      <Stroke path={ringPaths.join('')} color={color} width={0.8} />
    </>
  );
}

function getOrnaments({width, height, paperColor}) {
  const tintColor = getOrnamentColor(paperColor);
  const bottom = height - CORNER_BOTTOM_INSET;
  return [
    {image: CORNER, x: 0, y: 0, tintColor},
    {image: CORNER, x: width, y: 0, scaleX: -1, tintColor},
    {image: CORNER, x: 0, y: bottom, scaleY: -1, tintColor},
    {image: CORNER, x: width, y: bottom, scaleX: -1, scaleY: -1, tintColor},
    {image: CLOUDS, x: width / 2, y: 0, tintColor},
    {image: MEDALLION, x: width / 2, y: 0},
  ];
}

export const SPRING_COUPLET_THEME = {
  id: 'spring_couplet',
  nameKey: 'papers.themeSpringCouplet',
  premium: true,
  defaultColor: '#B01E1E',
  textColor: '#FFF0C4',
  textAlign: 'center',
  backgroundColor: '#4A0F12',
  textureOpacities: {pulp: 0.68},
  getInsets: () => ({top: 54, right: 22, bottom: 40, left: 22}),
  createOutlinePath,
  Surface,
  getOrnaments,
};
