import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Makes a screen reader speak `message`, if any. iOS has no live regions. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
