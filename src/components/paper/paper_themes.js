import {CLASSIC_THEME} from './themes/classic';

const THEME_DEFAULTS = {
  seasonal: false,
  textAlign: 'left',
  defaultPattern: 'plain',
  patternOutsets: {left: 4, right: 3},
  getBaseImages: () => [],
  getOrnaments: () => [],
};

export const PAPER_THEMES = [CLASSIC_THEME].map(theme => ({
  ...THEME_DEFAULTS,
  ...theme,
}));

/** An unknown `themeId`, as a newer release can sync, gives the classic theme. */
export function getPaperTheme(themeId) {
  return PAPER_THEMES.find(theme => theme.id === themeId) ?? PAPER_THEMES[0];
}
