import { useEffect, useRef } from 'react';
import { useAppRuntime } from './useAppRuntime';
import { useDevice } from './useDevice';

/** Runs `cleanup` when the caller unmounts because of a sign-out or a revoked session. */
export function useSignOutCleanup(cleanup: () => Promise<unknown>): void {
  const { store } = useAppRuntime();
  const { crashReporter } = useDevice();
  const cleanupRef = useRef(cleanup);

  useEffect(() => {
    cleanupRef.current = cleanup;
  });

  useEffect(
    () => () => {
      const isSignedOut = store.getState().session.account === null;
      if (isSignedOut) cleanupRef.current().catch(crashReporter.reportError);
    },
    [crashReporter, store]
  );
}
