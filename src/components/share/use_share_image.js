import {useReducer, useRef} from 'react';

import {
  fitImageLayout,
  getImageSize,
  INITIAL_IMAGE_LAYOUT,
} from '../../utils/share_image';
import {useServices} from '../hooks/use_services';

/** Sizes the card of the shared image to its text, and shares its capture. */
export function useShareImage() {
  const {imageCapture, sharing} = useServices();
  const viewRef = useRef(null);
  const [layout, handleCardReady] = useReducer(
    fitImageLayout,
    INITIAL_IMAGE_LAYOUT,
  );

  async function shareImage() {
    const uri = await imageCapture.captureView(viewRef, {
      format: 'png',
      ...getImageSize(layout.cardHeight),
    });
    try {
      return await sharing.shareImage({fileName: 'paperpin-note.png', uri});
    } finally {
      imageCapture.releaseCapture(uri);
    }
  }

  return {...layout, viewRef, handleCardReady, shareImage};
}
