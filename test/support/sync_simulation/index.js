import {
  isExpiry,
  isTombstone,
  pickPortableFields,
} from '@paperpin/protocol/note_fields';
import fc from 'fast-check';

import {DAY_MS, HOUR_MS, SECOND_MS} from '../../../src/utils/durations';
import {CREDENTIALS} from '../credentials';
import {
  createDevice,
  createSyncedDevice,
  getUploadedBatches,
  signIn,
  START_TIME,
} from '../sync_devices';
import {RESTORE_ACTIONS, SYNC_ACTIONS} from './fault_actions';
import {createTokenTracker} from './token_tracker';
import {
  ACTIVE_NOTE_ACTIONS,
  BOARD_ACTIONS,
  TRASHED_NOTE_ACTIONS,
} from './user_actions';

const STEP_COUNT = 100;
const CLOCK_OFFSETS_MS = [0, -HOUR_MS, 365 * DAY_MS];
// Few notes take most of the changes, so that devices collide.
const TARGET_NOTE_COUNT = 2;
// A merge in one round can produce a copy that needs another.
const FINAL_ROUND_COUNT = 3;

const NOTE_ACTIONS = {...ACTIVE_NOTE_ACTIONS, ...TRASHED_NOTE_ACTIONS};
const STANDARD_ACTIONS = {...NOTE_ACTIONS, ...BOARD_ACTIONS, ...SYNC_ACTIONS};
const ALL_ACTIONS = {...STANDARD_ACTIONS, ...RESTORE_ACTIONS};

function generateSteps(seed, actions) {
  const step = fc.record({
    actionName: fc.constantFrom(...Object.keys(actions)),
    deviceNumber: fc.nat(1000),
    number: fc.nat(1000),
  });
  return fc.sample(step, {seed, numRuns: STEP_COUNT, unbiased: true});
}

function getNotesById(records) {
  const notes = records.filter(record => !isTombstone(record));
  return Object.fromEntries(
    notes.map(note => [note.id, pickPortableFields(note)]),
  );
}

/** Omits the notes that stay in the Trash after another device's expiry. */
function getSyncedRecords({notes}, serverRecords) {
  const expiredIds = serverRecords.filter(isExpiry).map(({id}) => id);
  return [
    ...notes.activeNotes,
    ...notes.trashedNotes.filter(({id}) => !expiredIds.includes(id)),
  ];
}

function selectNote({notes}, actionName, number) {
  const candidates =
    actionName in TRASHED_NOTE_ACTIONS ? notes.trashedNotes : notes.activeNotes;
  return candidates[number % Math.min(candidates.length, TARGET_NOTE_COUNT)];
}

async function createSimulation(deviceCount) {
  const devices = [await createSyncedDevice()];
  const {server} = devices[0].syncApi;
  while (devices.length < deviceCount) {
    devices.push(await signIn(await createDevice({server})));
  }
  devices.forEach((device, index) => {
    device.clockOffsetMs = CLOCK_OFFSETS_MS[index];
  });
  const tokens = createTokenTracker();
  let now = START_TIME;

  const simulation = {
    server,
    devices,
    tokens,
    delayedRequests: [],
    advanceClock({clockOffsetMs}) {
      now += SECOND_MS;
      jest.setSystemTime(now + clockOffsetMs);
    },
    async runAction(actionName, device, number) {
      simulation.advanceClock(device);
      const note = selectNote(device.store, actionName, number);
      if (note || !(actionName in NOTE_ACTIONS)) {
        await ALL_ACTIONS[actionName]({
          device,
          note,
          number,
          tokens,
          simulation,
        });
      }
    },
  };
  return simulation;
}

/**
 * Runs the steps of `seed`, then syncs without faults. Needs Jest's fake timers.
 * `hasRestores` adds restores of the database and of phones from backups.
 */
export async function runSimulation({seed, deviceCount, hasRestores}) {
  const simulation = await createSimulation(deviceCount);
  const {server, devices, tokens, runAction} = simulation;
  const steps = generateSteps(
    seed,
    hasRestores ? ALL_ACTIONS : STANDARD_ACTIONS,
  );
  for (const {actionName, deviceNumber, number} of steps) {
    await runAction(actionName, devices[deviceNumber % devices.length], number);
  }
  for (let round = 0; round < FINAL_ROUND_COUNT; round++) {
    for (const device of devices) {
      await runAction('flushDraft', device);
      await runAction('syncDevice', device);
    }
  }

  const serverRecords = await server.getStoredNotes(CREDENTIALS.email);
  const serverNotes = getNotesById(serverRecords);
  return {
    serverNotes,
    deviceNotes: devices.map(({store}) =>
      getNotesById(getSyncedRecords(store, serverRecords)),
    ),
    missingTokens: tokens.findMissingTokens(serverNotes),
    uploadedTitles: devices
      .flatMap(getUploadedBatches)
      .flat()
      .map(note => note.title),
  };
}
