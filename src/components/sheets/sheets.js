import {registerSheet} from 'react-native-actions-sheet';

import {AddToHomeScreenSheet} from './add_to_home_screen_sheet';
import {CardSizeSheet} from './card_size_sheet';
import {DefaultThemeSheet} from './default_theme_sheet';
import {LanguageSheet} from './language_sheet';
import {ReminderSheet} from './reminder_sheet';
import {ShareSheet} from './share_sheet';
import {SHEET_IDS} from './sheet_ids';
import {ThemeStyleSheet} from './theme_style_sheet';

registerSheet(SHEET_IDS.addToHomeScreen, AddToHomeScreenSheet);
registerSheet(SHEET_IDS.cardSize, CardSizeSheet);
registerSheet(SHEET_IDS.defaultTheme, DefaultThemeSheet);
registerSheet(SHEET_IDS.language, LanguageSheet);
registerSheet(SHEET_IDS.reminder, ReminderSheet);
registerSheet(SHEET_IDS.share, ShareSheet);
registerSheet(SHEET_IDS.style, ThemeStyleSheet);
