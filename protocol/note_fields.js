export const PAPER_PATTERNS = ['plain', 'lined', 'grid', 'dot', 'legal'];
export const ATTACHMENTS = ['none', 'tape', 'pin', 'clip'];
export const CARD_SIZES = ['S', 'M', 'L'];

// An expiry depends on one device's clock, so its tombstone carries this marker
// instead of a time. Not 0, which a client could take for an absent field.
export const EXPIRY_PURGED_AT = 1;

export function getPlainText(richDoc) {
  return richDoc.blocks.map(getBlockText).join('\n');
}

export function getBlockText(block) {
  return block.runs.map(run => run.text).join('');
}

/** A tombstone is what remains of a note that was deleted forever. */
export function isTombstone(record) {
  return record.purgedAt !== undefined;
}

/** An expiry is the tombstone of a note whose Trash retention has ended. */
export function isExpiry(record) {
  return record.purgedAt === EXPIRY_PURGED_AT;
}

/** Returns the fields of `record` that leave the device, in sync and backups. */
export function pickPortableFields(record) {
  const {id, updatedAt} = record;
  if (isTombstone(record)) {
    return {id, updatedAt, purgedAt: record.purgedAt};
  }
  return {
    id,
    title: record.title,
    body: record.body,
    themeId: record.themeId,
    fontId: record.fontId,
    colorHex: record.colorHex,
    paperPattern: record.paperPattern,
    textSize: record.textSize,
    attachment: record.attachment,
    cardSize: record.cardSize,
    x: record.x,
    y: record.y,
    starred: record.starred,
    createdAt: record.createdAt,
    updatedAt,
    deletedAt: record.deletedAt,
  };
}
