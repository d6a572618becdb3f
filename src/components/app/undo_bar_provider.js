import {useEffect, useMemo, useState} from 'react';
import {AccessibilityInfo} from 'react-native';

import {SECOND_MS} from '../../utils/durations';
import {UndoBarContext} from '../hooks/use_undo_bar';
import {UndoBar} from './undo_bar';

const UNDO_TIMEOUT_MS = 6 * SECOND_MS;

export function UndoBarProvider({children}) {
  const [undoAction, setUndoAction] = useState(null);
  const controls = useMemo(
    () => ({
      showUndoBar: setUndoAction,
      hideUndoBar: () => setUndoAction(null),
    }),
    [],
  );

  useEffect(() => {
    if (!undoAction) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(undoAction.message);
    const timer = setTimeout(controls.hideUndoBar, UNDO_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [undoAction, controls]);

  function handleUndo() {
    controls.hideUndoBar();
    undoAction.onUndo();
  }

  return (
    <UndoBarContext value={controls}>
      {children}
      {undoAction && (
        <UndoBar message={undoAction.message} onUndo={handleUndo} />
      )}
    </UndoBarContext>
  );
}
