import SquarePlus from 'lucide-react-native/icons/square-plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {SheetManager} from 'react-native-actions-sheet';

import {Cell} from '../cells/cell';
import {useCloseSheet} from '../hooks/use_close_sheet';
import {useStore} from '../hooks/use_store';
import {SHEET_IDS} from '../sheets/sheet_ids';

/** A sheet's row that opens the launcher's pin dialog, or else the guide. */
export function AddToHomeScreenCell({noteId}) {
  const {widgets} = useStore();
  const closeSheet = useCloseSheet();
  const {t} = useTranslation();
  const [isBusy, setIsBusy] = useState(false);

  async function addToHomeScreen() {
    setIsBusy(true);
    const isPinRequested = await widgets.addNoteToHomeScreen(noteId);
    await closeSheet();
    if (!isPinRequested) {
      SheetManager.show(SHEET_IDS.addToHomeScreen, {payload: {noteId}});
    }
  }

  return (
    <Cell
      icon={SquarePlus}
      label={t('widgets.addToHomeScreen')}
      isBusy={isBusy}
      onPress={addToHomeScreen}
    />
  );
}
