export const DEFAULT_TIMING = {
  /** One delay per retry of a failed send. */
  retryDelaysMs: [2_000, 5_000, 12_000, 30_000, 60_000],
  /** While the socket is down, or after a failed pull. */
  pollIntervalMs: 5_000,
  connectedPollIntervalMs: 30_000,
  staleAfterMs: 45_000,
};

export type SyncTiming = typeof DEFAULT_TIMING;
