import * as Sentry from '@sentry/react-native';
import { filterEvent } from '@/services/crashReports/filterEvent';
import type { CrashReporter } from '../types';

/** Without a `dsn` the SDK is never initialised, and its functions do nothing. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (dsn) {
    Sentry.init({
      dsn,
      sendDefaultPii: false,
      // Events that the native SDKs create would bypass `beforeSend`.
      enableNativeCrashHandling: false,
      enableNdk: false,
      enableAppHangTracking: false,
      enableWatchdogTerminationTracking: false,
      maxBreadcrumbs: 0,
      beforeBreadcrumb: () => null,
      beforeSend: filterEvent,
      enableAutoPerformanceTracing: false,
    });
  }

  return {
    setUserId: (userId) => Sentry.setUser(userId === null ? null : { id: userId }),
    reportError: (error) => Sentry.captureException(error),
  };
}
