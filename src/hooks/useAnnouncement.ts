import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Makes a phone's screen reader speak `message` when it appears or changes. iOS has no live
 * regions, and Android ignores the `alert` role. On the web, give the text that role instead.
 */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
