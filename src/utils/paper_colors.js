import {colord, extend} from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

extend([a11yPlugin]);

export const WHITE = '#FFFFFF';
export const BLACK = '#000000';
export const GOLD = '#F0CB72';

const CINNABAR_COLOR = '#BF2318';
const DARK_NEUTRAL_COLOR = '#22201E';
const LIGHT_NEUTRAL_COLOR = '#FFFBF2';
const MAX_DARK_LUMINANCE = 0.2;
const MIN_THEME_TEXT_CONTRAST = 7;
const CHECKED_TEXT_FADE = {
  mixRatios: [0.3, 0.25, 0.2, 0.15, 0.1, 0.05],
  minContrast: 5.6,
};
const PLACEHOLDER_FADE = {
  mixRatios: [0.4, 0.35, 0.3, 0.25, 0.2, 0.15],
  minContrast: 4.5,
};

export function getContrastRatio(firstColor, secondColor) {
  return colord(firstColor).contrast(secondColor);
}

/** Interpolates sRGB channels; `ratio` 0 gives `fromColor`, 1 `toColor`. */
export function mixColors(fromColor, toColor, ratio) {
  const from = colord(fromColor).toRgb();
  const to = colord(toColor).toRgb();
  return colord({
    r: from.r + (to.r - from.r) * ratio,
    g: from.g + (to.g - from.g) * ratio,
    b: from.b + (to.b - from.b) * ratio,
  }).toHex();
}

export function setColorOpacity(color, opacity) {
  return colord(color).alpha(opacity).toRgbString();
}

export function isDarkColor(color) {
  return colord(color).luminance() < MAX_DARK_LUMINANCE;
}

/** Returns near-black or near-white, whichever contrasts more. */
export function getNeutralColor(paperColor) {
  const darkContrast = getContrastRatio(DARK_NEUTRAL_COLOR, paperColor);
  const lightContrast = getContrastRatio(LIGHT_NEUTRAL_COLOR, paperColor);
  return darkContrast >= lightContrast
    ? DARK_NEUTRAL_COLOR
    : LIGHT_NEUTRAL_COLOR;
}

/** Returns gold for dark paper and cinnabar red for light paper. */
export function getOrnamentColor(paperColor) {
  return isDarkColor(paperColor) ? GOLD : CINNABAR_COLOR;
}

export function getTextColor(theme, paperColor) {
  const isReadable =
    colord(paperColor).isEqual(theme.defaultColor) ||
    getContrastRatio(theme.textColor, paperColor) >= MIN_THEME_TEXT_CONTRAST;
  return isReadable ? theme.textColor : getNeutralColor(paperColor);
}

/** Mixes `textColor` towards `paperColor` as far as `minContrast` allows. */
function fadeTextColor(textColor, paperColor, {mixRatios, minContrast}) {
  for (const ratio of mixRatios) {
    const color = mixColors(textColor, paperColor, ratio);
    if (getContrastRatio(color, paperColor) >= minContrast) {
      return color;
    }
  }
  return textColor;
}

export function getCheckedTextColor(textColor, paperColor) {
  return fadeTextColor(textColor, paperColor, CHECKED_TEXT_FADE);
}

export function getPlaceholderColor(textColor, paperColor) {
  return fadeTextColor(textColor, paperColor, PLACEHOLDER_FADE);
}
