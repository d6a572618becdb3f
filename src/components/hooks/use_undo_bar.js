import {createContext, useContext} from 'react';

export const UndoBarContext = createContext(null);

/** Returns `{showUndoBar({message, onUndo}), hideUndoBar()}`. */
export function useUndoBar() {
  return useContext(UndoBarContext);
}
