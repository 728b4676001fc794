import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Announces `message` to screen readers when it appears or changes. It replaces `aria-live`,
 * which iOS does not support and which a native `Text` ignores.
 */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
