import assert from 'node:assert/strict';

let passedCount = 0;
let failedCount = 0;

/** An empty `failureMessage` means that the check passed. */
export function reportResult(name, failureMessage) {
  if (failureMessage) {
    failedCount += 1;
    console.log(`FAIL ${name}\n${failureMessage.replace(/^/gm, '     ')}`);
  } else {
    passedCount += 1;
    console.log(`ok   ${name}`);
  }
}

/** The check fails when `check` throws. */
export function runCheck(name, check) {
  try {
    check();
    reportResult(name, '');
  } catch (error) {
    reportResult(name, String(error));
  }
}

export function printSummary() {
  console.log(`\n${passedCount} passed, ${failedCount} failed`);
  process.exitCode = failedCount === 0 ? 0 : 1;
}

/** `expected` must not be empty, so that a search without matches cannot pass. */
export function assertIncludesAll(actual, expected) {
  assert(expected.length > 0, 'The list of expected items is empty');
  const missing = [...new Set(expected)].filter(item => !actual.includes(item));
  assert(missing.length === 0, `Missing: ${missing.join(', ')}`);
}

export function assertSameItems(actual, expected) {
  assertIncludesAll(actual, expected);
  const unexpected = actual.filter(item => !expected.includes(item));
  assert(unexpected.length === 0, `Unexpected: ${unexpected.join(', ')}`);
}
