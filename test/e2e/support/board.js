import {expect} from '@playwright/test';

import {addNotes, openApp} from './app';

const MOVE_STEP_COUNT = 10;

export async function openBoard(page, notes) {
  await openApp(page);
  await addNotes(page, notes);
}

export function getCard(page, title) {
  return page
    .getByTestId('board-card')
    .filter({has: page.getByText(title, {exact: true})});
}

/** Returns the rounded `[x, y]` at which `card` is drawn on the Board. */
export function getCardPosition(card) {
  return card.evaluate(element => {
    const matrix = new DOMMatrix(getComputedStyle(element).transform);
    return [Math.round(matrix.m41), Math.round(matrix.m42)];
  });
}

export function getScrollOffset(page) {
  return page.getByTestId('board').evaluate(board => board.scrollTop);
}

/** Drops the timers of each press, so that a slow run cannot make it a hold. */
export function disablePressTimers(page) {
  return page.evaluate(() => {
    const {setTimeout} = window;
    window.setTimeout = (...args) =>
      window.event?.type === 'pointerdown' ? 0 : setTimeout(...args);
  });
}

function createMouse({mouse}) {
  return {
    async press({x, y}) {
      await mouse.move(x, y);
      await mouse.down();
    },
    move: ({x, y}) => mouse.move(x, y),
    release: () => mouse.up(),
  };
}

async function createTouchscreen(page) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', {type, touchPoints});
  return {
    press: point => dispatchTouch('touchStart', [point]),
    move: point => dispatchTouch('touchMove', [point]),
    release: () => dispatchTouch('touchEnd', []),
  };
}

/** Presses the centre of `card`. `pointerType` is 'mouse' or 'touch'. */
export async function pressCard(card, pointerType = 'mouse') {
  const page = card.page();
  const device =
    pointerType === 'touch' ? await createTouchscreen(page) : createMouse(page);
  await card.click({trial: true});
  const box = await card.boundingBox();
  const point = {x: box.x + box.width / 2, y: box.y + box.height / 2};
  await device.press(point);

  return {
    waitForDrag: () => expect(card).toHaveCSS('z-index', '1'),
    async moveBy(offsetX, offsetY) {
      for (let step = 0; step < MOVE_STEP_COUNT; step++) {
        point.x += offsetX / MOVE_STEP_COUNT;
        point.y += offsetY / MOVE_STEP_COUNT;
        await device.move(point);
      }
    },
    release: device.release,
  };
}
