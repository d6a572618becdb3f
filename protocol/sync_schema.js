import {z} from 'zod';

import {isTombstone} from './note_fields.js';
import {MAX_BLOCK_COUNT, MAX_RUN_COUNT} from './note_limits.js';
import {noteSchema, tombstoneSchema} from './note_schema.js';

export const MAX_UPLOAD_NOTE_COUNT = 200;
export const MAX_UPLOAD_BYTES = 4 * 1024 * 1024;
export const MAX_PAGE_NOTE_COUNT = 500;
export const MAX_PAGE_BYTES = 4 * 1024 * 1024;

const MAX_DEVICE_ID_LENGTH = 64;

const versionSchema = z.int().min(0);
const deviceIdSchema = z.string().min(1).max(MAX_DEVICE_ID_LENGTH);

function toArray(value) {
  return Array.isArray(value) ? value : [];
}

function countUnparsedRuns(blocks) {
  return blocks.reduce((sum, block) => sum + toArray(block?.runs).length, 0);
}

// zod reports every invalid array element before it checks the array's length,
// which takes seconds for a million elements.
const boundedRecordSchema = z.unknown().refine(
  record => {
    const blocks = toArray(record?.body?.blocks);
    return (
      blocks.length <= MAX_BLOCK_COUNT &&
      countUnparsedRuns(blocks) <= MAX_RUN_COUNT
    );
  },
  {
    path: ['body'],
    error: `Too big: expected at most ${MAX_BLOCK_COUNT} blocks and ${MAX_RUN_COUNT} runs`,
  },
);

// Not z.union, whose issues do not name the invalid field.
function createRecordSchema(syncFields) {
  const noteVariant = noteSchema.extend(syncFields);
  const tombstoneVariant = tombstoneSchema.extend(syncFields);

  return boundedRecordSchema.transform((record, context) => {
    const schema = isTombstone(record ?? {}) ? tombstoneVariant : noteVariant;
    const {data, error} = schema.safeParse(record);
    if (error) {
      const [{message, path}] = error.issues;
      context.addIssue({code: 'custom', message, path});
    }
    return data;
  });
}

/** A note or tombstone that a device uploads. */
export const uploadedNoteSchema = createRecordSchema({
  baseVersion: versionSchema.optional(),
  deviceId: deviceIdSchema.nullable().default(null),
});

/** A note or tombstone that the server returns. */
export const syncedNoteSchema = createRecordSchema({
  syncVersion: versionSchema,
  deviceId: deviceIdSchema.nullable(),
});

export const pageQuerySchema = z.object({
  since: z.coerce.number().pipe(versionSchema).default(0),
});

// The envelopes leave each note to the schemas above, so that the receiver can
// tell an invalid note from the valid ones beside it.
export const uploadBatchSchema = z.object({
  notes: z.array(z.unknown()).max(MAX_UPLOAD_NOTE_COUNT),
});

export const notePageSchema = z.object({
  notes: z.array(z.unknown()),
  syncVersion: versionSchema,
  syncEpoch: z.string(),
  hasMore: z.boolean(),
});

export const uploadReplySchema = z.object({
  results: z.array(
    z.union([
      z.object({id: z.string(), syncVersion: versionSchema}),
      z.object({id: z.string(), conflict: z.looseObject({})}),
    ]),
  ),
});
