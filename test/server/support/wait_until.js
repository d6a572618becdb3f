import {setTimeout} from 'node:timers/promises';

const TIMEOUT_MS = 30000;
const POLL_INTERVAL_MS = 20;

export async function waitUntil(predicate) {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!(await predicate())) {
    if (Date.now() > deadline) {
      throw new Error(`predicate stayed false for ${TIMEOUT_MS} ms`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}
