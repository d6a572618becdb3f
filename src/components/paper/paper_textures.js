import fiber from '../../../assets/papers/textures/fiber.png';
import fine from '../../../assets/papers/textures/fine.png';
import fleck from '../../../assets/papers/textures/fleck.png';
import mottle from '../../../assets/papers/textures/mottle.png';
import pulp from '../../../assets/papers/textures/pulp.png';
import weave from '../../../assets/papers/textures/weave.png';
import {createSequence} from '../../utils/sequences';

const TEXTURE_SOURCES = {fiber, fine, fleck, mottle, pulp, weave};
const HIGHLIGHT_TEXTURE_NAMES = ['fiber', 'fleck'];

const TILE_SIZE_UNITS = 272;
// Each tile is an SVG element, so a large paper gets larger tiles, not more.
const MAX_TILE_COUNT = 4;
const TILE_GROWTH_FACTOR = 1.05;

function getTileGrid(paper, tileSize = TILE_SIZE_UNITS) {
  const columnCount = Math.ceil(paper.width / tileSize);
  const tileCount = columnCount * Math.ceil(paper.height / tileSize);
  if (tileCount > MAX_TILE_COUNT) {
    return getTileGrid(paper, tileSize * TILE_GROWTH_FACTOR);
  }
  return {tileSize, tileCount, columnCount};
}

/** Returns the images that cover `paper`; `opacities` is keyed by texture name. */
export function createTextureTiles(opacities, paper) {
  const {tileSize, tileCount, columnCount} = getTileGrid(paper);
  return Object.entries(opacities).flatMap(([name, opacity]) => {
    const isHighlight = HIGHLIGHT_TEXTURE_NAMES.includes(name);
    return createSequence(tileCount, index => ({
      source: TEXTURE_SOURCES[name],
      x: (index % columnCount) * tileSize,
      y: Math.floor(index / columnCount) * tileSize,
      width: tileSize,
      height: tileSize,
      opacity: isHighlight ? opacity * paper.highlightOpacity : opacity,
    }));
  });
}
