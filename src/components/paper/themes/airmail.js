import {Path} from 'react-native-svg';

import {LABEL, STAMP} from '../../../../assets/papers/airmail';
import {WHITE} from '../../../utils/paper_colors';
import {createRange} from '../../../utils/sequences';
import {
  createInsetRectPath,
  createPolygonPath,
  formatPoint,
} from '../../../utils/svg_paths';
import {ClipGroup} from '../parts/clip_group';
import {Crease} from '../parts/crease';
import {Vignette} from '../parts/vignette';

const OUTLINE_INSET = 1;
const BORDER_INSET = 8.5;
// Follows the rounded corners of a widget.
const FULL_BLEED_BORDER_RADIUS = 16.5;
const STRIPE_WIDTH = 11.5;
const STRIPE_PITCH = 19;
const RED_COLOR = '#D6382F';
const BLUE_COLOR = '#27509B';
const VIGNETTE_COLOR = '#7C8CA8';

function createEnvelopePath({width, height}, inset) {
  const flapX = 13 + 0.6 * inset;
  const flapY = 22 + 0.3 * inset;
  return createPolygonPath([
    [flapX, inset],
    [width - flapX, inset],
    [width - inset, flapY],
    [width - inset, height - inset],
    [inset, height - inset],
    [inset, flapY],
  ]);
}

function createOutlinePath(size) {
  return createEnvelopePath(size, OUTLINE_INSET);
}

function createStripesPath({width, height}, startX) {
  const stripePath = `h${STRIPE_WIDTH}l${formatPoint(-height, height)}h${-STRIPE_WIDTH}Z`;
  return createRange(startX, width + height, 2 * STRIPE_PITCH)
    .map(x => `M${x} 0${stripePath}`)
    .join('');
}

function Surface(paper) {
  const {height, hasOutline, outlinePath} = paper;
  const innerPath = hasOutline
    ? createEnvelopePath(paper, BORDER_INSET)
    : createInsetRectPath(
        paper,
        BORDER_INSET - OUTLINE_INSET,
        FULL_BLEED_BORDER_RADIUS,
      );
  const borderPath = outlinePath + innerPath;

  return (
    <>
      <Path d={borderPath} fill={WHITE} fillRule="evenodd" />
      <ClipGroup path={borderPath}>
        <Path d={createStripesPath(paper, 0)} fill={RED_COLOR} />
        <Path d={createStripesPath(paper, STRIPE_PITCH)} fill={BLUE_COLOR} />
      </ClipGroup>
      <Crease paper={paper} y={0.64 * height} opacity={0.7} />
      <Vignette path={outlinePath} color={VIGNETTE_COLOR} opacity={0.12} />
    </>
  );
}

function getOrnaments({width}) {
  return [
    {image: LABEL, x: 0, y: 0},
    {image: STAMP, x: width, y: 0},
  ];
}

export const AIRMAIL_THEME = {
  id: 'airmail',
  nameKey: 'papers.themeAirmail',
  premium: true,
  defaultColor: '#EDF4FA',
  textColor: '#1D3160',
  textureOpacities: {fine: 0.8, weave: 0.3},
  getInsets: () => ({top: 57, right: 17, bottom: 16, left: 18}),
  createOutlinePath,
  Surface,
  getOrnaments,
};
