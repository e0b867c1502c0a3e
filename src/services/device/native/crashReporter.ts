import * as Sentry from '@sentry/react-native';
import { Platform } from 'react-native';
import { filterEvent } from '@/services/crashReports/filterEvent';
import type { CrashReporter } from '../types';

/** Without a `dsn` the SDK is never initialised, and its functions do nothing. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (dsn) {
    Sentry.init({
      dsn,
      beforeSend: filterEvent,
      // Native events bypass `beforeSend`, so the SDKs must not collect these at all.
      sendDefaultPii: false,
      maxBreadcrumbs: 0,
      attachScreenshot: false,
      attachViewHierarchy: false,
      enableAutoPerformanceTracing: false,
      // sentry-cocoa before 9.24 copies strings from the crashed thread's memory into the report.
      enableNativeCrashHandling: Platform.OS !== 'ios',
    });
  }

  return {
    setUserId: (userId) => Sentry.setUser(userId === null ? null : { id: userId }),
    reportError: (error) => Sentry.captureException(error),
  };
}
