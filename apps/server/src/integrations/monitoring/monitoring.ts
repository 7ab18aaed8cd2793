export interface Monitoring {
  /** Returns at once. The report is sent in the background, and dropped if that fails. */
  reportError: (error: Error, tags: Record<string, string>) => void;
  /** Waits a limited time for reports that are not yet sent. */
  flushReports: () => Promise<void>;
}
