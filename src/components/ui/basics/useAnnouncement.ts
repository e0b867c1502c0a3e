import { use, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { IsConcealedContext } from '../layout/Concealable';

/** Has the screen reader speak `message` when it appears or changes. iOS has no live regions. */
export function useAnnouncement(message: string | null | undefined): void {
  const isConcealed = use(IsConcealedContext);

  useEffect(() => {
    if (message && !isConcealed) AccessibilityInfo.announceForAccessibility(message);
  }, [message, isConcealed]);
}
