import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces `message` when it changes. Native screen readers do not announce role="alert". */
export function useErrorAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message !== undefined) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
