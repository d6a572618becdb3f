import account from './account.json';
import backup from './backup.json';
import board from './board.json';
import common from './common.json';
import editor from './editor.json';
import papers from './papers.json';
import premium from './premium.json';
import reminders from './reminders.json';
import search from './search.json';
import settings from './settings.json';
import share from './share.json';
import style from './style.json';
import sync from './sync.json';
import trash from './trash.json';
import widgets from './widgets.json';

export default {
  account,
  backup,
  board,
  common,
  editor,
  papers,
  premium,
  reminders,
  search,
  settings,
  share,
  style,
  sync,
  trash,
  widgets,
};
