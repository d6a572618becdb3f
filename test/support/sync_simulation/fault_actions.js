import {restartTestStore} from '../create_test_store';
import {
  createDevice,
  createDeviceBackup,
  runBeforeNextReply,
  syncDevices,
} from '../sync_devices';

async function saveTyping({store}) {
  await store.editor.flushDraft();
  await store.notes.flushWrites();
}

async function restartDevice(device) {
  Object.assign(device, await restartTestStore(device));
}

async function syncWithInterruption(device, requestName, action) {
  runBeforeNextReply(device, requestName, action);
  await syncDevices(device);
  device.syncApi.onBeforeReply = null;
}

function selectRequestName(number) {
  return number % 2 === 0 ? 'fetchNotes' : 'uploadNotes';
}

/** Each takes `{device, number, simulation}`. */
export const SYNC_ACTIONS = {
  syncDevice({device}) {
    return syncDevices(device);
  },
  loseReply({device}) {
    return syncWithInterruption(device, 'uploadNotes', () =>
      device.syncApi.dropNextReply(),
    );
  },
  editDuringRequest({device, number, simulation}) {
    return syncWithInterruption(device, selectRequestName(number), () =>
      simulation.runAction('appendBlock', device, number),
    );
  },
  syncConcurrently({device, simulation}) {
    const otherDevices = simulation.devices.filter(other => other !== device);
    return syncWithInterruption(device, 'fetchNotes', async () => {
      for (const otherDevice of otherDevices) {
        await simulation.runAction('syncDevice', otherDevice);
      }
      simulation.advanceClock(device);
    });
  },
  // The upload times out on the device and reaches the server in a later step.
  async delayUpload({device, simulation}) {
    const {syncApi} = device;
    await syncWithInterruption(device, 'fetchNotes', () => {
      syncApi.isOffline = true;
    });
    syncApi.isOffline = false;
    simulation.delayedRequests.push(syncApi.requests.at(-1));
  },
  async deliverDelayedRequests({simulation}) {
    for (const {name, parameters} of simulation.delayedRequests.splice(0)) {
      await simulation.server.handlers[name](...parameters);
    }
  },
  async restartApp({device}) {
    await saveTyping(device);
    await restartDevice(device);
  },
  async crashDuringRequest({device, number}) {
    await saveTyping(device);
    await syncWithInterruption(device, selectRequestName(number), () => {
      device.storage.writeError = new Error('The app was terminated');
    });
    device.storage.writeError = null;
    await restartDevice(device);
  },
};

/** Each takes a backup on one call and restores it on the next. */
export const RESTORE_ACTIONS = {
  restoreDatabase({simulation}) {
    const {server, databaseBackup} = simulation;
    if (databaseBackup) {
      server.restoreBackup(databaseBackup);
      // No request stays in flight while the server is stopped.
      simulation.delayedRequests = [];
    }
    simulation.databaseBackup = databaseBackup ? null : server.createBackup();
  },
  async restoreToNewDevice({device, simulation}) {
    const {devices, deviceBackup} = simulation;
    if (deviceBackup) {
      const {options, clockOffsetMs} = deviceBackup;
      simulation.advanceClock({clockOffsetMs});
      devices.push({...(await createDevice(options)), clockOffsetMs});
    }
    simulation.deviceBackup = deviceBackup
      ? null
      : {
          options: createDeviceBackup(device),
          clockOffsetMs: device.clockOffsetMs,
        };
  },
};
