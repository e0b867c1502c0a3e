import { useEffect, useRef, useState } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 350;

/** Ignores presses while the promise from `onPress` is pending and for a double tap's interval. */
export function useGuardedPress(onPress: () => unknown, isLockedOnMount = false) {
  // The ref covers a second press that arrives before the state has rendered.
  const isLockedRef = useRef(isLockedOnMount);
  const [isLocked, setIsLocked] = useState(isLockedOnMount);
  const [isPending, setIsPending] = useState(false);

  function setLock(locked: boolean) {
    isLockedRef.current = locked;
    setIsLocked(locked);
  }

  useEffect(() => {
    if (!isLockedOnMount) return;
    const timer = setTimeout(() => setLock(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isLockedOnMount]);

  async function handlePress() {
    if (isLockedRef.current) return;
    setLock(true);
    const doubleTapInterval = new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_INTERVAL_MS));
    try {
      const result = onPress();
      setIsPending(result instanceof Promise);
      await result;
    } finally {
      setIsPending(false);
      await doubleTapInterval;
      setLock(false);
    }
  }

  return { handlePress, isLocked, isPending };
}
