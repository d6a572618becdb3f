import {
  BOARD_MARGIN,
  CARD_CELL_SPANS,
  createCard,
  getGridCoordinate,
  GRID_COLUMN_COUNT,
  GRID_GUTTER,
  GRID_PITCH,
} from './board_geometry';

// A card may extend this far into a gutter without occupying the next cell.
const OVERLAP_TOLERANCE = GRID_GUTTER / 2;
// An unaligned card occupies one more row than its span.
const MAX_ROWS_PER_CARD = CARD_CELL_SPANS.L + 1;

/** Sorts starred notes first, then by descending `updatedAt`. */
export function compareFrontToBack(first, second) {
  if (first.starred !== second.starred) {
    return first.starred ? -1 : 1;
  }
  return second.updatedAt - first.updatedAt || (first.id < second.id ? -1 : 1);
}

/** Returns cells in reading order, with room for `cardCount` + 1 cards. */
function createGrid(cardCount) {
  const rowCount = 2 * MAX_ROWS_PER_CARD * (cardCount + 1);
  return new Uint8Array(rowCount * GRID_COLUMN_COUNT);
}

function occupyCells(grid, firstIndex, columnCount, rowCount) {
  for (let row = 0; row < rowCount; row++) {
    const rowStart = firstIndex + row * GRID_COLUMN_COUNT;
    grid.fill(1, rowStart, rowStart + columnCount);
  }
}

function isSlotFree(grid, slotIndex, span) {
  if ((slotIndex % GRID_COLUMN_COUNT) + span > GRID_COLUMN_COUNT) {
    return false;
  }
  for (let row = 0; row < span; row++) {
    const rowStart = slotIndex + row * GRID_COLUMN_COUNT;
    for (let index = rowStart; index < rowStart + span; index++) {
      if (grid[index]) {
        return false;
      }
    }
  }
  return true;
}

function findFreeSlotIndex(grid, startIndex, span) {
  let slotIndex = grid.indexOf(0, startIndex);
  while (!isSlotFree(grid, slotIndex, span)) {
    slotIndex = grid.indexOf(0, slotIndex + 1);
  }
  return slotIndex;
}

function getSlotPosition(slotIndex) {
  return {
    x: getGridCoordinate(slotIndex % GRID_COLUMN_COUNT),
    y: getGridCoordinate(Math.floor(slotIndex / GRID_COLUMN_COUNT)),
  };
}

function getCellRange(coordinate, side) {
  const start = coordinate - BOARD_MARGIN + OVERLAP_TOLERANCE;
  const firstIndex = Math.max(0, Math.floor(start / GRID_PITCH));
  return {firstIndex, endIndex: Math.ceil((start + side) / GRID_PITCH)};
}

/** Returns `[{id, x, y}]` in reading order. */
export function arrangeNotes(notes) {
  const grid = createGrid(notes.length);
  let slotIndex = 0;
  return [...notes].sort(compareFrontToBack).map(note => {
    const span = CARD_CELL_SPANS[note.cardSize];
    slotIndex = findFreeSlotIndex(grid, slotIndex, span);
    occupyCells(grid, slotIndex, span, span);
    const {x, y} = getSlotPosition(slotIndex);
    return {id: note.id, x, y};
  });
}

/** Returns `{x, y}` of the first grid slot that overlaps none of `notes`. */
export function findFreeSlot(notes, cardSize) {
  const grid = createGrid(notes.length);
  for (const note of notes) {
    const {x, y, side} = createCard(note);
    const columns = getCellRange(x, side);
    const rows = getCellRange(y, side);
    occupyCells(
      grid,
      rows.firstIndex * GRID_COLUMN_COUNT + columns.firstIndex,
      Math.min(columns.endIndex, GRID_COLUMN_COUNT) - columns.firstIndex,
      rows.endIndex - rows.firstIndex,
    );
  }
  return getSlotPosition(findFreeSlotIndex(grid, 0, CARD_CELL_SPANS[cardSize]));
}
