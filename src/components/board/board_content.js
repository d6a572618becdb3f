import {observer} from 'mobx-react';

import {useActiveNotes} from '../hooks/use_active_notes';
import {BoardCanvas} from './board_canvas';
import {BoardEmptyState} from './board_empty_state';

export const BoardContent = observer(function BoardContent({canvasRef}) {
  const activeNotes = useActiveNotes();

  if (activeNotes.length === 0) {
    return <BoardEmptyState />;
  }
  return <BoardCanvas ref={canvasRef} notes={activeNotes} />;
});
