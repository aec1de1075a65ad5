import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader announce each new `message`. The role "alert" alone is silent on iOS. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
