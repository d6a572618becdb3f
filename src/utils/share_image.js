// In points. At IMAGE_SCALE the image is 1,080 pixels wide and at most 6,000 high.
export const CARD_WIDTH = 312;
export const CARD_MARGIN = 24;
const MAX_CARD_HEIGHT = 1952;
const IMAGE_SCALE = 3;

// Equal to the scale of the artwork, which gives the proportions of a Board card.
const ENLARGED_TEXT_SCALE = 1.35;

/** `status` is 'measuring', 'ready' or 'tooLong'. */
export const INITIAL_IMAGE_LAYOUT = {
  status: 'measuring',
  cardHeight: CARD_WIDTH,
  textScale: ENLARGED_TEXT_SCALE,
};

/** Overflowing text first returns to its own size, then lengthens the card. */
export function fitImageLayout(layout, {isOverflowing, requiredHeight}) {
  if (!isOverflowing) {
    return layout.status === 'ready' ? layout : {...layout, status: 'ready'};
  }
  if (layout.textScale !== 1) {
    return {...layout, status: 'measuring', textScale: 1};
  }
  if (requiredHeight > MAX_CARD_HEIGHT) {
    return {...layout, status: 'tooLong'};
  }
  return {
    ...layout,
    status: 'measuring',
    cardHeight: Math.ceil(requiredHeight),
  };
}

export function getImageSize(cardHeight) {
  return {
    width: CARD_WIDTH + 2 * CARD_MARGIN,
    height: cardHeight + 2 * CARD_MARGIN,
    scale: IMAGE_SCALE,
  };
}
