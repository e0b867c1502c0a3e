import { use, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { IsConcealedContext } from '../layout/Concealable';

/** Has the screen reader speak `parts` when they appear or change. iOS has no live regions. */
export function useAnnouncement(...parts: (string | null | undefined)[]): void {
  const message = parts.filter(Boolean).join('\n');
  const isConcealed = use(IsConcealedContext);

  useEffect(() => {
    if (message && !isConcealed) AccessibilityInfo.announceForAccessibility(message);
  }, [message, isConcealed]);
}
