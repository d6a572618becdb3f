import {useNavigation} from '@react-navigation/native';
import Languages from 'lucide-react-native/icons/languages';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {SheetManager} from 'react-native-actions-sheet';

import {LANGUAGE_NAMES} from '../../utils/languages';
import {Cell} from '../cells/cell';
import {CellGroup} from '../cells/cell_group';
import {useStore} from '../hooks/use_store';
import {PaperSample} from '../note/paper_sample';
import {SHEET_IDS} from '../sheets/sheet_ids';

const THUMBNAIL_SIZE = 22;

export const GeneralSection = observer(function GeneralSection() {
  const navigation = useNavigation();
  const {selectedLanguage, defaultTheme} = useStore().settings;
  const {t} = useTranslation();

  return (
    <CellGroup title={t('settings.general')}>
      <Cell
        icon={Languages}
        label={t('settings.language')}
        value={LANGUAGE_NAMES[selectedLanguage] ?? t('settings.systemLanguage')}
        hasChevron
        onPress={() => SheetManager.show(SHEET_IDS.language)}
      />
      <Cell
        icon={StickyNote}
        label={t('settings.defaultTheme')}
        accessory={
          <PaperSample themeId={defaultTheme.id} size={THUMBNAIL_SIZE} />
        }
        value={t(defaultTheme.nameKey)}
        hasChevron
        onPress={() => SheetManager.show(SHEET_IDS.defaultTheme)}
      />
      <Cell
        icon={LayoutGrid}
        label={t('widgets.title')}
        hasChevron
        onPress={() => navigation.navigate('Widgets')}
      />
    </CellGroup>
  );
});
