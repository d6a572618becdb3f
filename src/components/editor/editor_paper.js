import {memo} from 'react';

import {Paper} from '../paper/paper';
import {EditorText} from './editor_text';

/** Takes only primitive props, so that an autosave does not redraw the paper. */
export const EditorPaper = memo(function EditorPaper(paperProps) {
  return (
    <Paper {...paperProps}>
      <EditorText width={paperProps.width} height={paperProps.height} />
    </Paper>
  );
});
