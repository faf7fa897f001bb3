import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say this when it appears. On a phone, the role "alert" alone says nothing. */
export function useAnnouncement(text: string | false | undefined) {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
