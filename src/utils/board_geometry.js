import {clampValue} from './numbers';

// Lengths are in board units, which the Board scales to the screen.
export const BOARD_WIDTH = 390;
export const BOARD_MARGIN = 16;
export const GRID_GUTTER = 12;
export const GRID_COLUMN_COUNT = 6;
export const GRID_PITCH =
  (BOARD_WIDTH - 2 * BOARD_MARGIN + GRID_GUTTER) / GRID_COLUMN_COUNT;
// Keeps a card's badges and rotated corners on the Board.
export const MIN_CARD_INSET = 8;

export const CARD_CELL_SPANS = {S: 2, M: 3, L: 4};
export const CARD_TEXT_SCALES = {S: 0.643, M: 1, L: 1};

const MAX_ROTATION_DEGREES = {S: 5, M: 3, L: 3};
const ROTATION_HASH_MODULUS = 1009;
const GRID_ALIGNMENT_TOLERANCE = 0.1;

export function getCardSide(cardSize) {
  return CARD_CELL_SPANS[cardSize] * GRID_PITCH - GRID_GUTTER;
}

/** Returns the x of a grid column or the y of a grid row. */
export function getGridCoordinate(cellIndex) {
  return BOARD_MARGIN + cellIndex * GRID_PITCH;
}

/** Returns the square that `note` occupies, clamped to the Board's edges. */
export function createCard(note) {
  const side = getCardSide(note.cardSize);
  const maxX = BOARD_WIDTH - MIN_CARD_INSET - side;
  return {
    note,
    x: clampValue(note.x, MIN_CARD_INSET, maxX),
    y: Math.max(note.y, MIN_CARD_INSET),
    side,
  };
}

export function getCardsBottom(cards) {
  return cards.reduce((max, card) => Math.max(max, card.y + card.side), 0);
}

/** Returns the note changes that resize a card within the right margin. */
export function getResizeChanges(note, cardSize) {
  const lastColumn = GRID_COLUMN_COUNT - CARD_CELL_SPANS[cardSize];
  return {cardSize, x: Math.min(note.x, getGridCoordinate(lastColumn))};
}

export function getNearestCellIndex(coordinate) {
  return Math.round((coordinate - BOARD_MARGIN) / GRID_PITCH);
}

function isGridAligned(coordinate) {
  const gridCoordinate = getGridCoordinate(getNearestCellIndex(coordinate));
  return Math.abs(coordinate - gridCoordinate) < GRID_ALIGNMENT_TOLERANCE;
}

export function getRotationDegrees({note, x, y}) {
  if (isGridAligned(x) && isGridAligned(y)) {
    return 0;
  }
  let hash = 0;
  for (const character of note.id) {
    hash = (hash * 31 + character.charCodeAt(0)) % ROTATION_HASH_MODULUS;
  }
  const signedFraction = (2 * hash) / ROTATION_HASH_MODULUS - 1;
  return signedFraction * MAX_ROTATION_DEGREES[note.cardSize];
}
