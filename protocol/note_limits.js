// Lengths are in UTF-16 code units, but zod checks a title in code points.
export const MAX_TITLE_LENGTH = 100;
export const MAX_TEXT_LENGTH = 20000;
export const MAX_BLOCK_COUNT = 1000;
// Keeps a record's three versions (current, base and unanswered upload) under
// Android's 2 MB row limit.
export const MAX_RUN_COUNT = 5000;
export const MAX_NOTE_COUNT = 20000;

export const MIN_TEXT_SIZE = 12;
export const MAX_TEXT_SIZE = 32;
export const MAX_COORDINATE = 10000000;
