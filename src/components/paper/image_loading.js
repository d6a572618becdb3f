import {createContext, useContext, useLayoutEffect, useState} from 'react';

/**
 * Holds a function that adds its argument to the count of pending images, or
 * null where nothing waits for images.
 */
export const PendingImageContext = createContext(null);

/** Counts the caller as a pending image until the returned handler is called. */
export function useImageLoadHandler(isEnabled = true) {
  const addPendingCount = useContext(PendingImageContext);
  const [isLoaded, setIsLoaded] = useState(false);
  const isTracked = isEnabled && addPendingCount !== null;

  useLayoutEffect(() => {
    if (!isTracked || isLoaded) {
      return undefined;
    }
    addPendingCount(1);
    return () => addPendingCount(-1);
  }, [addPendingCount, isLoaded, isTracked]);

  return isTracked ? () => setIsLoaded(true) : undefined;
}
