import {classifyMove} from '../../src/utils/board_drag';
import {createElement} from './dom_elements';

const BOARD_SELECTOR = '[data-testid="board"]';
const CARD_SELECTOR = '[data-testid="board-card"]';

function isDraggingCard(element) {
  return element.closest(CARD_SELECTOR)?.style.zIndex === '1';
}

function isScrollable(element) {
  return element.scrollHeight > element.clientHeight;
}

// Gesture Handler disables touch scrolling on its views. On a phone the Board
// scrolls until a card's gesture activates.
function allowTouchScrolling() {
  const rule = `${CARD_SELECTOR} {touch-action: pan-y !important}`;
  document.head.append(createElement('style', {}, rule));

  function handleTouchMove(event) {
    const board = event.target.closest(BOARD_SELECTOR);
    const isLocked =
      board && (isDraggingCard(event.target) || !isScrollable(board));
    if (isLocked && event.cancelable) {
      event.preventDefault();
    }
  }
  document.addEventListener('touchmove', handleTouchMove, {passive: false});
}

// Chromium ends a touch with a click, which would land on the sheet or screen
// that the card has just opened.
function suppressClickAfterCardTouch() {
  document.addEventListener('touchend', event => {
    if (event.target.closest(CARD_SELECTOR) && event.cancelable) {
      event.preventDefault();
    }
  });
}

function suppressCardBrowserActions() {
  for (const type of ['contextmenu', 'dragstart']) {
    document.addEventListener(type, event => {
      if (event.target.closest?.(CARD_SELECTOR)) {
        event.preventDefault();
      }
    });
  }
}

function allowMouseScrolling() {
  let swipe = null;

  document.addEventListener('pointerdown', event => {
    const board = event.target.closest(BOARD_SELECTOR);
    swipe = board && {
      board,
      start: event,
      startScrollTop: board.scrollTop,
      intent: 'pending',
    };
  });

  document.addEventListener('mousemove', event => {
    if (!swipe || event.buttons === 0 || isDraggingCard(swipe.start.target)) {
      return;
    }
    const {board, start, startScrollTop} = swipe;
    const translation = {x: event.x - start.x, y: event.y - start.y};
    if (swipe.intent === 'pending') {
      swipe.intent = classifyMove(translation, isScrollable(board));
    }
    if (swipe.intent === 'scroll') {
      board.scrollTop = startScrollTop - translation.y;
    }
  });
}

/** Makes touch and mouse input on the Board behave as a finger does on a phone. */
export function installTouchBehavior() {
  allowTouchScrolling();
  allowMouseScrolling();
  suppressClickAfterCardTouch();
  suppressCardBrowserActions();
}
