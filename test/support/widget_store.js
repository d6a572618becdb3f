import {reaction} from 'mobx';
import {addDisposer} from 'mobx-state-tree';

import {createTestStore, stopTestStore} from './create_test_store';
import {buildShoppingNote} from './shopping_note';
import {createBoundWidgetStorage} from './widget_files';

const LINE_HEIGHT = 25;

function answerRenderRequest({note, width, onRendered}) {
  const blockRects = note.body.blocks.flatMap((block, blockIndex) => {
    const y = blockIndex * LINE_HEIGHT;
    const rect = {blockIndex, x: 0, y, width, height: LINE_HEIGHT};
    return block.type === 'check' ? [rect] : [];
  });
  onRendered({viewRef: {current: null}, scale: 2, blockRects});
}

/**
 * Starts a store, by default with the shopping note on one widget, and answers
 * its render requests in place of WidgetCaptureHost.
 */
export async function createWidgetTestStore({
  bindings = [{}],
  ...options
} = {}) {
  const app = await createTestStore({
    notes: [buildShoppingNote()],
    widgetStorage: createBoundWidgetStorage(bindings),
    ...options,
  });
  const stopReaction = reaction(
    () => app.store.widgets.renderRequest,
    request => request && answerRenderRequest(request),
  );
  addDisposer(app.store, stopReaction);
  return app;
}

export function restartWidgetTestStore({store, services}) {
  stopTestStore(store);
  return createWidgetTestStore({...services, notes: []});
}
