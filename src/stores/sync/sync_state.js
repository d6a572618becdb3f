import {z} from 'zod';

const STORAGE_KEY = 'sync';

const syncStateSchema = z.object({
  // The account that the cursor and the notes' syncVersions belong to.
  userId: z.string().nullable().default(null),
  syncEpoch: z.string().nullable().default(null),
  cursor: z.int().min(0).default(0),
  // The cursor before the first pulled note that failed the schema.
  retryCursor: z.int().min(0).nullable().default(null),
  // The deviceId of each recent upload, oldest first.
  deviceIds: z.array(z.string()).default([]),
  lastSyncAt: z.number().nullable().default(null),
});

export const INITIAL_SYNC_STATE = syncStateSchema.parse({});

/** Rejects when `storage` fails. Invalid content restarts sync from version 0. */
export async function readSyncState(storage) {
  const json = await storage.getItem(STORAGE_KEY);
  try {
    return syncStateSchema.parse(JSON.parse(json) ?? {});
  } catch {
    return INITIAL_SYNC_STATE;
  }
}

export function writeSyncState(storage, state) {
  return storage.setItem(STORAGE_KEY, JSON.stringify(state));
}
