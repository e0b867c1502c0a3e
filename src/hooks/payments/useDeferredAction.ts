import { useEffect, useEffectEvent, useState } from 'react';

interface DeferredActionOptions {
  isReady: boolean;
  isRequestedOnMount?: boolean;
}

/** Returns a function that runs `action` once, as soon as `isReady`. */
export function useDeferredAction(
  action: () => unknown,
  { isReady, isRequestedOnMount = false }: DeferredActionOptions
) {
  const [isRequested, setIsRequested] = useState(isRequestedOnMount);
  const runAction = useEffectEvent(action);

  useEffect(() => {
    if (!isRequested || !isReady) return;
    setIsRequested(false);
    runAction();
  }, [isRequested, isReady]);

  return { requestAction: () => setIsRequested(true), isDeferred: isRequested && !isReady };
}
