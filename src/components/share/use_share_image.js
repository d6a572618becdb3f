import {useCallback, useRef, useState} from 'react';

import {useServices} from '../hooks/use_services';

// In points. At SCALE, the image is 1,080 pixels wide and at most 6,000 high.
export const CARD_WIDTH = 312;
export const CARD_MARGIN = 24;
const MAX_CARD_HEIGHT = 1952;
const SCALE = 3;

/**
 * Grows a square card until its text fits. `status` is 'measuring', 'ready' or
 * 'tooLong'.
 */
export function useShareImage() {
  const {imageCapture, sharing} = useServices();
  const viewRef = useRef(null);
  const [cardHeight, setCardHeight] = useState(CARD_WIDTH);
  const [status, setStatus] = useState('measuring');
  const width = CARD_WIDTH + 2 * CARD_MARGIN;
  const height = cardHeight + 2 * CARD_MARGIN;

  const handleCardReady = useCallback(({isOverflowing, requiredHeight}) => {
    if (!isOverflowing) {
      setStatus('ready');
    } else if (requiredHeight > MAX_CARD_HEIGHT) {
      setStatus('tooLong');
    } else {
      setStatus('measuring');
      setCardHeight(Math.ceil(requiredHeight));
    }
  }, []);

  async function shareImage() {
    const uri = await imageCapture.captureView(viewRef, {
      format: 'png',
      width,
      height,
      scale: SCALE,
    });
    try {
      return await sharing.shareImage({fileName: 'paperpin-note.png', uri});
    } finally {
      imageCapture.releaseCapture(uri);
    }
  }

  return {
    viewRef,
    width,
    height,
    cardHeight,
    status,
    handleCardReady,
    shareImage,
  };
}
