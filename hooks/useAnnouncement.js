import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Has a screen reader speak `message` each time it changes to some text. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
