import * as Sentry from '@sentry/react-native';
import type {CrashReporter} from '../crashReporter';
import {scrubEvent} from './scrubEvent';

/**
 * Also installs Sentry's handlers for unhandled errors. An empty `dsn` turns
 * reporting off.
 */
export function startCrashReporter(dsn: string): CrashReporter {
  Sentry.init({
    dsn,
    beforeSend: scrubEvent,
    // Breadcrumbs hold URLs and console output, and a native crash report
    // does not pass through `beforeSend`.
    maxBreadcrumbs: 0,
    sendDefaultPii: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
  });
  return {
    reportError(error, tags) {
      Sentry.captureException(error, {tags});
    },
  };
}
