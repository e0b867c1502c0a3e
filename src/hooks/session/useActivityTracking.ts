import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '@/hooks/useDevice';
import { readClocks } from '@/security/lockTimeout';
import { useAppDispatch } from '@/store/hooks';
import { activityRecorded } from '@/store/sessionSlice';
import { SECOND_MS } from '@domain/duration';

// A crash or a kill sends no background event, so foreground time is saved periodically too.
const HEARTBEAT_INTERVAL_MS = 30 * SECOND_MS;

/** Records when the app was last in the foreground. The session slice locks after a long gap. */
export function useActivityTracking(): void {
  const dispatch = useAppDispatch();
  const { bootClock } = useDevice();

  useEffect(() => {
    const recordActivity = () => dispatch(activityRecorded(readClocks(bootClock)));
    recordActivity();
    const appStateSubscription = AppState.addEventListener('change', recordActivity);
    const heartbeatTimer = setInterval(() => {
      if (AppState.currentState === 'active') recordActivity();
    }, HEARTBEAT_INTERVAL_MS);

    return () => {
      appStateSubscription.remove();
      clearInterval(heartbeatTimer);
    };
  }, [bootClock, dispatch]);
}
