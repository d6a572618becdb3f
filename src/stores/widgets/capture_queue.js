import {addDisposer, getEnv, isAlive} from 'mobx-state-tree';

import {SECOND_MS} from '../../utils/durations';
import {createTaskQueue} from '../../utils/task_queue';
import {getImageKey} from '../../utils/widget_images';
import {captureCard} from './card_capture';

// Coalesces a burst of changes, such as a drag of the text size slider.
const BOUND_CAPTURE_DELAY_MS = 250;
const IDLE_CAPTURE_DELAY_MS = SECOND_MS;
// Per image, until the app next resumes.
const MAX_FAILURE_COUNT = 2;

/** Captures the missing widget images, one at a time. */
export function createCaptureQueue(root, publisher) {
  const {appState} = getEnv(root);
  const enqueueTask = createTaskQueue();
  const failureCountsByKey = new Map();
  let timer = null;
  addDisposer(root, () => clearTimeout(timer));

  function getFailureCount(target) {
    return failureCountsByKey.get(getImageKey(target)) ?? 0;
  }

  function findNextTarget(targets) {
    const [target] = publisher
      .selectMissingTargets(targets)
      .filter(
        missingTarget => getFailureCount(missingTarget) < MAX_FAILURE_COUNT,
      )
      .sort(
        (first, second) => getFailureCount(first) - getFailureCount(second),
      );
    return target;
  }

  /** Resolves to false when `getTargets()` has nothing left to capture. */
  function captureNextTarget(getTargets) {
    return enqueueTask(async () => {
      const target = isAlive(root) && findNextTarget(getTargets());
      if (!target) {
        return false;
      }
      try {
        await captureCard(root.widgets, target, capture =>
          publisher.publishCapture(target, capture),
        );
      } catch {
        // The widget draws its text fallback meanwhile.
        failureCountsByKey.set(
          getImageKey(target),
          getFailureCount(target) + 1,
        );
      }
      return true;
    });
  }

  /** `getTargets` is called before each capture, since notes change meanwhile. */
  async function captureTargets(getTargets) {
    let hasTarget = true;
    while (hasTarget) {
      hasTarget = await captureNextTarget(getTargets);
    }
  }

  function getIdleTargets() {
    const isIdle = appState.isActive() && !root.editor.noteId;
    return isIdle ? root.widgets.publishedTargets : root.widgets.boundTargets;
  }

  function scheduleTask(task, delayMs) {
    clearTimeout(timer);
    if (isAlive(root)) {
      timer = setTimeout(task, delayMs);
    }
  }

  async function captureIdleTarget() {
    if (await captureNextTarget(getIdleTargets)) {
      scheduleTask(captureIdleTarget, IDLE_CAPTURE_DELAY_MS);
    }
  }

  async function captureBoundTargets() {
    await captureTargets(() => root.widgets.boundTargets);
    scheduleTask(captureIdleTarget, IDLE_CAPTURE_DELAY_MS);
  }

  return {
    captureTargets,
    scheduleCaptures: () =>
      scheduleTask(captureBoundTargets, BOUND_CAPTURE_DELAY_MS),
    clearFailures: () => failureCountsByKey.clear(),
  };
}
