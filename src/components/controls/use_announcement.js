import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Makes a screen reader speak `message`. iOS has no live regions. */
export function useAnnouncement(message) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
