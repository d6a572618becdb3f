import {SheetManager, useSheetIDContext} from 'react-native-actions-sheet';

import {waitForTimeout} from '../../utils/timers';

// iOS drops a presentation that starts before the sheet's Modal is dismissed,
// and the dismissal follows the sheet's close event by a few frames.
const MODAL_DISMISS_DELAY_MS = 100;

/** Await the returned function before opening a screen, sheet or dialog. */
export function useCloseSheet() {
  const sheetId = useSheetIDContext();

  return async function closeSheet() {
    await SheetManager.hide(sheetId);
    await waitForTimeout(MODAL_DISMISS_DELAY_MS);
  };
}
