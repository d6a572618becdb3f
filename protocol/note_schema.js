import {z} from 'zod';

import {
  ATTACHMENTS,
  CARD_SIZES,
  getPlainText,
  PAPER_PATTERNS,
} from './note_fields.js';
import {
  MAX_BLOCK_COUNT,
  MAX_COORDINATE,
  MAX_RUN_COUNT,
  MAX_TEXT_LENGTH,
  MAX_TEXT_SIZE,
  MAX_TITLE_LENGTH,
  MIN_TEXT_SIZE,
} from './note_limits.js';

const MAX_TIMESTAMP_MS = Date.UTC(9999, 0, 1);
const MAX_CATALOG_ID_LENGTH = 40;

export const noteIdSchema = z.guid().toLowerCase();
const timestampSchema = z.int().min(0).max(MAX_TIMESTAMP_MS);

const coordinateSchema = z.number().min(-MAX_COORDINATE).max(MAX_COORDINATE);

// Not an enum: an older release must keep the theme or font of a newer one.
const catalogIdSchema = z.string().min(1).max(MAX_CATALOG_ID_LENGTH);

const runSchema = z.object({
  text: z.string(),
  bold: z.boolean(),
  italic: z.boolean(),
  underline: z.boolean(),
  strike: z.boolean(),
});

const blockSchema = z.object({
  type: z.enum(['paragraph', 'check']),
  checked: z.boolean(),
  runs: z.array(runSchema),
});

function countRuns(richDoc) {
  return richDoc.blocks.reduce((sum, block) => sum + block.runs.length, 0);
}

const richDocSchema = z
  .object({blocks: z.array(blockSchema).max(MAX_BLOCK_COUNT)})
  .refine(
    richDoc => getPlainText(richDoc).length <= MAX_TEXT_LENGTH,
    `Too big: expected at most ${MAX_TEXT_LENGTH} characters`,
  )
  .refine(
    richDoc => countRuns(richDoc) <= MAX_RUN_COUNT,
    `Too big: expected at most ${MAX_RUN_COUNT} runs`,
  );

/** The portable fields of a note. Parsing drops every other field. */
export const noteSchema = z.object({
  id: noteIdSchema,
  title: z.string().max(MAX_TITLE_LENGTH),
  body: richDocSchema,
  themeId: catalogIdSchema,
  fontId: catalogIdSchema,
  colorHex: z.string().regex(/^#[0-9A-F]{6}$/i),
  paperPattern: z.enum(PAPER_PATTERNS),
  textSize: z.int().min(MIN_TEXT_SIZE).max(MAX_TEXT_SIZE),
  attachment: z.enum(ATTACHMENTS),
  cardSize: z.enum(CARD_SIZES),
  x: coordinateSchema,
  y: coordinateSchema,
  starred: z.boolean(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deletedAt: timestampSchema.nullable(),
});

export const tombstoneSchema = z.object({
  id: noteIdSchema,
  updatedAt: timestampSchema,
  purgedAt: timestampSchema,
});
