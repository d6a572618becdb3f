import {AIRMAIL_THEME} from './themes/airmail';
import {BLUEPRINT_THEME} from './themes/blueprint';
import {CHERRY_BLOSSOM_THEME} from './themes/cherry_blossom';
import {CHIYOGAMI_THEME} from './themes/chiyogami';
import {CHRISTMAS_THEME} from './themes/christmas';
import {CLASSIC_THEME} from './themes/classic';
import {HANJI_THEME} from './themes/hanji';
import {KRAFT_THEME} from './themes/kraft';
import {NEWSPAPER_THEME} from './themes/newspaper';
import {NOTEBOOK_THEME} from './themes/notebook';
import {POSTER_THEME} from './themes/poster';
import {RECEIPT_THEME} from './themes/receipt';
import {SAEKDONG_THEME} from './themes/saekdong';
import {SCROLL_THEME} from './themes/scroll';
import {SPRING_COUPLET_THEME} from './themes/spring_couplet';
import {TALISMAN_THEME} from './themes/talisman';

const THEME_DEFAULTS = {
  seasonal: false,
  textAlign: 'left',
  defaultPattern: 'plain',
  patternOutsets: {left: 5, right: 3},
  getBaseImages: () => [],
  getOrnaments: () => [],
};

export const PAPER_THEMES = [
  CLASSIC_THEME,
  NOTEBOOK_THEME,
  RECEIPT_THEME,
  KRAFT_THEME,
  HANJI_THEME,
  SCROLL_THEME,
  POSTER_THEME,
  TALISMAN_THEME,
  SAEKDONG_THEME,
  NEWSPAPER_THEME,
  AIRMAIL_THEME,
  BLUEPRINT_THEME,
  CHIYOGAMI_THEME,
  SPRING_COUPLET_THEME,
  CHERRY_BLOSSOM_THEME,
  CHRISTMAS_THEME,
].map(theme => ({...THEME_DEFAULTS, ...theme}));

/** An unknown `themeId`, as a newer release can sync, gives the classic theme. */
export function getPaperTheme(themeId) {
  return PAPER_THEMES.find(theme => theme.id === themeId) ?? PAPER_THEMES[0];
}
