import type { QueryState } from '@tanstack/react-query';
import { EngineError } from '@/engine/EngineError';
import { READ_TIMEOUT_MS } from '@/engine/limits';
import type { PollingState } from '@/session/createQueryClient';

const MIN_POLL_DELAY_MS = 250;

/** A read is stale after two polling intervals, but never sooner than a read can take. */
export function getStaleTimeMs(intervalMs: number): number {
  return Math.max(intervalMs * 2, READ_TIMEOUT_MS);
}

export function isPollingPaused({ isTokenRejected, resumeTime }: PollingState): boolean {
  return isTokenRejected || Date.now() < resumeTime;
}

/** The delay from the end of a read to the next poll, or false while polling is paused by a 401. */
export function getPollDelayMs(
  polling: PollingState,
  lastError: unknown,
  intervalMs: number,
): number | false {
  if (polling.isTokenRejected) return false;
  // The time that a read spent timing out counts toward the interval, so recovery is not delayed.
  const hasTimedOut = lastError instanceof EngineError && lastError.kind === 'timeout';
  const delayMs = hasTimedOut ? intervalMs - READ_TIMEOUT_MS : intervalMs;
  return Math.max(delayMs, polling.resumeTime - Date.now(), MIN_POLL_DELAY_MS);
}

/**
 * Whether a screen that becomes visible reads again. Its first poll is a full interval away, so
 * data older than half an interval could become stale before that poll completes.
 */
export function isRefetchDue(state: QueryState, intervalMs: number): boolean {
  return (
    state.isInvalidated ||
    state.status === 'error' ||
    Date.now() - state.dataUpdatedAt >= intervalMs / 2
  );
}
