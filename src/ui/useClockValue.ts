import { useSyncExternalStore } from 'react';
import { getStartOfDay } from '@/format/time';

const TICK_INTERVAL_MS = 1000;
const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

function subscribeToClock(listener: () => void): () => void {
  if (listeners.size === 0) {
    timer = setInterval(() => listeners.forEach((notify) => notify()), TICK_INTERVAL_MS);
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(timer);
  };
}

/** Evaluates `select` every second, and renders the caller only when the result changes. */
export function useClockValue<Value extends string | number | boolean | null>(
  select: (now: number) => Value,
): Value {
  return useSyncExternalStore(subscribeToClock, () => select(Date.now()));
}

/** The start of the current day. Pass it as `now` to the date formatters. */
export function useToday(): number {
  return useClockValue(getStartOfDay);
}
