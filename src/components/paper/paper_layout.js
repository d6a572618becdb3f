import {getPaperTheme} from './paper_themes';

// Themes are drawn in units; a paper's scale is its points per unit.
const MAX_PAPER_SCALE = 1.35;
const SHORT_SIDE_UNITS = 176;
// Bounds the size in units of a collapsed view, whose scale would approach 0.
const MIN_SIDE_POINTS = 16;
const BACKGROUND_MARGIN_POINTS = 7;

/**
 * Returns the `scale` of a `width` × `height` point paper, its `size` and text
 * `insets` in units, and the `margin` in points that shows a background colour.
 */
export function getPaperLayout({themeId, width, height, isFullBleed = false}) {
  const theme = getPaperTheme(themeId);
  const hasBackground = isFullBleed && theme.backgroundColor !== undefined;
  const margin = hasBackground ? BACKGROUND_MARGIN_POINTS : 0;
  const paperWidth = Math.max(MIN_SIDE_POINTS, width - 2 * margin);
  const paperHeight = Math.max(MIN_SIDE_POINTS, height - 2 * margin);
  const shortSide = Math.min(paperWidth, paperHeight);
  const scale = Math.min(MAX_PAPER_SCALE, shortSide / SHORT_SIDE_UNITS);
  const size = {width: paperWidth / scale, height: paperHeight / scale};
  return {
    scale,
    size,
    margin,
    insets: theme.getInsets(size),
    hasOutline: !isFullBleed || hasBackground,
  };
}

/** Returns the distances, in whole points, from each edge to the text. */
export function getPaperInsets(options) {
  const {insets, margin, scale} = getPaperLayout(options);
  return {
    top: Math.round(margin + insets.top * scale),
    right: Math.floor(margin + insets.right * scale),
    bottom: Math.floor(margin + insets.bottom * scale),
    left: Math.round(margin + insets.left * scale),
  };
}
