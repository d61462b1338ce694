export interface CrashReporter {
  /** Never throws. `tags` hold codes and counts, never guest data. */
  reportError(error: unknown, tags?: Record<string, string | number>): void;
}
