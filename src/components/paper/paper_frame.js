import {StyleSheet} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {createRectPath} from '../../utils/svg_paths';
import {createTextureTiles} from './paper_textures';
import {ClipGroup} from './parts/clip_group';
import {FrameImage} from './parts/frame_image';
import {FrameImageProbes} from './parts/frame_image_probes';
import {
  OUTLINE_SHADOW_LAYERS,
  Shadow,
  THUMBNAIL_SHADOW_LAYERS,
} from './parts/shadow';

// Android clips an Svg to its bounds, so they include a margin for the shadow.
const SHADOW_MARGIN_UNITS = 12;
// Below this scale, the full shadow's layers are less than half a point apart.
const MIN_FULL_SHADOW_SCALE = 0.5;

// react-native-svg truncates `width` and `height` to whole points.
function getViewportProps(paper, scale) {
  const margin = paper.hasOutline ? Math.ceil(SHADOW_MARGIN_UNITS * scale) : 0;
  const width = Math.ceil(paper.width * scale) + 2 * margin;
  const height = Math.ceil(paper.height * scale) + 2 * margin;
  const viewBox = [-margin, -margin, width, height].map(
    points => points / scale,
  );
  return {
    width,
    height,
    viewBox: viewBox.join(' '),
    style: [styles.frame, {left: -margin, top: -margin}],
  };
}

function renderImage(image, index) {
  return <FrameImage key={`${index}:${image.source}`} {...image} />;
}

/** Draws the vector layers and the textures of `theme`, in units. */
export function PaperFrame({theme, paper, scale}) {
  const {Underlay, Base, Surface, Overlay} = theme;
  const {width, height, paperColor, hasOutline} = paper;
  const outlinePath = hasOutline
    ? theme.createOutlinePath(paper)
    : createRectPath(0, 0, width, height);
  const baseImages = theme.getBaseImages(paper);
  const textureTiles = createTextureTiles(theme.textureOpacities, paper);
  const shadowLayers =
    scale < MIN_FULL_SHADOW_SCALE
      ? THUMBNAIL_SHADOW_LAYERS
      : OUTLINE_SHADOW_LAYERS;

  return (
    <>
      <Svg {...getViewportProps(paper, scale)}>
        {hasOutline && Underlay && <Underlay {...paper} />}
        {hasOutline && <Shadow path={outlinePath} layers={shadowLayers} />}
        <Path
          d={outlinePath}
          fill={theme.baseColor ?? paperColor}
          fillRule="evenodd"
        />
        <ClipGroup path={outlinePath}>
          {Base && <Base {...paper} />}
          {baseImages.map(renderImage)}
          <Surface {...paper} outlinePath={outlinePath} />
          {textureTiles.map(renderImage)}
        </ClipGroup>
        {Overlay && <Overlay {...paper} />}
      </Svg>
      <FrameImageProbes images={[...baseImages, ...textureTiles]} />
    </>
  );
}

const styles = StyleSheet.create({
  frame: {position: 'absolute'},
});
