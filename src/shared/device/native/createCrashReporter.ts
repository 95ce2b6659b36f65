import * as Sentry from '@sentry/react-native';

import type {CrashReporter} from '@/shared/device/DeviceServices';

import {sanitizeCrashEvent} from './sanitizeCrashEvent';

/** Without a `dsn`, Sentry is not started and nothing is reported. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (dsn) {
    Sentry.init({
      dsn,
      // CrashReporting.kt starts the Android SDK, which also delivers JavaScript's events.
      autoInitializeNativeSdk: false,
      // Breadcrumbs would hold request URLs, with their search text, and console output.
      maxBreadcrumbs: 0,
      sendClientReports: false,
      beforeSend: sanitizeCrashEvent,
    });
  }
  return {
    setUserId(userId) {
      Sentry.setUser(userId ? {id: userId} : null);
    },
    reportError(error) {
      Sentry.captureException(error);
    },
  };
}
