import { redactErrorReport } from '@brf/contract/values/redaction';
import * as Sentry from '@sentry/react-native';

export interface Monitoring {
  /** Returns at once. The report is sent in the background. */
  reportError: (error: unknown) => void;
}

/** Also reports uncaught errors and native crashes. Without `dsn`, nothing is sent. */
export function startSentryMonitoring(dsn: string | undefined): Monitoring {
  if (dsn) {
    Sentry.init({
      dsn,
      sendDefaultPii: false,
      // Breadcrumbs hold URLs and labels, and native crash reports do not pass through `beforeSend`.
      maxBreadcrumbs: 0,
      enableAutoSessionTracking: false,
      enableCaptureFailedRequests: false,
      beforeSend: redactErrorReport,
    });
  }
  return { reportError: (error) => void Sentry.captureException(error) };
}
