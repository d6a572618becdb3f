import {observer} from 'mobx-react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {SegmentedControl} from '../controls/segmented_control';
import {useStore} from '../hooks/use_store';
import {StyleOptions} from '../style/style_options';
import {ThemeGrid} from '../style/theme_grid';
import {Sheet} from './sheet';

const CONTENT_HEIGHT = 560;
// Keeps the first lines of the note visible above the sheet.
const MIN_TOP_CLEARANCE = 212;

export const ThemeStyleSheet = observer(function ThemeStyleSheet({payload}) {
  const {notes} = useStore();
  const insets = useSafeAreaInsets();
  const {height: windowHeight} = useWindowDimensions();
  const [tab, setTab] = useState(payload.tab);
  const {t} = useTranslation();
  const note = notes.getNote(payload.noteId);
  const height = Math.min(
    CONTENT_HEIGHT,
    windowHeight - insets.top - insets.bottom - MIN_TOP_CLEARANCE,
  );
  const tabs = [
    {value: 'theme', label: t('style.themeTab')},
    {value: 'style', label: t('style.styleTab')},
  ];

  function updateNote(changes) {
    notes.updateNote(payload.noteId, changes);
  }

  return (
    <Sheet
      title={t('style.title')}
      height={height}
      isDimmed={false}
      header={
        <SegmentedControl
          options={tabs}
          selectedValue={tab}
          onChange={setTab}
        />
      }>
      {note && tab === 'theme' && (
        <ThemeGrid
          selectedThemeId={note.themeId}
          onSelect={theme =>
            updateNote({themeId: theme.id, colorHex: theme.defaultColor})
          }
        />
      )}
      {note && tab === 'style' && (
        <StyleOptions note={note} onChange={updateNote} />
      )}
    </Sheet>
  );
});
