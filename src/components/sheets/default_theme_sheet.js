import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';

import {useStore} from '../hooks/use_store';
import {useUpdateSettings} from '../hooks/use_update_settings';
import {ThemeGrid} from '../style/theme_grid';
import {Sheet} from './sheet';

export const DefaultThemeSheet = observer(function DefaultThemeSheet() {
  const {settings} = useStore();
  const updateSettings = useUpdateSettings();
  const {t} = useTranslation();

  return (
    <Sheet title={t('settings.defaultTheme')}>
      <ThemeGrid
        selectedThemeId={settings.defaultTheme.id}
        onSelect={theme => updateSettings({defaultThemeId: theme.id})}
      />
    </Sheet>
  );
});
