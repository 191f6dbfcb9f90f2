import type { Services } from '@/services/Services';

const MAX_WAIT_MS = 2000;
/** A wait this long means that the system suspended the app. */
const SUSPENSION_THRESHOLD_MS = 5000;

/**
 * Waits for the Stop that precedes a flatten, for at most 2 s. The wait ends when the app leaves the
 * foreground, where timers do not run. Resolves to false if the flatten is too late to send.
 */
export function waitForStop(stop: Promise<void>, appState: Services['appState']): Promise<boolean> {
  const startTime = Date.now();
  return new Promise((resolve) => {
    const timer = setTimeout(endWait, MAX_WAIT_MS);
    const unsubscribe = appState.subscribe(endWait);
    void stop.then(endWait);

    function endWait(): void {
      clearTimeout(timer);
      unsubscribe();
      resolve(Date.now() - startTime < SUSPENSION_THRESHOLD_MS);
    }
  });
}
