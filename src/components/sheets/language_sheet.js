import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';

import {LANGUAGE_NAMES} from '../../utils/languages';
import {Cell} from '../cells/cell';
import {CellGroup} from '../cells/cell_group';
import {useStore} from '../hooks/use_store';
import {useUpdateSettings} from '../hooks/use_update_settings';
import {Sheet} from './sheet';

// null follows the system.
const LANGUAGE_OPTIONS = [null, ...Object.keys(LANGUAGE_NAMES)];

export const LanguageSheet = observer(function LanguageSheet() {
  const {selectedLanguage} = useStore().settings;
  const updateSettings = useUpdateSettings();
  const {t} = useTranslation();

  return (
    <Sheet title={t('settings.language')}>
      <CellGroup isInSheet hasIcons={false}>
        {LANGUAGE_OPTIONS.map(language => (
          <Cell
            key={language ?? 'system'}
            role="radio"
            aria-checked={language === selectedLanguage}
            isChecked={language === selectedLanguage}
            label={LANGUAGE_NAMES[language] ?? t('settings.systemLanguage')}
            onPress={() => updateSettings({selectedLanguage: language})}
          />
        ))}
      </CellGroup>
    </Sheet>
  );
});
