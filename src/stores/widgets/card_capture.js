import {getEnv, isAlive} from 'mobx-state-tree';
import uuid from 'react-native-uuid';

import {SECOND_MS} from '../../utils/durations';
import {setAllBlocksChecked} from '../../utils/widget_images';

const JPEG_QUALITY = 0.95;
// A render or capture that starts in the background may never finish.
const CAPTURE_TIMEOUT_MS = 8 * SECOND_MS;

async function renderAndCaptureCard(widgets, {note, width, height}) {
  const {imageCapture} = getEnv(widgets);
  // Every mounted WidgetCaptureHost renders the request; the first one wins.
  const {viewRef, scale, blockRects} = await new Promise(onRendered =>
    widgets.setRenderRequest({id: uuid.v4(), note, width, height, onRendered}),
  );
  const options = {format: 'jpg', quality: JPEG_QUALITY, width, height, scale};
  return {uri: await imageCapture.captureView(viewRef, options), blockRects};
}

async function captureVariant(widgets, target, checked) {
  const {imageCapture} = getEnv(widgets);
  const note = setAllBlocksChecked(target.note, checked);
  const capture = renderAndCaptureCard(widgets, {...target, note});
  let timer;
  const timeout = new Promise((_, reject) => {
    timer = setTimeout(() => {
      capture.then(({uri}) => imageCapture.releaseCapture(uri), reject);
      reject(new Error(`Capture exceeded ${CAPTURE_TIMEOUT_MS} ms`));
    }, CAPTURE_TIMEOUT_MS);
  });
  try {
    return await Promise.race([capture, timeout]);
  } finally {
    clearTimeout(timer);
    if (isAlive(widgets)) {
      widgets.setRenderRequest(null);
    }
  }
}

/**
 * Captures `target` unchecked and, if it shows a checklist, checked. The
 * temporary files exist until `onCaptured({uris, blockRects})` settles.
 */
export async function captureCard(widgets, target, onCaptured) {
  const {imageCapture} = getEnv(widgets);
  const uris = [];
  try {
    let capture = await captureVariant(widgets, target, false);
    uris.push(capture.uri);
    if (capture.blockRects.length > 0) {
      capture = await captureVariant(widgets, target, true);
      uris.push(capture.uri);
    }
    await onCaptured({uris, blockRects: capture.blockRects});
  } finally {
    uris.forEach(uri => imageCapture.releaseCapture(uri));
  }
}
