import {G, Path} from 'react-native-svg';

import {mixColors, WHITE} from '../../../utils/paper_colors';
import {createRectPath} from '../../../utils/svg_paths';
import {GradientFill, VERTICAL} from '../parts/gradient_fill';
import {Shadow} from '../parts/shadow';

const SHADE_COLOR = '#8A5200';
const GLUE_BAND_HEIGHT = 19;
const GLUE_EDGE_HEIGHT = 3;
// Relative to the bottom right corner.
const CURL_PATH = 'M-1 -27Q-8 -20 -22 -23Q-21 -9 -30 -2.5Q-9 -11 -1 -27Z';
const CORNER_PATH = 'M0 -28Q-9 -12 -34 0H0Z';
const CURL_GRADIENT = {x1: 0.2, y1: 0.1, x2: 0.7, y2: 0.7};

function getShadeColor(paperColor) {
  return mixColors(paperColor, SHADE_COLOR, 0.5);
}

function createOutlinePath({width, height}) {
  return [
    `M2 2H${width - 2}`,
    `Q${width - 2.6} ${0.55 * height} ${width - 1} ${height - 27}`,
    `Q${width - 9} ${height - 12} ${width - 30} ${height - 2.5}`,
    `Q${0.4 * width} ${height - 3.5} 3.5 ${height - 1.5}`,
    `Q1.6 ${0.6 * height} 2 2Z`,
  ].join('');
}

function Surface({width, height, paperColor, highlightOpacity, hasOutline}) {
  const shadeColor = getShadeColor(paperColor);
  const glueEdgeOffset = (GLUE_BAND_HEIGHT + GLUE_EDGE_HEIGHT) / height;

  return (
    <>
      <GradientFill
        path={createRectPath(0, 0, width, height)}
        geometry={VERTICAL}
        stops={[
          [0, shadeColor, 0.2],
          [GLUE_BAND_HEIGHT / height, shadeColor, 0.13],
          [glueEdgeOffset, WHITE, 0.2 * highlightOpacity],
          [0.6, WHITE, 0.04],
          [1, shadeColor, 0.16],
        ]}
      />
      <G transform={`translate(${width} ${height})`}>
        {!hasOutline && (
          <Path d={CORNER_PATH} fill={shadeColor} fillOpacity={0.55} />
        )}
        <Shadow path={CURL_PATH} scale={0.6} />
      </G>
    </>
  );
}

function Overlay({width, height, paperColor}) {
  return (
    <GradientFill
      path={CURL_PATH}
      transform={`translate(${width} ${height})`}
      geometry={CURL_GRADIENT}
      stops={[
        [0, mixColors(paperColor, WHITE, 0.75)],
        [0.6, mixColors(paperColor, WHITE, 0.35)],
        [1, mixColors(paperColor, getShadeColor(paperColor), 0.45)],
      ]}
    />
  );
}

export const CLASSIC_THEME = {
  id: 'classic',
  nameKey: 'papers.themeClassic',
  premium: false,
  defaultColor: '#FFE678',
  textColor: '#3A2F12',
  patternOutsets: {left: 14.5, right: 13.5},
  textureOpacities: {fine: 0.7},
  getInsets: () => ({top: 22, right: 16, bottom: 22, left: 17}),
  createOutlinePath,
  Surface,
  Overlay,
};
