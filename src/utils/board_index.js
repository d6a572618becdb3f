import {
  CARD_CELL_SPANS,
  createCard,
  getCardsBottom,
  getCardSide,
  getNearestCellIndex,
  GRID_COLUMN_COUNT,
  GRID_PITCH,
} from './board_geometry';
import {arrangeNotes, compareFrontToBack} from './board_layout';

const BUCKET_HEIGHT = 2 * GRID_PITCH;
// Cards behind this many others of their bucket are omitted while occluded.
const MAX_UNCULLED_CARD_COUNT = 12;
const MAX_HEIGHT_PER_CARD = CARD_CELL_SPANS.L * GRID_PITCH;
// About twelve screens.
const MAX_EMPTY_HEIGHT = 10000;

// Sync and import accept a y that is too far down to scroll to. Such outliers
// are shown arranged below the other cards; their stored position is unchanged.
function createReachableCards(notes) {
  const maxY = MAX_EMPTY_HEIGHT + notes.length * MAX_HEIGHT_PER_CARD;
  const cards = [];
  const outliersById = new Map();
  for (const note of notes) {
    if (note.y <= maxY) {
      cards.push(createCard(note));
    } else {
      outliersById.set(note.id, note);
    }
  }
  const offsetY = Math.ceil(getCardsBottom(cards) / GRID_PITCH) * GRID_PITCH;
  for (const {id, x, y} of arrangeNotes([...outliersById.values()])) {
    cards.push({...createCard(outliersById.get(id)), x, y: y + offsetY});
  }
  return cards;
}

function addCardCells(cellIndexes, card) {
  const span = CARD_CELL_SPANS[card.note.cardSize];
  const firstRow = getNearestCellIndex(card.y);
  const firstColumn = getNearestCellIndex(card.x);
  for (let row = firstRow; row < firstRow + span; row++) {
    for (let column = firstColumn; column < firstColumn + span; column++) {
      cellIndexes.add(row * GRID_COLUMN_COUNT + column);
    }
  }
}

function sortFrontToBack(cards) {
  return cards.sort((first, second) =>
    compareFrontToBack(first.note, second.note),
  );
}

function cullOccludedCards(cards) {
  if (cards.length <= MAX_UNCULLED_CARD_COUNT) {
    return cards;
  }
  const coveredCells = new Set();
  return sortFrontToBack(cards).filter((card, index) => {
    const previousCellCount = coveredCells.size;
    addCardCells(coveredCells, card);
    const isExposed = coveredCells.size > previousCellCount;
    return isExposed || index < MAX_UNCULLED_CARD_COUNT;
  });
}

function getBucketIndex(y) {
  return Math.floor(y / BUCKET_HEIGHT);
}

/** Buckets cards by y, so that a scroll reads only those near the viewport. */
export function createBoardIndex(notes) {
  const cards = createReachableCards(notes);
  const bottom = getCardsBottom(cards);
  const buckets = Array.from({length: getBucketIndex(bottom) + 1}, () => []);
  for (const card of cards) {
    buckets[getBucketIndex(card.y)].push(card);
  }
  return {
    cards,
    buckets: buckets.map(cullOccludedCards),
    bottom,
  };
}

export function findCard(boardIndex, noteId) {
  return boardIndex.cards.find(card => card.note.id === noteId);
}

export function findTopCard(boardIndex) {
  return boardIndex.cards.reduce((top, card) => (card.y < top.y ? card : top));
}

/**
 * Returns the cards between `top` and `bottom`, back to front. `draggedCard` is
 * included wherever it is, because unmounting it would cancel its gesture.
 */
export function findVisibleCards(boardIndex, {top, bottom, draggedCard}) {
  const firstIndex = getBucketIndex(Math.max(0, top - getCardSide('L')));
  const cards = boardIndex.buckets
    .slice(firstIndex, getBucketIndex(bottom) + 1)
    .flat()
    .filter(card => card.y < bottom && card.y + card.side > top);
  if (
    draggedCard &&
    !cards.some(card => card.note.id === draggedCard.note.id)
  ) {
    cards.push(draggedCard);
  }
  return sortFrontToBack(cards).reverse();
}
